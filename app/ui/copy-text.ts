import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { showErrorToast, showToast } from './toasts';

/** From Android 13 (API level 33), the system confirms a copy itself. */
const HAS_SYSTEM_CONFIRMATION = Platform.OS === 'android' && Platform.Version >= 33;

export async function copyText(text: string, confirmation = 'Copied'): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) showErrorToast('Couldn’t copy');
  else if (!HAS_SYSTEM_CONFIRMATION) showToast(confirmation);
}
