import { lightPalette } from '@inbox/core/palette';
import type { ReactNode } from 'react';

const { accent, onAccent } = lightPalette;

// The app's icon. The zero-length dashes with round caps draw the nine keypad dots.
const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<rect width="64" height="64" rx="15" fill="${accent}"/>
<path d="M11 32a21 21 0 1 1 21 21H14a3 3 0 0 1-3-3z" fill="${onAccent}"/>
<path d="M24 24h17M24 32h17M24 40h17" stroke="${accent}" stroke-width="5" stroke-linecap="round" stroke-dasharray="0 8"/>
</svg>`;

export const ICON_URL = `data:image/svg+xml,${encodeURIComponent(ICON_SVG)}`;

export function Brand(): ReactNode {
  return (
    <span className="brand">
      <img src={ICON_URL} alt="" width="28" height="28" />
      Business Phone Inbox
    </span>
  );
}
