import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Banner, ListRow, ListSection, SearchField } from '../../ui';
import {
  COMMON_TIME_ZONES,
  getTimeZoneCity,
  getTimeZoneLabel,
  searchTimeZones,
} from './time-zones';

interface TimeZoneFieldProps {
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

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactNode {
  const [query, setQuery] = useState('');
  const names = listOptions(query, value);

  function selectTimeZone(name: string): void {
    onChange(name);
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <>
      <SearchField label="Search by city or time zone" value={query} onChangeText={setQuery} />
      {names.length === 0 ? (
        <Banner tone="neutral" message="No time zone matches. Try the nearest big city." />
      ) : (
        <ListSection isOutlined>
          {names.map((name) => (
            <ListRow
              key={name}
              title={getTimeZoneLabel(name)}
              subtitle={`${getTimeZoneCity(name)} · ${DateTime.local({ zone: name }).toFormat('t')}`}
              isSelected={name === value}
              onPress={() => selectTimeZone(name)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
