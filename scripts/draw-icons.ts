// Draws app/assets: a white wheelie bin on the app's blue. Run it with `node scripts/draw-icons.ts`.
import { join } from 'node:path';
import sharp from 'sharp';
import { root } from './shell.ts';

const BLUE = '#0a5fd0';

/** From the front, in a square of 100, in one colour so that Android can tint it. */
const BIN = `
  <path d="M17 16c0-5 3-8 8-8h12l2.5-6h21L63 8h12c5 0 8 3 8 8v2a1.5 1.5 0 0 1-1.5 1.5h-63A1.5 1.5 0 0 1 17 18z"/>
  <path fill-rule="evenodd" d="M22 23.5h56l-8.3 66.5a5 5 0 0 1-5 4.5H35.3a5 5 0 0 1-5-4.5z
    M36.5 52.5a3.2 3.2 0 0 0 0 4.5l8 8a3.2 3.2 0 0 0 4.7-.2l15-17.5a3.2 3.2 0 0 0-4.9-4.1L46.6 58l-5.6-5.5a3.2 3.2 0 0 0-4.5 0z"/>
  <rect x="19.5" y="76" width="8.5" height="22" rx="3.5"/>
  <rect x="72" y="76" width="8.5" height="22" rx="3.5"/>`;

async function draw(
  name: string,
  pixels: number,
  share: number,
  ground?: 'square' | 'rounded',
): Promise<void> {
  const margin = (100 - share * 100) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${BLUE}"/>` : ''}
    <g fill="#ffffff" transform="translate(${margin} ${margin}) scale(${share})">${BIN}</g></svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (ground === 'square' ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(join(root, 'app', 'assets', name));
}

await draw('icon.png', 1024, 0.64, 'square');
await draw('favicon.png', 96, 0.74, 'rounded');
await draw('glyph.png', 512, 0.94);
// A launcher may cut away all but a circle of 61% of the width.
await draw('glyph-inset.png', 1024, 0.48);
