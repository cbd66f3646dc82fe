import { Linking } from 'react-native';
import { showErrorToast } from './toasts';

/** Hands `url` to the app that the system has for its scheme. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast('Couldn’t open the link'));
}
