import type { BrowserContext, Page, ViewportSize } from '@playwright/test';
import { toBuffer } from 'bwip-js/node';

import { createPdf } from '@/dev/samples/papers/drawing';

import { loadTestFont, type TestFont } from './fonts';

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const FILLER_TEXT =
  'This page was generated for a test. It holds enough ordinary words for the app to read ' +
  'its text straight from the file, without running the slower recognition engine.';

const SHEET_SIZE = { width: 900, height: 1200 };
const RECEIPT_SIZE = { width: 480, height: 360 };

function setBodyText(page: Page, text: string) {
  return page.evaluate((bodyText) => (document.body.innerText = bodyText), text);
}

/** Generates the files that a test imports. */
export class InputFiles {
  constructor(private readonly context: BrowserContext) {}

  private async openPage(html: string, size: ViewportSize, font?: TestFont) {
    const page = await this.context.newPage();
    await page.setViewportSize(size);
    await page.setContent(html);
    await loadTestFont(page, font);
    return page;
  }

  /** Returns a PNG of `text`, printed in `font`. */
  async createTextImage(text: string, name = 'text.png', font?: TestFont): Promise<InputFile> {
    const html = '<body style="margin: 80px; font: 44px/1.6 TestFont">';
    const page = await this.openPage(html, SHEET_SIZE, font);
    await setBodyText(page, text);
    const buffer = await page.screenshot({ scale: 'css' });
    await page.close();
    return { name, mimeType: 'image/png', buffer };
  }

  /** Returns a small JPEG of a till receipt for each entry of `texts`. */
  async createReceiptPhotos(texts: string[]): Promise<InputFile[]> {
    const html = '<body style="margin: 32px; font: 26px/1.7 TestFont; background: #f7f4ec">';
    const page = await this.openPage(html, RECEIPT_SIZE);
    const photos = [];
    for (const [index, text] of texts.entries()) {
      await setBodyText(page, text);
      const buffer = await page.screenshot({ type: 'jpeg', scale: 'css' });
      photos.push({ name: `IMG_${1001 + index}.jpg`, mimeType: 'image/jpeg', buffer });
    }
    await page.close();
    return photos;
  }

  /** Returns a JPEG of a sheet with `heading` that lies tilted on a desk, partly in a shadow. */
  async createPaperPhoto(heading: string, name = 'photo.jpg'): Promise<InputFile> {
    const html = `
      <body style="margin: 0; background: #5a3d2b; font: 34px/1.6 TestFont">
        <div style="margin: 130px auto 0; width: 500px; height: 760px; padding: 60px;
          background: linear-gradient(120deg, #ece5d3 50%, #a19c90 75%);
          transform: perspective(1500px) rotateX(18deg) rotateZ(-6deg)">
          <h1 style="font-size: 48px">${heading}</h1>${FILLER_TEXT}
        </div>`;
    const page = await this.openPage(html, SHEET_SIZE);
    const buffer = await page.screenshot({ type: 'jpeg', scale: 'css' });
    await page.close();
    return { name, mimeType: 'image/jpeg', buffer };
  }

  /** Returns a PNG of `text` as a code. `bcid` is a bwip-js symbology name. */
  async createCodeImage(
    text: string,
    { bcid = 'qrcode', name = 'code.png' } = {},
  ): Promise<InputFile> {
    const buffer = await toBuffer({ bcid, text, scale: 6, padding: 20, backgroundcolor: 'FFFFFF' });
    return { name, mimeType: 'image/png', buffer };
  }

  /** Returns a PDF of A7 pages. `pages` lists their headings, or counts "Sheet 1", "Sheet 2"… */
  async createPdf(
    pages: number | string[],
    { name = 'document.pdf', userPassword }: { name?: string; userPassword?: string } = {},
  ): Promise<InputFile> {
    const headings = Array.isArray(pages)
      ? pages
      : Array.from({ length: pages }, (_, index) => `Sheet ${index + 1}`);
    const buffer = await createPdf(
      (pdf) => {
        for (const heading of headings) {
          pdf.addPage({ size: 'A7', margin: 20 });
          pdf.font('Helvetica-Bold').fontSize(22).text(heading).moveDown(0.5);
          pdf.font('Helvetica').fontSize(11).text(FILLER_TEXT);
        }
      },
      { userPassword, pdfVersion: '1.7' },
    );
    return { name, mimeType: 'application/pdf', buffer };
  }
}
