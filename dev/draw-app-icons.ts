// Regenerates app/assets. Run it with `npx tsx dev/draw-app-icons.ts`.
import { fileURLToPath } from 'node:url';
import { lightPalette } from '@inbox/core/palette';
import sharp from 'sharp';

interface IconFile {
  name: string;
  size: number;
  /** The margin on each side of the 100-unit glyph. */
  margin: number;
  background?: string;
}

const ICON_FILES: IconFile[] = [
  { name: 'icon.png', size: 1024, margin: 26, background: lightPalette.accent },
  // The margin keeps the glyph inside the safe zone of an Android adaptive icon.
  { name: 'glyph.png', size: 1024, margin: 62 },
  { name: 'notification-icon.png', size: 96, margin: 6 },
];

/** A speech bubble with a keypad cut out of it. */
function drawGlyph({ size, margin }: IconFile): string {
  const keys = [31, 50, 69].flatMap((x) =>
    [31, 50, 69].map((y) => `<circle cx="${x}" cy="${y}" r="6.2"/>`),
  );
  const extent = 100 + 2 * margin;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="${-margin} ${-margin} ${extent} ${extent}">
      <mask id="keypad"><rect width="100" height="100" fill="white"/>${keys.join('')}</mask>
      <path d="M0 50a50 50 0 1 1 50 50H8a8 8 0 0 1-8-8z" fill="white" mask="url(#keypad)"/>
    </svg>`;
}

for (const file of ICON_FILES) {
  await sharp(Buffer.from(drawGlyph(file)))
    .flatten(file.background ? { background: file.background } : false)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${file.name}`, import.meta.url)));
}
