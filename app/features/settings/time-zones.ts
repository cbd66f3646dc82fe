import { tokenizeText } from '@inbox/core/rules/search';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getCalendars } from 'expo-localization';
import { DateTime } from 'luxon';

const DEFAULT_TIME_ZONE = 'America/New_York';
const MAX_RESULT_COUNT = 12;

export const COMMON_TIME_ZONES = [
  DEFAULT_TIME_ZONE,
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE;
}

/** Returns "Los Angeles · 2:16 PM" for "America/Los_Angeles". */
export function describeLocalTime(name: string): string {
  const city = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${city} · ${DateTime.local({ zone: name }).toFormat('t')}`;
}

/** Returns "Pacific Time" for "America/Los_Angeles". */
export function getTimeZoneLabel(name: string): string {
  const zone = rawTimeZones.find(
    (candidate) => candidate.name === name || candidate.group.includes(name),
  );
  return zone?.alternativeName ?? name;
}

function hasWordPrefixes(zone: RawTimeZone, prefixes: string[]): boolean {
  const { alternativeName, abbreviation, countryName, mainCities, group } = zone;
  const words = tokenizeText(
    [alternativeName, abbreviation, countryName, ...mainCities, ...group].join(' '),
  );
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns the IANA names of the zones that match each word of `query`, common ones first. */
export function searchTimeZones(query: string): string[] {
  const prefixes = tokenizeText(query);
  const names = rawTimeZones
    .filter((zone) => hasWordPrefixes(zone, prefixes))
    .map((zone) => zone.name);
  const commonNames = COMMON_TIME_ZONES.filter((name) => names.includes(name));
  return [...new Set([...commonNames, ...names])].slice(0, MAX_RESULT_COUNT);
}
