import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, SearchField, Sheet, spacing, Text } from '../../ui';
import {
  COMMON_TIME_ZONES,
  describeLocalTime,
  getTimeZoneLabel,
  searchTimeZones,
} from './time-zones';

interface TimeZoneProps {
  /** An IANA time zone name. */
  value: string;
  onChange: (name: string) => void;
}

function listOptions(query: string, selectedName: string): string[] {
  if (query.trim() !== '') return searchTimeZones(query);
  return COMMON_TIME_ZONES.includes(selectedName)
    ? COMMON_TIME_ZONES
    : [selectedName, ...COMMON_TIME_ZONES];
}

function TimeZoneOptions({ value, onChange }: TimeZoneProps): ReactNode {
  const [query, setQuery] = useState('');
  const names = listOptions(query, value);
  return (
    <>
      <SearchField
        label="City or time zone"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {names.map((name) => (
        <ListRow
          key={name}
          title={getTimeZoneLabel(name)}
          subtitle={describeLocalTime(name)}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
      {names.length === 0 && (
        <Text color="secondaryText" align="center" style={styles.emptyMessage}>
          No time zone matches. Try the nearest big city.
        </Text>
      )}
    </>
  );
}

/** Shows a time zone, and opens a searchable sheet to change it. */
export function TimeZoneRow({
  value,
  onChange,
  isEditable = true,
}: TimeZoneProps & { isEditable?: boolean }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function selectTimeZone(name: string): void {
    closeSheet();
    onChange(name);
  }

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={getTimeZoneLabel(value)}
        subtitle={describeLocalTime(value)}
        onPress={isEditable ? () => setIsSheetVisible(true) : undefined}
      />
      <Sheet title="Time zone" isVisible={isSheetVisible} isPadded={false} onClose={closeSheet}>
        <TimeZoneOptions value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  emptyMessage: { padding: spacing.xl },
});
