import { DateTime, IANAZone } from 'luxon';
import * as v from 'valibot';
import { toSingleLine, toStorableText } from '../rules/storable-text';
import { isBlank } from '../rules/typed-text';

export const idSchema = v.pipe(v.string(), v.uuid('That isn’t a valid ID.'), v.toLowerCase());

const MAX_TIMESTAMP_MS = Date.UTC(3000, 0);
const INVALID_TIMESTAMP = 'Enter a date and time like 2026-10-02T17:04:11Z.';

/** Returns NaN for an invalid date or time. */
function parseEpochMs(text: string): number {
  // Date.parse is much faster than luxon but accepts February 31, so its result must round-trip.
  const epochMs = Date.parse(text);
  const isExact = epochMs > 0 && new Date(epochMs).toISOString().startsWith(text.replace('Z', ''));
  return isExact ? epochMs : DateTime.fromISO(text.replace(' ', 'T'), { zone: 'utc' }).toMillis();
}

/** Accepts any UTC offset and outputs the canonical form, in which timestamps compare as text. */
export const timestampSchema = v.pipe(
  v.string(),
  // A time without an offset is ambiguous.
  v.regex(/^[\d-]{10}[T ][\d:.]{5,18}(Z|[+-][\d:]{2,5})$/, INVALID_TIMESTAMP),
  v.transform(parseEpochMs),
  v.check((epochMs) => epochMs >= 0 && epochMs < MAX_TIMESTAMP_MS, INVALID_TIMESTAMP),
  v.transform((epochMs) => new Date(epochMs).toISOString()),
);

export const emptySchema = v.object({});

/** The base of every free-text input. */
export const textSchema = v.pipe(v.string('This must be text.'), v.transform(toStorableText));

/** Trimmed text of at most `maxLength` characters, or '' if blank. `label` starts the error. */
export function createTextSchema(label: string, maxLength: number): v.GenericSchema<string> {
  const message = `${label} can be up to ${maxLength.toLocaleString('en-US')} characters.`;
  return v.pipe(
    textSchema,
    v.transform((text) => (isBlank(text) ? '' : text.trim())),
    v.maxLength(maxLength, message),
  );
}

/** `createTextSchema` for a value that is shown, spoken or mailed as one line. */
export function createLineSchema(label: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(label, maxLength),
    v.transform((text) => toSingleLine(text, maxLength)),
  );
}

export const searchQuerySchema = createTextSchema('A search', 200);

export const businessNameSchema = v.pipe(
  createLineSchema('A business name', 80),
  v.nonEmpty('Enter your business name.'),
);

export const timeZoneSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check((name) => IANAZone.isValidZone(name), 'Choose a time zone from the list.'),
);
