/**
 * Returns the `cursor` of the page of conversations or items that follows the row with this sort
 * key. The app builds cursors itself, to continue from rows that it got from the change feed.
 */
export function encodePageCursor({ time, id }: { time: string; id: string }): string {
  const base64 = btoa(JSON.stringify([time, id]));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
