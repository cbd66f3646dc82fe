// Offsets and signatures are those of the ZIP specification (APPNOTE.TXT, 4.3.14 to 4.3.16).
const END_RECORD_BYTES = 22;
const ZIP64_RECORD_BYTES = 56;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_RECORD_SIGNATURE = 0x06064b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_VERSION = 45;
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;

/**
 * Returns `archiveEnd`, the last bytes of an archive, with the Zip64 records that more than 65,535
 * entries need. client-zip 2.6 writes them only past 4 GB, so readers would miss entries.
 */
export function addZip64EntryCount(archiveEnd: Buffer, entryCount: number): Buffer {
  const endRecord = archiveEnd.subarray(-END_RECORD_BYTES);
  const directoryBytes = endRecord.readUInt32LE(12);
  const directoryOffset = endRecord.readUInt32LE(16);
  const isZip64 = directoryOffset === MAX_UINT32;
  if (entryCount <= MAX_UINT16 || isZip64) return archiveEnd;

  const record = Buffer.alloc(ZIP64_RECORD_BYTES);
  record.writeUInt32LE(ZIP64_RECORD_SIGNATURE, 0);
  record.writeBigUInt64LE(BigInt(ZIP64_RECORD_BYTES - 12), 4); // bytes after this field
  record.writeUInt16LE(ZIP64_VERSION, 12); // made by
  record.writeUInt16LE(ZIP64_VERSION, 14); // needed to extract
  record.writeBigUInt64LE(BigInt(entryCount), 24); // on this disk
  record.writeBigUInt64LE(BigInt(entryCount), 32); // in total
  record.writeBigUInt64LE(BigInt(directoryBytes), 40);
  record.writeBigUInt64LE(BigInt(directoryOffset), 48);

  const locator = Buffer.alloc(ZIP64_LOCATOR_BYTES);
  locator.writeUInt32LE(ZIP64_LOCATOR_SIGNATURE, 0);
  locator.writeBigUInt64LE(BigInt(directoryOffset + directoryBytes), 8); // offset of `record`
  locator.writeUInt32LE(1, 16); // disk count

  return Buffer.concat([archiveEnd.subarray(0, -END_RECORD_BYTES), record, locator, endRecord]);
}
