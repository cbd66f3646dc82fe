import { memoize } from '@inbox/core/memoize';
import type { ItemKind } from '@inbox/core/models/item';
import { formatAddress } from '@inbox/core/rules/contact-names';
import { stringify } from 'csv-stringify/sync';
import { listArchivedFiles } from './archive-paths';
import type { ExportedItem } from './read-batches';

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const KIND_NAMES: Record<ItemKind, string> = {
  call: 'Call',
  voicemail: 'Voicemail',
  sms: 'Text',
  email: 'Email',
  note: 'Note',
};

// Parsing a phone number is slow, and a history repeats the same ones.
const formatCachedAddress = memoize(formatAddress);

type Cell = string | number | null;

const COLUMNS: Record<string, (item: ExportedItem) => Cell> = {
  Date: (item) => item.localTime.toISODate(),
  Time: (item) => item.localTime.toFormat('HH:mm:ss'),
  Type: (item) => KIND_NAMES[item.kind],
  Direction: (item) => item.direction,
  Status: (item) => item.status,
  Contact: (item) => item.contactName,
  From: (item) => formatCachedAddress(item.fromAddr),
  To: (item) => formatCachedAddress(item.toAddr),
  Subject: (item) => item.subject,
  Message: (item) => item.body ?? item.transcript,
  Seconds: (item) => item.durationSec,
  'Handled by': (item) => (item.autoReply ? 'Auto-reply' : item.memberName),
  Files: (item) =>
    listArchivedFiles(item)
      .map((file) => file.path)
      .join(' '),
  'UTC time': (item) => item.occurredAt,
};

function toRecord(item: ExportedItem): Cell[] {
  return Object.values(COLUMNS).map((getCell) => getCell(item));
}

/** Quotes every string, because spreadsheets in some locales split unquoted text at semicolons. */
function formatRecords(records: Cell[][]): string {
  return stringify(records, {
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}

export async function* generateHistoryCsv(
  itemBatches: AsyncIterable<ExportedItem[]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRecords([Object.keys(COLUMNS)]);
  for await (const items of itemBatches) yield formatRecords(items.map(toRecord));
}
