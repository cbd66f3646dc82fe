import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import {
  Button,
  createSubmitHandler,
  FormError,
  FormScreen,
  showToast,
  useUnsavedChangesGuard,
} from '../../ui';

interface SettingsFormProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => Promise<unknown>;
}

/** A screen of fields with a Save button. It closes after a save, and guards unsaved changes. */
export function SettingsForm<Values extends FieldValues, Output>({
  form,
  onSave,
  children,
}: SettingsFormProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const submitForm = createSubmitHandler(form, async (output) => {
    await onSave(output);
    showToast('Saved');
    leaveScreen();
  });
  return (
    <FormScreen
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Save"
            isDisabled={!isDirty}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </FormScreen>
  );
}
