import { valibotResolver } from '@hookform/resolvers/valibot';
import { blockingRoutes } from '@inbox/core/contract/blocking';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { api } from '../../data';
import {
  Button,
  FormEmailField,
  getErrorMessage,
  showToast,
  spacing,
  useUnsavedChangesGuard,
} from '../../ui';

export function BlockAddressField(): ReactNode {
  const [blockAddress, { isLoading }] = api.useBlockAddressMutation();
  const form = useForm({
    resolver: valibotResolver(blockingRoutes.blockAddress.input),
    defaultValues: { address: '' },
    reValidateMode: 'onSubmit',
  });
  useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await blockAddress(values).unwrap();
      showToast('Blocked');
      form.resetField('address');
    } catch (error) {
      form.setError('address', { message: getErrorMessage(error) });
    }
  });
  return (
    <FormEmailField
      control={form.control}
      name="address"
      label="Number or email address to block"
      hint="They won’t ring, alert you or get automatic replies. What they send is kept in this list."
      autoComplete="off"
      enterKeyHint="done"
      style={styles.field}
      trailing={
        <Button
          label="Block"
          variant="plain"
          size="compact"
          isLoading={isLoading}
          onPress={submitForm}
        />
      }
      onSubmitEditing={() => void submitForm()}
    />
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg } });
