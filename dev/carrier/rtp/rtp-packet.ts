export const PCMU_PAYLOAD_TYPE = 0;

const RTP_VERSION = 2;
const FIXED_HEADER_BYTES = 12;
const PADDING_FLAG = 0x20;
const EXTENSION_FLAG = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const MARKER_FLAG = 0x80;

export interface RtpPacket {
  payloadType: number;
  hasMarker: boolean;
  sequenceNumber: number;
  timestamp: number;
  ssrc: number;
  payload: Uint8Array;
}

/** PCMU audio. Timestamps are comparable only between frames with the same `ssrc`. */
export type AudioFrame = Pick<RtpPacket, 'ssrc' | 'timestamp' | 'payload'>;

/** Returns null if `datagram` is not a well-formed packet (RFC 3550, section 5.1). */
export function parseRtpPacket(datagram: Buffer): RtpPacket | null {
  if (datagram.length < FIXED_HEADER_BYTES) return null;
  const flags = datagram.readUInt8(0);
  if (flags >> 6 !== RTP_VERSION) return null;

  let payloadStart = FIXED_HEADER_BYTES + 4 * (flags & CSRC_COUNT_MASK);
  if (flags & EXTENSION_FLAG) {
    if (datagram.length < payloadStart + 4) return null;
    payloadStart += 4 + 4 * datagram.readUInt16BE(payloadStart + 2);
  }
  const paddingBytes = flags & PADDING_FLAG ? datagram.readUInt8(datagram.length - 1) : 0;
  const payloadEnd = datagram.length - paddingBytes;
  if (payloadStart > payloadEnd) return null;

  return {
    payloadType: datagram.readUInt8(1) & ~MARKER_FLAG,
    hasMarker: Boolean(datagram.readUInt8(1) & MARKER_FLAG),
    sequenceNumber: datagram.readUInt16BE(2),
    timestamp: datagram.readUInt32BE(4),
    ssrc: datagram.readUInt32BE(8),
    payload: datagram.subarray(payloadStart, payloadEnd),
  };
}

/** `sequenceNumber` and `timestamp` wrap to the width of their fields. */
export function serializeRtpPacket(packet: RtpPacket): Buffer {
  const header = Buffer.alloc(FIXED_HEADER_BYTES);
  header.writeUInt8(RTP_VERSION << 6, 0);
  header.writeUInt8(packet.payloadType | (packet.hasMarker ? MARKER_FLAG : 0), 1);
  header.writeUInt16BE(packet.sequenceNumber & 0xffff, 2);
  header.writeUInt32BE(packet.timestamp >>> 0, 4);
  header.writeUInt32BE(packet.ssrc, 8);
  return Buffer.concat([header, packet.payload]);
}
