import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';

function createHostnameSchema(message: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((name) => name.trim().toLowerCase().replace(/\.$/, '')),
    v.maxLength(253, message),
    v.regex(/^([\w-]{1,63}\.)+[\w-]{1,63}$/, message),
  );
}

const hostSchema = createHostnameSchema('Enter the domain, like acmeplumbing.com.');

export const zoneRecordSchema = v.variant('type', [
  v.object({
    type: v.literal('TXT'),
    host: hostSchema,
    value: v.pipe(v.string(), v.trim(), v.regex(/^[ -~]{1,2000}$/, 'Paste the record’s value.')),
  }),
  v.object({
    type: v.literal('MX'),
    host: hostSchema,
    value: createHostnameSchema('An MX value is a mail server’s name, like mx.inbox.test.'),
  }),
]);

export type ZoneRecord = v.InferOutput<typeof zoneRecordSchema>;

export interface Zone {
  listRecords: () => ZoneRecord[];
  /** Accepts the entries of a domain's `dnsRecords` as they are. */
  publishRecord: (record: ZoneRecord) => void;
  removeRecord: (record: ZoneRecord) => void;
}

/** Keeps the records in `zoneFile` if it is given, else in memory only. */
export function createZone(zoneFile?: string): Zone {
  let records =
    zoneFile && existsSync(zoneFile)
      ? v.parse(v.array(zoneRecordSchema), JSON.parse(readFileSync(zoneFile, 'utf8')))
      : [];

  function saveRecords(nextRecords: ZoneRecord[]): void {
    records = nextRecords;
    if (!zoneFile) return;
    mkdirSync(dirname(zoneFile), { recursive: true });
    writeFileSync(zoneFile, JSON.stringify(records, null, 2));
  }

  function listOtherRecords(record: ZoneRecord): ZoneRecord[] {
    return records.filter((other) => !isDeepStrictEqual(other, record));
  }

  return {
    listRecords: () => records,
    publishRecord(input) {
      const record = v.parse(zoneRecordSchema, input);
      saveRecords([...listOtherRecords(record), record]);
    },
    removeRecord: (input) => saveRecords(listOtherRecords(v.parse(zoneRecordSchema, input))),
  };
}
