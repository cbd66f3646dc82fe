import type { BusinessHours } from '@inbox/core/models/business-hours';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import { FormScreen, ListRow, ListSection, spacing, Text } from '../../ui';
import { EditNotice } from '../editing/edit-notice';
import { useEditRestriction } from '../editing/use-edit-restriction';
import { getTimeZoneLabel } from '../settings/time-zones';
import { formatDayHours, getDayName } from './format-hours';
import { formatHoliday, listUpcomingHolidays } from './holidays';

function describeReplyChannels({ afterHoursSms, afterHoursEmail }: BusinessHours): string {
  if (afterHoursSms) return afterHoursEmail ? 'On' : 'Text only';
  return afterHoursEmail ? 'Email only' : 'Off';
}

function describeHolidays([firstDate, ...laterDates]: string[]): string {
  if (firstDate === undefined) return 'None';
  return formatHoliday(firstDate) + (laterDates.length > 0 ? ` +${laterDates.length}` : '');
}

export function BusinessHoursScreen({ navigation }: RootScreenProps<'BusinessHours'>): ReactNode {
  const business = useBusiness();
  const { hours, workspace } = business;
  const restriction = useEditRestriction('owner');
  return (
    <FormScreen>
      <EditNotice restriction={restriction} />
      <ListSection>
        <View style={styles.week}>
          {hours.days.map((day, dayIndex) => (
            <View key={dayIndex} accessible style={styles.day}>
              <Text>{getDayName(dayIndex)}</Text>
              <Text color={day.open ? 'text' : 'secondaryText'} align="right" style={styles.times}>
                {formatDayHours(day)}
              </Text>
            </View>
          ))}
        </View>
        {restriction === null && (
          <ListRow
            title="Edit hours"
            color="accent"
            onPress={() => navigation.navigate('WeeklyHours')}
          />
        )}
      </ListSection>
      <ListSection>
        <ListRow
          title="Holidays"
          icon="calendar-outline"
          value={describeHolidays(listUpcomingHolidays(business))}
          onPress={() => navigation.navigate('Holidays')}
        />
        <ListRow
          title="Time zone"
          icon="globe-outline"
          value={getTimeZoneLabel(workspace.timeZone)}
          onPress={restriction ? undefined : () => navigation.navigate('BusinessDetails')}
        />
      </ListSection>
      <ListSection title="When you can’t answer">
        <ListRow
          title="After-hours replies"
          icon="moon-outline"
          value={describeReplyChannels(hours)}
          onPress={() => navigation.navigate('AfterHoursReplies')}
        />
        <ListRow
          title="Missed-call text"
          icon="chatbubble-outline"
          value={hours.missedCallTextEnabled ? 'On' : 'Off'}
          onPress={() => navigation.navigate('MissedCallText')}
        />
        <ListRow
          title="Calls and voicemail"
          icon="recording-outline"
          onPress={() => navigation.navigate('Greetings')}
        />
      </ListSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.md, padding: spacing.lg },
  day: { flexDirection: 'row', flexWrap: 'wrap' },
  times: { flexGrow: 1 },
});
