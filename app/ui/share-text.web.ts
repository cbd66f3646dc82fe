import { copyText } from './copy-text';

/** Many desktop browsers lack the Web Share API; there `text` goes to the clipboard. */
export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCanceled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCanceled) await copyText(text, 'Copied, ready to paste');
  }
}
