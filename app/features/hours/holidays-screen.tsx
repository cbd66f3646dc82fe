import { hoursSettingsSchema } from '@inbox/core/contract/hours';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useBusiness } from '../../data';
import {
  DateTimeField,
  FieldMessage,
  IconButton,
  ListRow,
  ListSection,
  spacing,
  Text,
} from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { formatHoliday, formatWeekday, listUpcomingHolidays, suggestHoliday } from './holidays';
import { useHoursEditor } from './use-hours-editor';

const formSchema = v.pick(hoursSettingsSchema, ['holidays']);

export function HolidaysScreen(): ReactNode {
  const business = useBusiness();
  const editor = useHoursEditor(formSchema, { holidays: listUpcomingHolidays(business) });
  const { field, formState } = useController({ control: editor.form.control, name: 'holidays' });
  const { value: dates, onChange: setDates } = field;
  const errors = formState.errors.holidays;

  function changeDate(changedIndex: number, changedDate: string): void {
    setDates(dates.map((date, index) => (index === changedIndex ? changedDate : date)));
  }

  return (
    <EditorScreen editor={editor}>
      <ListSection
        title="Closed all day"
        footer="On these dates, customers get your after-hours replies and greeting."
      >
        {dates.length === 0 && <ListRow title="No holidays coming up" />}
        {dates.map((date, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.field}>
              <DateTimeField
                label={`Holiday ${index + 1}`}
                mode="date"
                value={date}
                isDisabled={!editor.isEditable}
                onChange={(changedDate) => changeDate(index, changedDate)}
              />
              <Text color="secondaryText">{formatWeekday(date)}</Text>
              <FieldMessage error={errors?.[index]?.message} />
            </View>
            {editor.isEditable && (
              <IconButton
                icon="remove-circle-outline"
                color="danger"
                label={`Remove ${formatHoliday(date)}`}
                onPress={() => setDates(dates.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </View>
        ))}
        {editor.isEditable && (
          <ListRow
            title="Add a date"
            icon="add-circle-outline"
            color="accent"
            onPress={() =>
              setDates([...dates, suggestHoliday(dates.at(-1), business.workspace.timeZone)])
            }
          />
        )}
      </ListSection>
      <FieldMessage error={errors?.message} />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
