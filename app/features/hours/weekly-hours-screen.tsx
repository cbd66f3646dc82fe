import { hoursSettingsSchema } from '@inbox/core/contract/hours';
import type { BusinessDay } from '@inbox/core/models/business-hours';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useBusiness } from '../../data';
import { ListSection } from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { DayEditor } from './day-editor';
import { formatDayHours, getDayName, getOvernightNote } from './format-hours';
import { useHoursEditor } from './use-hours-editor';

const formSchema = v.pick(hoursSettingsSchema, ['days']);

export function WeeklyHoursScreen(): ReactNode {
  const editor = useHoursEditor(formSchema, useBusiness().hours);
  const { field, formState } = useController({ control: editor.form.control, name: 'days' });
  const { value: days, onChange: setDays } = field;
  const [editedIndex, setEditedIndex] = useState<number>();
  const hasDifferentHours = new Set(days.filter((day) => day.open).map(formatDayHours)).size > 1;
  // The invalid day can be off screen, so the message beside Save names it.
  const invalidIndex = days.findIndex((_, dayIndex) => formState.errors.days?.[dayIndex]);
  const errorMessage =
    invalidIndex === -1 ? editor.errorMessage : `Check the hours for ${getDayName(invalidIndex)}.`;

  function changeDay(dayIndex: number, changedDay: BusinessDay): void {
    setDays(days.map((day, index) => (index === dayIndex ? changedDay : day)));
    if (changedDay.open) setEditedIndex(dayIndex);
  }

  return (
    <EditorScreen editor={{ ...editor, errorMessage }}>
      <ListSection footer="To stay open past midnight, choose a closing time earlier than the opening time.">
        {days.map((day, dayIndex) => (
          <DayEditor
            key={dayIndex}
            dayName={getDayName(dayIndex)}
            day={day}
            hint={getOvernightNote(days, dayIndex)}
            error={formState.errors.days?.[dayIndex]?.secondWindow?.message}
            isCopySuggested={dayIndex === editedIndex && hasDifferentHours}
            onChange={(changedDay) => changeDay(dayIndex, changedDay)}
            onCopyToAllDays={() => setDays(days.map(({ open }) => ({ ...day, open })))}
          />
        ))}
      </ListSection>
    </EditorScreen>
  );
}
