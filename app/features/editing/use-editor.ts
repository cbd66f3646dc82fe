import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { createSubmitHandler, showToast, useUnsavedChangesGuard } from '../../ui';
import { useEditRestriction, type EditAccess } from './use-edit-restriction';

interface EditorOptions<Values, Output> {
  schema: v.GenericSchema<Values, Output>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  access: EditAccess;
  saveValues: (values: Output) => Promise<unknown>;
}

export interface EditorState {
  /** Why the form is read-only, or null if it is editable. */
  restriction: string | null;
  isEditable: boolean;
  isSaving: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
  submitForm: () => void;
  /** Goes back without asking about unsaved changes. */
  leaveScreen: () => void;
}

export interface Editor<Values extends FieldValues, Output> extends EditorState {
  form: UseFormReturn<Values, unknown, Output>;
}

/** A form that fills a screen: it goes back once saved, and keeps its input if saving fails. */
export function useEditor<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  access,
  saveValues,
}: EditorOptions<Values, Output>): Editor<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: valibotResolver(schema),
    defaultValues,
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const restriction = useEditRestriction(access);
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  const submitForm = createSubmitHandler(form, async (values) => {
    await saveValues(values);
    showToast('Saved');
    leaveScreen();
  });

  return {
    form,
    restriction,
    isEditable: restriction === null,
    isSaving: isSubmitting,
    errorMessage: errors.root?.message,
    submitForm,
    leaveScreen,
  };
}
