import { Linking } from 'react-native';

/** Opens the system page on which the user grants this app's permissions. */
export function openSystemSettings(): void {
  void Linking.openSettings();
}
