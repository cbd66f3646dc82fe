import type { HoursSettings } from '@inbox/core/contract/hours';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { api } from '../../data';
import { useEditor, type Editor } from '../editing/use-editor';

/** An editor that saves only the settings that `schema` outputs. */
export function useHoursEditor<Values extends FieldValues>(
  schema: v.GenericSchema<Values, Partial<HoursSettings>>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): Editor<Values, Partial<HoursSettings>> {
  const [updateBusinessHours] = api.useUpdateBusinessHoursMutation();
  return useEditor({
    schema,
    defaultValues,
    access: 'owner',
    saveValues: (settings) => updateBusinessHours(settings).unwrap(),
  });
}
