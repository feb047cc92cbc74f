import { createRequire } from 'node:module';

const { resolve } = createRequire(__filename);

const INTER_PATH = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const UNIFONT_PATH = resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff');

// The part of Windows-1252, the encoding of PDF's built-in fonts, that receipts use.
const HELVETICA_TEXT = /^[\n\x20-\x7e\xa0-\xff–—‘’“”•…€]*$/;
// Adds extended Latin (with Vietnamese), Greek and Cyrillic.
const INTER_TEXT = /^[\n\x20-\x7e\xa0-\u021f\u0384-\u03ce\u0400-\u049d\u1e00-\u1ef9–—‘’“”•…€]*$/;

/**
 * Picks the cheapest font that covers `text`. Helvetica needs no embedding, which is most of the
 * cost of a PDF. Unifont has a plain glyph for every script in use.
 */
export function selectFont(text: string, isBold: boolean): string {
  if (HELVETICA_TEXT.test(text)) return isBold ? 'Helvetica-Bold' : 'Helvetica';
  return INTER_TEXT.test(text) ? INTER_PATH : UNIFONT_PATH;
}
