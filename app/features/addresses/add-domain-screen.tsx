import { valibotResolver } from '@hookform/resolvers/valibot';
import { addressRoutes } from '@inbox/core/contract/addresses';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createSubmitHandler,
  FormScreen,
  FormTextField,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../ui';

export function AddDomainScreen({ navigation }: RootScreenProps<'AddDomain'>): ReactNode {
  const form = useForm({
    resolver: valibotResolver(addressRoutes.addDomain.input),
    defaultValues: { name: '' },
  });
  const [addDomain, { data: addedDomain }] = api.useAddDomainMutation();
  useUnsavedChangesGuard(form.formState.isDirty && !addedDomain);

  // An effect, so that the guard is off before the screen is replaced.
  useEffect(() => {
    if (addedDomain) navigation.replace('Domain', { domainId: addedDomain.id });
  }, [addedDomain, navigation]);

  const submitForm = createSubmitHandler(form, async (values) => {
    await addDomain(values).unwrap();
  });

  return (
    <FormScreen
      footer={<SubmitButton control={form.control} label="Add domain" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Domain"
        placeholder="yourbusiness.com"
        hint="A domain that you already own. Adding it here changes nothing about your website or your current email."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
