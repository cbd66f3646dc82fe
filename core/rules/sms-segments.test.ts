import cases from './cases/sms-segments.json';
import { countSmsSegments } from './sms-segments';

test.each(cases)('countSmsSegments: $note', ({ body, encoding, segments }) => {
  expect(countSmsSegments(body)).toEqual({ encoding, segmentCount: segments });
});
