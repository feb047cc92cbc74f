import { sumRows } from '@/server/db/rows';
import { selectFont } from './pdfFonts';

export type PdfDocument = PDFKit.PDFDocument;

export const PAGE_MARGIN = 54;
/** US Letter less its margins, in points. */
export const CONTENT_WIDTH = 504;

const RULE_COLOR = '#E0E0E0';
const TEXT_STYLES = {
  title: { size: 24, color: '#1E42A6', isBold: true },
  heading: { size: 13, color: '#121212', isBold: true },
  strong: { size: 10, color: '#121212', isBold: true },
  body: { size: 10, color: '#121212', isBold: false },
  caption: { size: 9, color: '#666666', isBold: false },
};

/** A paragraph without text is skipped. */
export type Paragraph = [style: keyof typeof TEXT_STYLES, text: string | null | undefined];

export interface Cell {
  /** From the left margin. */
  x: number;
  width: number;
  align?: 'right';
  paragraphs: Paragraph[];
}

/** Sets the font of each paragraph of `cell` in turn, and yields its text and options. */
function* applyParagraphStyles(document: PdfDocument, { width, align, paragraphs }: Cell) {
  for (const [style, rawText] of paragraphs) {
    if (!rawText) continue;
    const { size, color, isBold } = TEXT_STYLES[style];
    const text = rawText.normalize('NFC');
    document.font(selectFont(text, isBold), size);
    // With `features`, pdfkit shapes whole lines, which keeps right-to-left words in order.
    yield { text, color, options: { width, align, lineGap: 3, features: [] } };
  }
}

function measureCell(document: PdfDocument, cell: Cell): number {
  const heights = Array.from(applyParagraphStyles(document, cell), ({ text, options }) =>
    document.heightOfString(text, options),
  );
  return sumRows(heights, (height) => height);
}

export function drawCell(document: PdfDocument, cell: Cell, top: number): void {
  document.y = top;
  for (const { text, color, options } of applyParagraphStyles(document, cell)) {
    document.fillColor(color).text(text, PAGE_MARGIN + cell.x, document.y, options);
  }
}

/** Starts a new page unless `height` fits on this one. Returns whether it did. */
export function breakPageIfFull(document: PdfDocument, height: number): boolean {
  if (document.y + height <= document.page.maxY()) return false;
  document.addPage();
  return true;
}

/** Draws `cells` side by side on one page. `drawTableHeader` runs first when that page is new. */
export function drawRow(document: PdfDocument, cells: Cell[], drawTableHeader?: () => void): void {
  const height = Math.max(...cells.map((cell) => measureCell(document, cell))) + 4;
  if (breakPageIfFull(document, height)) drawTableHeader?.();
  const top = document.y;
  for (const cell of cells) drawCell(document, cell, top);
  document.y = top + height;
}

export function drawRule(document: PdfDocument): void {
  document
    .moveTo(PAGE_MARGIN, document.y)
    .lineTo(PAGE_MARGIN + CONTENT_WIDTH, document.y)
    .lineWidth(0.5)
    .stroke(RULE_COLOR);
  document.y += 10;
}
