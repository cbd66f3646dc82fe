import { MEGABYTE } from '@inbox/core/limits';

const KILOBYTE = 1024;

export function formatFileSize(byteCount: number): string {
  if (byteCount < KILOBYTE) return byteCount === 1 ? '1 byte' : `${byteCount} bytes`;
  const kilobytes = Math.round(byteCount / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}
