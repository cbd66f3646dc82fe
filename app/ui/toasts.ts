import { toast } from 'burnt';
import { AccessibilityInfo } from 'react-native';

/** Confirms a finished action. The native toast fits about 30 characters. */
export function showToast(title: string): void {
  toast({ title, preset: 'done', haptic: 'success', duration: 2 });
  AccessibilityInfo.announceForAccessibility(title);
}

/** Reports a failure in a few words. For a whole sentence, use `useSnackbar`. */
export function showErrorToast(title: string): void {
  toast({ title, preset: 'error', haptic: 'error', duration: 4 });
  AccessibilityInfo.announceForAccessibility(title);
}
