import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@inbox/core/limits';
import { readZip } from '../../../test/support/read-zip';
import { waitUntil } from '../../../test/support/wait-until';
import { createZipStream } from './create-zip-stream';

/** Generates `entryCount` entries on demand, and records how far it has been read. */
function createEntrySource(entryCount: number, getContent: (index: number) => Buffer | string) {
  const progress = { startedCount: 0, isClosed: false };
  async function* generateContent(index: number) {
    progress.startedCount += 1;
    yield getContent(index);
  }
  async function* generateEntries() {
    try {
      for (let index = 0; index < entryCount; index += 1) {
        yield { name: `${index}.bin`, lastModified: new Date(), input: generateContent(index) };
      }
    } finally {
      progress.isClosed = true;
    }
  }
  return { progress, entries: generateEntries() };
}

test('writes every entry, empty ones included', async () => {
  const { entries } = createEntrySource(3, (index) => 'é'.repeat(index));

  const files = readZip(await buffer(createZipStream(entries)));

  expect(files.map((file) => file.content.toString())).toEqual(['', 'é', 'éé']);
});

test('reads only a few entries ahead of the consumer', async () => {
  const { entries, progress } = createEntrySource(40, () => Buffer.alloc(MEGABYTE));
  let consumedBytes = 0;

  for await (const chunk of createZipStream(entries)) {
    expect(progress.startedCount - consumedBytes / MEGABYTE).toBeLessThan(5);
    consumedBytes += chunk.length;
    await new Promise(setImmediate);
  }
});

test('lets the event loop run while it writes data that needs no I/O', async () => {
  const { entries, progress } = createEntrySource(2000, () => 'content');
  const archive = buffer(createZipStream(entries));

  await new Promise(setImmediate);

  expect(progress.startedCount).toBeLessThan(2000);
  await archive;
});

test('stops reading entries when the consumer disconnects', async () => {
  const { entries, progress } = createEntrySource(Infinity, () => Buffer.alloc(MEGABYTE));
  const zip = createZipStream(entries);
  await once(zip, 'readable');
  zip.destroy();

  await waitUntil(() => expect(progress.isClosed).toBe(true));
});

test('fails instead of ending when an entry fails', async () => {
  const { entries } = createEntrySource(1, () => {
    throw new Error('Connection terminated');
  });

  await expect(buffer(createZipStream(entries))).rejects.toThrow('Connection terminated');
});

test('states a count above 65,535 entries in the Zip64 record that the locator points to', async () => {
  async function* generateEntries() {
    for (let index = 0; index < 65_536; index += 1) {
      yield { name: String(index), lastModified: new Date(), input: Buffer.from('content') };
    }
  }

  const archive = await buffer(createZipStream(generateEntries()));

  const locator = archive.subarray(archive.lastIndexOf('PK\x06\x07'));
  const record = archive.subarray(locator.readUInt32LE(8));
  expect(record.readUInt32LE(32)).toBe(65_536);
});
