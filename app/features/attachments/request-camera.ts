import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { confirmAction, openSystemSettings } from '../../ui';

/** Resolves to false, after offering the system settings, if the permission is denied. */
export async function requestCamera(): Promise<boolean> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return true;

  const shouldOpenSettings = await confirmAction({
    title: 'Camera access is off',
    message: 'To take a photo here, allow the camera in your phone’s settings.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (shouldOpenSettings) openSystemSettings();
  return false;
}
