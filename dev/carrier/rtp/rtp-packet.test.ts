import fc from 'fast-check';
import { parseRtpPacket, serializeRtpPacket } from './rtp-packet';

const uint32 = fc.integer({ min: 0, max: 2 ** 32 - 1 });

test('parses what it serializes', () => {
  const packets = fc.record({
    payloadType: fc.nat(127),
    hasMarker: fc.boolean(),
    sequenceNumber: fc.nat(0xffff),
    timestamp: uint32,
    ssrc: uint32,
    payload: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  });

  fc.assert(
    fc.property(packets, (packet) => {
      expect(parseRtpPacket(serializeRtpPacket(packet))).toEqual(packet);
    }),
    { seed: 1 },
  );
});

test('excludes CSRCs, the header extension and padding from the payload', () => {
  const [header, csrc, extension] = ['b10000010000000200000003', '00000004', 'bede000110ff0000'];
  const datagram = Buffer.from(`${header}${csrc}${extension}aabb0002`, 'hex');

  expect(parseRtpPacket(datagram)?.payload).toEqual(Buffer.from('aabb', 'hex'));
});

test('never throws on arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 80, size: 'max' }), (bytes) => {
      expect(() => parseRtpPacket(Buffer.from(bytes))).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
