import { darkPalette, lightPalette, type Palette } from '@inbox/core/palette';

function formatVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const textStyles = /* css */ `
:root { color-scheme: light dark; ${formatVariables(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${formatVariables(darkPalette)} } }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: var(--groupedBackground); color: var(--text); font: 1.0625rem/1.4 system-ui, sans-serif; overflow-wrap: break-word; }
h1 { font-size: min(1.75rem, 1rem + 3vw); line-height: 1.2; letter-spacing: -0.01em; }
h2 { font-size: 1.25rem; line-height: 1.3; }
h3 { font-size: 1.0625rem; font-weight: 600; }
a { color: var(--accent); }
svg, img { flex: none; }
.secondary { color: var(--secondaryText); }
.small { font-size: 0.9375rem; }
.error { color: var(--danger); font-size: 0.9375rem; }
.code { padding: 12px; border-radius: 12px; background: var(--fill); font-size: min(1.375rem, 7vw); font-weight: 600; text-align: center; user-select: all; }
.price { font-size: 2rem; font-weight: 700; line-height: 1.2; }
.price span { color: var(--secondaryText); font-size: 0.9375rem; font-weight: 400; }
`;

const layoutStyles = /* css */ `
.narrow { width: min(420px, 100% - 32px); margin: 10vh auto; }
.page { display: grid; gap: 32px; width: min(840px, 100% - 32px); margin: 24px auto 64px; }
.page.compact { width: min(520px, 100% - 32px); }
.top-bar { display: flex; align-items: center; justify-content: space-between; gap: 8px; padding: 4px max(16px, 50% - 420px); border-bottom: 1px solid var(--separator); background: var(--surface); }
.top-bar form { flex: none; margin-right: -16px; }
.brand { display: flex; align-items: center; gap: 8px; min-height: 44px; color: var(--text); font-size: 15px; font-weight: 600; line-height: 1.2; }
.top-bar a { text-decoration: none; }
.card { display: grid; gap: 16px; padding: clamp(16px, 5vw, 24px); border-radius: 18px; background: var(--surface); }
.card.selected { box-shadow: inset 0 0 0 2px var(--accent); }
.stack { display: grid; gap: 12px; align-content: start; }
.inline { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr)); gap: 16px; }
.columns .card { align-content: space-between; }
.row { display: flex; align-items: center; justify-content: space-between; gap: 12px 24px; }
.row > :last-child { flex: none; }
.row .amount { display: grid; justify-items: end; }
.row .button { min-width: 200px; }
.row + .row { padding-top: 16px; border-top: 1px solid var(--separator); }
.actions { display: flex; flex-wrap: wrap; gap: 8px; }
@media (max-width: 560px) { .actions, .row.with-action { flex-direction: column; align-items: stretch; } }
hr { border: 0; border-top: 1px solid var(--separator); }
ul { display: grid; gap: 8px; padding: 0; list-style: none; }
.icon-list li { display: flex; gap: 8px; }
.icon-list svg { height: 1.4em; }
`;

const formStyles = /* css */ `
form { display: grid; gap: 16px; }
label, .field { display: grid; gap: 4px; }
label { font-size: 0.9375rem; font-weight: 600; }
input, select, textarea, button, .button { min-height: 48px; padding: 8px 16px; border: 0; border-radius: 12px; font: 1.0625rem system-ui, sans-serif; }
input, select, textarea { width: 100%; background: var(--fill); color: var(--text); }
input:focus-visible { outline-offset: -2px; }
input[aria-invalid='true'] { box-shadow: inset 0 0 0 1px var(--danger); outline-color: var(--danger); }
button, .button { display: grid; place-items: center; background: var(--accent); color: var(--onAccent); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
@media (hover: hover) { button:hover, .button:hover { opacity: 0.9; } }
button:active, .button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
`;

// The tone classes colour badges, notices and buttons alike.
const toneStyles = /* css */ `
.badge { padding: 2px 10px; border-radius: 999px; font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }
.notice { padding: 12px 16px; border-radius: 12px; font-size: 0.9375rem; font-weight: 500; }
.accent, .info { background: var(--accentSoft); color: var(--accent); }
.success { background: var(--successSoft); color: var(--success); }
.warning { background: var(--warningSoft); color: var(--warning); }
.danger { background: var(--dangerSoft); color: var(--danger); }
.plain { background: none; color: var(--accent); }
.plain.danger { color: var(--danger); }
`;

export const pageStyles = textStyles + layoutStyles + formStyles + toneStyles;
