import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showToast } from './toasts';

export async function copyText(text: string, confirmation = 'Copied'): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (isCopied) showToast(confirmation);
  else showErrorToast('Couldn’t copy');
}
