import { SegmentedMessage } from 'sms-segments-calculator';

export interface SmsSegmentation {
  encoding: 'GSM-7' | 'UCS-2';
  segmentCount: number;
}

export function countSmsSegments(body: string): SmsSegmentation {
  const message = new SegmentedMessage(body);
  return { encoding: message.encodingName, segmentCount: message.segmentsCount };
}
