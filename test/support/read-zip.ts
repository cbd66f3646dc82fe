import { inflateRawSync } from 'node:zlib';

// Offsets are those of the ZIP specification (APPNOTE.TXT, section 4.3).
const END_RECORD_BYTES = 22;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const DEFLATE_METHOD = 8;

function readContent(zip: Buffer, centralHeader: Buffer) {
  const localHeader = zip.subarray(centralHeader.readUInt32LE(42));
  const start = LOCAL_HEADER_BYTES + localHeader.readUInt16LE(26) + localHeader.readUInt16LE(28);
  const content = localHeader.subarray(start, start + centralHeader.readUInt32LE(20));
  return centralHeader.readUInt16LE(10) === DEFLATE_METHOD ? inflateRawSync(content) : content;
}

/** Reads a small archive through its central directory, so a truncated archive fails. */
export function readZip(zip: Buffer) {
  const endRecord = zip.subarray(-END_RECORD_BYTES);
  let header = zip.subarray(endRecord.readUInt32LE(16));
  return Array.from({ length: endRecord.readUInt16LE(10) }, () => {
    const pathEnd = CENTRAL_HEADER_BYTES + header.readUInt16LE(28);
    const entry = {
      path: header.toString('utf8', CENTRAL_HEADER_BYTES, pathEnd),
      content: readContent(zip, header),
    };
    header = header.subarray(pathEnd + header.readUInt16LE(30) + header.readUInt16LE(32));
    return entry;
  });
}
