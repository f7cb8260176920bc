import { BOARDING_PASS } from '@/test/support/boardingPass';
import { createBoardingCode } from '@/test/support/passPages';
import { readPdf } from '@/test/support/readPdf';

import type { App } from './support/app';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

test.describe('a boarding pass', () => {
  test.beforeEach(async ({ app, device, inputFiles }) => {
    await device.stubTextRecognizer();
    await app.importFiles([await inputFiles.createCodeImage(BOARDING_PASS, { bcid: 'azteccode' })]);
    await app.tap('Save');
    await expect(app.getByTestId('title-input')).toBeVisible();
    await app.tap('Save');
    await app.tap('Codes · 1', 'tab');
  });

  test('has a card with its route, flight, seat and passenger', async ({ app }) => {
    await expect(app.getByTestId('code-card')).toContainText(/NW 482.*LIS.*AMS.*Alex Rivera.*14A/);
  });

  test('suggests a title that replaces the default on a tap', async ({ app }) => {
    await app.getByText('Suggested title').waitFor();
    await app.getByRole('heading', /^Scan /).waitFor();

    await app.tap(/^Use “LIS → AMS/);

    await expect(app.getByRole('heading', /^LIS → AMS · NW 482/)).toBeVisible();
    await expect(app.getByText('Suggested title')).toBeHidden();
  });

  test('is at maximum brightness only while it fills the screen', async ({ app, device }) => {
    const isMaximized = async () => (await device.getLog()).isBrightnessMaximized;
    await app.tap('Show');
    await expect.poll(isMaximized).toBe(true);

    await app.tap('Close');

    await expect.poll(isMaximized).toBe(false);
  });
});

test('a family’s passes are one tap from the Library, and one swipe apart', async ({
  app,
  device,
  inputFiles,
  page,
}) => {
  await device.stubTextRecognizer();
  const legs = [{ date: new Date(Date.now() + 3 * DAY_MS).toISOString() }];
  const images = ['RIVERA/ALEX', 'RIVERA/SAM'].map((name) =>
    inputFiles.createCodeImage(createBoardingCode({ name, legs }).value, { bcid: 'azteccode' }),
  );
  await app.createDocument('Trip', await Promise.all(images));
  await app.tap('Back');
  await app.tap(/^Show pass: LIS to AMS/);
  await app.getByTestId('code-pager').hover();

  await page.mouse.wheel(390, 0);

  await expect(app.getByText('Passenger 2 of 2')).toBeVisible();
  await expect(app.getByText('Sam Rivera')).toBeInViewport();
});

async function goToPage(app: App, pageNumber: number) {
  await app.tap(/Go to page/);
  await app.getByRole('textbox', 'Page number').fill(String(pageNumber));
  await app.tap('Go');
}

test.describe('a long document', () => {
  const headings = Array.from({ length: 20 }, (_, index) =>
    [3, 16].includes(index) ? `Gasket ${index + 1}` : `Sheet ${index + 1}`,
  );

  test.beforeEach(async ({ app, device, inputFiles }) => {
    await device.stallTextRecognizer();
    await app.createDocument('Manual', [await inputFiles.createPdf(headings)]);
    await app.waitForText();
  });

  test('find moves the text and the carousel to the next match', async ({ app }) => {
    await app.tap('Find in document');
    await app.getByRole('textbox', 'Find in document').fill('gasket');
    await expect(app.getByText(/^1 of 2$/)).toBeVisible();

    await app.tap('Next match');

    await expect(app.getByRole('slider', 'Pages')).toHaveAttribute('aria-valuenow', '17');
    await expect(app.getByTestId('active-match')).toBeInViewport();
    await expect(app.getByTestId('match-mark')).toBeInViewport();
  });

  test('go to page shows that page and its text', async ({ app }) => {
    await goToPage(app, 15);

    await expect(app.getByRole('slider', 'Pages')).toHaveAttribute('aria-valuenow', '15');
    await expect(app.getByRole('heading', 'Page 15')).toBeInViewport();
  });

  test('a position that was set by scrolling the text persists across a tab switch', async ({
    app,
  }) => {
    const heading = app.getByRole('heading', 'Page 3');
    await heading.evaluate((element) => element.scrollIntoView());
    await expect(app.getByRole('slider', 'Pages')).toHaveAttribute('aria-valuenow', '3');

    await app.tap('Info', 'tab');
    await app.tap('Text', 'tab');

    await expect(heading).toBeInViewport();
    await expect(app.getByRole('slider', 'Pages')).toHaveAttribute('aria-valuenow', '3');
    await expect(app.getByRole('button', 'Copy All')).toBeInViewport();
  });

  test('the text stays on the current page while earlier pages gain text', async ({
    app,
    page,
  }) => {
    await goToPage(app, 15);

    await page.evaluate(async () => {
      const { database, events } = window.preview.runtime;
      const changes = await database.runTransaction((transaction) =>
        transaction.query<{ documentId: string; pageId: string }>(
          `UPDATE pages SET ocr_text = ocr_text || ocr_text || ' Late text'
           RETURNING document_id AS documentId, id AS pageId`,
        ),
      );
      for (const change of changes) events.emit('recognitionChanged', change);
    });

    await expect(app.getByText(/^Sheet 15.*Late text$/s)).toBeInViewport();
    await expect(app.getByRole('heading', 'Page 15')).toBeInViewport();
    await expect(app.getByRole('slider', 'Pages')).toHaveAttribute('aria-valuenow', '15');
  });
});

test.describe('Share original', () => {
  test.beforeEach(({ device }) => device.stubTextRecognizer());

  test('shares an unedited import byte for byte, under a safe name', async ({
    app,
    device,
    inputFiles,
  }) => {
    const pdf = await inputFiles.createPdf(2);
    await app.createDocument('../Rent: May/June', [pdf]);
    await app.tap('Share original');

    const sharedFile = await device.receiveSharedFile(() =>
      app.getByTestId('share-submit').click(),
    );

    expect(sharedFile.name).toBe('Rent May June.pdf');
    expect(sharedFile.buffer.equals(pdf.buffer)).toBe(true);
  });

  test('omits a deleted page from the PDF', async ({ app, device, inputFiles }) => {
    await app.importFiles([await inputFiles.createPdf(3)]);
    await expect(app.getByTestId('page-tile')).toHaveCount(3);
    await app.tap('Page 2', 'checkbox');
    await app.tap('Delete');
    await app.saveDraft('Lease');
    await app.tap('Share original');

    const sharedFile = await device.receiveSharedFile(() =>
      app.getByTestId('share-submit').click(),
    );

    const decodedPage = { image: { width: expect.any(Number) } };
    expect(await readPdf(sharedFile.buffer)).toMatchObject({
      title: 'Lease',
      pages: [decodedPage, decodedPage],
    });
  });
});
