import { darkPalette, lightPalette, type Palette } from '@inbox/core/palette';

function formatVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const pageStyles = /* css */ `
:root { color-scheme: light dark; ${formatVariables(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${formatVariables(darkPalette)} } }
* { box-sizing: border-box; margin: 0; }
body { background: var(--groupedBackground); color: var(--text); font: 1.0625rem/1.4 system-ui, sans-serif; }
h1 { font-size: 1.75rem; line-height: 1.2; }
a { color: var(--accent); }
.card { display: grid; gap: 16px; padding: 24px; border-radius: 18px; background: var(--surface); }
.narrow { width: min(420px, 100% - 32px); margin: 10vh auto; }
.secondary { color: var(--secondaryText); }
.error { color: var(--danger); font-size: 0.9375rem; }
form { display: grid; gap: 16px; }
label { display: grid; gap: 4px; font-size: 0.9375rem; font-weight: 600; }
input, select, textarea, button { min-height: 48px; padding: 0 16px; border: 0; border-radius: 12px; font: 1.0625rem system-ui, sans-serif; }
input, select, textarea { width: 100%; background: var(--fill); color: var(--text); }
button { background: var(--accent); color: var(--onAccent); font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
`;
