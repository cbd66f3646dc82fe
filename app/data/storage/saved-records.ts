import { apiContract } from '@inbox/core/contract/api-contract';
import * as v from 'valibot';
import { draftEntrySchema } from '../drafts/drafts-slice';
import { outboxEntrySchema } from '../outbox/outbox-slice';
import type { KeyValueStorage } from '../platform/platform';
import { replicaSchema } from '../replica/replica-state';
import { localDataSchema } from '../session/local-data-slice';

/** Before changing the version or a schema, add a migration: the outbox exists nowhere else. */
const FORMAT_VERSION = 1;

/** By storage key. Records are independent, so an unreadable replica does not lose the outbox. */
const RECORD_SCHEMAS = {
  account: v.nullable(apiContract.getAccount.output),
  localData: localDataSchema,
  replica: replicaSchema,
  outbox: v.array(outboxEntrySchema),
  drafts: v.array(draftEntrySchema),
};

export type RecordKey = keyof typeof RECORD_SCHEMAS;
export type SavedRecord<Key extends RecordKey> = v.InferOutput<(typeof RECORD_SCHEMAS)[Key]>;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

/** Returns undefined if the record is missing or invalid. */
export function readRecord<Key extends RecordKey>(
  storage: KeyValueStorage,
  key: Key,
): SavedRecord<Key> | undefined {
  const envelope = v.safeParse(envelopeSchema, storage.getString(key));
  if (!envelope.success) return undefined;
  const record = v.safeParse(RECORD_SCHEMAS[key], envelope.output.data);
  return record.success ? record.output : undefined;
}

export function writeRecord<Key extends RecordKey>(
  storage: KeyValueStorage,
  key: Key,
  data: SavedRecord<Key>,
): void {
  storage.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}
