/** A page cannot open the browser's permission settings, so this says where they are. */
export function openSystemSettings(): void {
  window.alert(
    'Open this site’s settings from the icon beside the address bar, and allow it there.',
  );
}
