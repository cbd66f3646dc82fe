import { valibotResolver } from '@hookform/resolvers/valibot';
import { addressRoutes } from '@inbox/core/contract/addresses';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { api } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createSubmitHandler,
  FormEmailField,
  FormScreen,
  ListRow,
  ListSection,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../ui';
import { AddressSettingsLoader } from './address-settings-loader';

export function AddAddressScreen({ route }: RootScreenProps<'AddAddress'>): ReactNode {
  const form = useForm({
    resolver: valibotResolver(addressRoutes.addAddress.input),
    defaultValues: { localPart: '', domainId: route.params.domainId ?? null },
  });
  const selectedDomainId = useWatch({ control: form.control, name: 'domainId' });
  const [addAddress] = api.useAddAddressMutation();
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = createSubmitHandler(form, async (values) => {
    await addAddress(values).unwrap();
    showToast('Address added');
    leaveScreen();
  });

  return (
    <FormScreen
      footer={<SubmitButton control={form.control} label="Add address" onPress={submitForm} />}
    >
      <FormEmailField
        control={form.control}
        name="localPart"
        label="Name before the @"
        hint="For example hello, support or bookings."
        normalizeText={(typed) => typed.toLowerCase()}
        autoComplete="off"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <AddressSettingsLoader>
        {({ domains, defaultDomain }) => (
          <ListSection title="Domain">
            {[...domains, { id: null, name: defaultDomain }].map(({ id, name }) => (
              <ListRow
                key={name}
                title={`@${name}`}
                isSelected={id === selectedDomainId}
                onPress={() => form.setValue('domainId', id)}
              />
            ))}
          </ListSection>
        )}
      </AddressSettingsLoader>
    </FormScreen>
  );
}
