import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

/** Durations are in seconds. */
const PRESET_OPTIONS = {
  done: { haptic: 'success', duration: 2 },
  error: { haptic: 'error', duration: 5 },
} as const;

interface ToastOptions {
  preset: keyof typeof PRESET_OPTIONS;
  title: string;
  message?: string;
}

export function presentToast({ preset, title, message }: ToastOptions): void {
  const fullText = message ? `${title}. ${message}` : title;
  // burnt ignores `message` on Android.
  const content = Platform.OS === 'android' ? { title: fullText } : { title, message };
  toast({ preset, ...content, ...PRESET_OPTIONS[preset] });
  AccessibilityInfo.announceForAccessibility(fullText);
}

/** Confirms a finished action. The native toast fits about 30 characters. */
export function showToast(title: string): void {
  presentToast({ preset: 'done', title });
}

/** Reports a failure in a few words. For a whole sentence, use `useSnackbar`. */
export function showErrorToast(title: string): void {
  presentToast({ preset: 'error', title });
}
