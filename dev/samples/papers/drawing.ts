import { toBuffer, type RenderOptions } from 'bwip-js/node';
import PdfDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';

export type Pdf = PDFKit.PDFDocument;

const TEXT_COLOR = '#111827';
export const GRAY = '#4B5563';

export const FONTS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

/** Returns the bytes of the PDF that `draw` produces. `draw` adds every page, the first included. */
export async function createPdf(
  draw: (pdf: Pdf) => void | Promise<void>,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PdfDocument({ autoFirstPage: false, ...options });
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function setFont(pdf: Pdf, font: string, fontSize: number, color = TEXT_COLOR): Pdf {
  return pdf.font(font).fontSize(fontSize).fillColor(color);
}

/** Writes `text` centered between the page's margins. */
export function drawCentered(pdf: Pdf, text: string, y: number): void {
  pdf.text(text, pdf.page.margins.left, y, { align: 'center', lineGap: 3 });
}

/** Writes small labels over large values, one column per entry of `fields`. */
export function drawFields(
  pdf: Pdf,
  fields: [x: number, label: string, value: string][],
  y: number,
): void {
  for (const [x, label] of fields) setFont(pdf, FONTS.regular, 10, GRAY).text(label, x, y);
  for (const [x, , value] of fields) setFont(pdf, FONTS.bold, 17).text(value, x, y + 14);
}

/** Draws `code` at `y`, `width` points wide and centered horizontally. */
export async function drawCode(
  pdf: Pdf,
  code: RenderOptions,
  { y, width }: { y: number; width: number },
): Promise<void> {
  const png = await toBuffer({ scale: 12, backgroundcolor: 'FFFFFF', ...code });
  pdf.image(png, (pdf.page.width - width) / 2, y, { width });
}

export function drawRule(pdf: Pdf, y: number): void {
  const { width, margins } = pdf.page;
  pdf.moveTo(margins.left, y).lineTo(width - margins.right, y);
  pdf.lineWidth(0.6).dash(3, { space: 2 }).stroke(GRAY).undash();
}
