import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getCalendars } from 'expo-localization';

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

/** Returns "Los Angeles" for "America/Los_Angeles". */
export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "Pacific Time" for "America/Los_Angeles". */
export function getTimeZoneLabel(name: string): string {
  const zone = rawTimeZones.find(
    (candidate) => candidate.name === name || candidate.group.includes(name),
  );
  return zone?.alternativeName ?? name;
}

function toSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[\s_/,]+/g, ' ')
    .toLowerCase();
}

function describeZone({
  alternativeName,
  abbreviation,
  countryName,
  mainCities,
  group,
}: RawTimeZone): string {
  return toSearchText(
    ['', alternativeName, abbreviation, countryName, ...mainCities, ...group].join(' '),
  );
}

/** Returns the IANA names of the zones in which each word of `query` starts a word, common ones first. */
export function searchTimeZones(query: string): string[] {
  const words = toSearchText(query).trim().split(' ');
  const names = rawTimeZones
    .filter((zone) => {
      const description = describeZone(zone);
      return words.every((word) => description.includes(` ${word}`));
    })
    .map((zone) => zone.name);
  const commonNames = COMMON_TIME_ZONES.filter((name) => names.includes(name));
  return [...new Set([...commonNames, ...names])].slice(0, MAX_RESULT_COUNT);
}
