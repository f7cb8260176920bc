import { encodeCode } from '@/lib/features/codes/encodeCode';
import { createRectangleInk, renderPhotographedPage } from '@/test/support/photographedPage';
import { decodeImage } from '@/test/support/zxingReader';

const BLACK = [20, 20, 20];
const WHITE = [255, 255, 255];
const GRAY = [140, 140, 140];
const NAVY = [20, 40, 110];
const CODE_VALUE = 'SEAT-14A';

function getLuma([red, green, blue]) {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function stackInks(...inks) {
  return (x, y) => inks.reduce((color, getInk) => getInk(x, y) || color, null);
}

/** The code crosses the edge of the shadow. */
async function drawCode(format, color) {
  const payloadBase64 = Buffer.from(CODE_VALUE).toString('base64');
  const { rows } = await encodeCode({
    format,
    value: CODE_VALUE,
    payloadBase64,
    symbologyIdentifier: null,
  });
  const moduleWidth = rows[0].length > 40 ? 3 : 6;
  const moduleHeight = rows.length === 1 ? 60 : moduleWidth;
  const left = rows[0].length > 40 ? 50 : 240;
  return (x, y) =>
    rows[Math.floor((y - 240) / moduleHeight)]?.[Math.floor((x - left) / moduleWidth)] === '1' &&
    color;
}

describe.each(['clean', 'gray', 'blackAndWhite'])('the %s filter', (filter) => {
  const renderPage = (getInk) => renderPhotographedPage(getInk, { filter });

  it('turns lit and shadowed paper white', async () => {
    const page = await renderPage(() => null);

    const colors = [page.getColor(60, 40), page.getColor(60, 600), page.getColor(420, 600)];
    expect(colors).toEqual([WHITE, WHITE, WHITE]);
  });

  it.each(['qr', 'aztec', 'datamatrix', 'pdf417', 'code128'])(
    'keeps a code in the %s format',
    async (format) => {
      const page = await renderPage(await drawCode(format, BLACK));

      expect(await decodeImage(page)).toMatchObject({ value: CODE_VALUE });
    },
  );

  it.each([
    ['a navy box', { x: 200, y: 200, width: 220, height: 220 }, NAVY],
    ['a gray band across the page', { x: 0, y: 200, width: 480, height: 220 }, GRAY],
    ['a navy page', { x: 0, y: 0, width: 480, height: 640 }, NAVY],
  ])('keeps a white code on %s', async (_description, area, color) => {
    const page = await renderPage(
      stackInks(createRectangleInk(area, color), await drawCode('qr', WHITE)),
    );

    expect(await decodeImage(page)).toMatchObject({ value: CODE_VALUE });
  });

  it('keeps a faint pencil line, also in the shadow', async () => {
    const page = await renderPage(
      createRectangleInk({ x: 40, y: 300, width: 420, height: 3 }, [205, 205, 205]),
    );

    const lumas = [page.getColor(100, 301), page.getColor(420, 301)].map(getLuma);
    expect(Math.max(...lumas)).toBeLessThan(215);
  });

  it('keeps the tones of a large gray picture', async () => {
    const getTone = (y) => 40 + 0.45 * (y - 100);
    const isInPicture = createRectangleInk({ x: 60, y: 100, width: 360, height: 400 }, true);

    const page = await renderPage((x, y) => isInPicture(x, y) && Array(3).fill(getTone(y)));

    const errors = [150, 300, 450].map((y) =>
      Math.abs(getLuma(page.getColor(150, y)) - getTone(y)),
    );
    expect(Math.max(...errors)).toBeLessThan(35);
  });

  it('keeps a pale box distinct from the paper', async () => {
    const page = await renderPage(
      createRectangleInk({ x: 60, y: 100, width: 200, height: 200 }, [190, 220, 250]),
    );

    expect(getLuma(page.getColor(150, 200))).toBeLessThan(235);
  });
});

describe('a colored band across the page', () => {
  const drawBand = createRectangleInk({ x: 0, y: 0, width: 480, height: 200 }, [220, 60, 50]);

  it('keeps its color under the clean filter', async () => {
    const page = await renderPhotographedPage(drawBand, { filter: 'clean' });

    const [red, green] = page.getColor(100, 100);
    expect(red - green).toBeGreaterThan(150);
  });

  it.each(['gray', 'blackAndWhite'])('has no color under the %s filter', async (filter) => {
    const page = await renderPhotographedPage(drawBand, { filter });

    expect(new Set(page.getColor(100, 100)).size).toBe(1);
  });
});

it('turns gray print black under the B&W filter', async () => {
  const drawLine = createRectangleInk({ x: 40, y: 300, width: 200, height: 3 }, GRAY);

  const page = await renderPhotographedPage(drawLine, { filter: 'blackAndWhite' });

  expect(page.getColor(100, 301)).toEqual([0, 0, 0]);
});

it('leaves a page without paper unchanged under the clean filter', async () => {
  const drawLandscape = (_x, y) => (y < 300 ? [90, 150, 240] : [60, 140, 50]);

  const page = await renderPhotographedPage(drawLandscape, { filter: 'clean' });

  const originalPage = await renderPhotographedPage(drawLandscape);
  expect(Buffer.from(page.data).compare(Buffer.from(originalPage.data))).toBe(0);
});
