// Renders the PNG files in assets/ from assets/mark.svg: `npx tsx dev/renderIcons.ts`.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { PALETTES } from '@/src/constants/colors';

const { light, dark } = PALETTES;

/** `scale` is the mark's share of the width. Android crops its icon and splash to a circle. */
const ICONS = [
  { name: 'icon', size: 1024, scale: 0.72, color: light.onPrimary, background: light.primary },
  { name: 'adaptive-icon', size: 1024, scale: 0.5, color: light.onPrimary },
  { name: 'notification-icon', size: 96, scale: 1, color: light.onPrimary },
  { name: 'splash', size: 640, scale: 0.9, color: light.primary },
  { name: 'splash-dark', size: 640, scale: 0.9, color: dark.primary },
];

const markSvg = readFileSync('assets/mark.svg', 'utf8');

for (const { name, size, scale, color, background } of ICONS) {
  const markSize = size * scale;
  const margin = (size - markSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${color}">
    <svg x="${margin}" y="${margin}" width="${markSize}" height="${markSize}">${markSvg}</svg>
  </svg>`;
  void sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`assets/${name}.png`);
}
