import { LIMITS } from '@inbox/core/limits';
import { countSmsSegments } from '@inbox/core/rules/sms-segments';

export interface TextLength {
  label: string;
  isOverLimit: boolean;
}

/** Describes `body` as it will be sent, that is, trimmed. Returns null if that is empty. */
export function describeTextLength(body: string): TextLength | null {
  const text = body.trim();
  if (text === '') return null;
  const excessLength = text.length - LIMITS.textBodyLength;
  if (excessLength > 0) {
    return { label: `${excessLength.toLocaleString('en-US')} over the limit`, isOverLimit: true };
  }
  const { segmentCount } = countSmsSegments(text);
  const label = segmentCount === 1 ? '1 segment' : `${segmentCount} segments`;
  return { label, isOverLimit: false };
}
