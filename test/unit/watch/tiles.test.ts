import { estimatePayloadBytes } from '@/lib/features/watch/sizeEstimate';
import { getSyncOptions } from '@/lib/features/watch/syncOptions';
import { getTileLayout, MAX_TILE_COUNT } from '@/lib/features/watch/tileLayout';
import { readLastPayload, createFullSelection, setUpWatchSync } from '@/test/support/watchSync';

const RECEIPT = { pages: [{ sourceWidth: 1086, sourceHeight: 4200 }] };

it.each([
  ['an A4 page', 1240, 1754, 'standard', { width: 543, height: 768 }, 1],
  ['a landscape page', 1754, 1240, 'standard', { width: 768, height: 543 }, 1],
  [
    'a small image, which it does not enlarge,',
    300,
    200,
    'standard',
    { width: 300, height: 200 },
    1,
  ],
  ['a receipt', 1086, 9000, 'standard', { width: 543, height: 4500 }, 6],
  ['a receipt', 1086, 9000, 'compact', { width: 362, height: 3000 }, 6],
  [
    'a strip that needs too many tiles',
    1000,
    36_864,
    'standard',
    { width: 250, height: 9216 },
    MAX_TILE_COUNT,
  ],
])('lays out %s of %i×%i at %s', (_name, width, height, quality, expectedSize, expectedCount) => {
  const { size, areas } = getTileLayout({ width, height }, quality);

  expect([size, areas.length]).toEqual([expectedSize, expectedCount]);
});

it('sends a long page as tiles that share its index and stay within 768 px', async () => {
  const { sendDocument, watchLink } = await setUpWatchSync(RECEIPT);

  await sendDocument();

  expect(readLastPayload(watchLink).pages).toMatchObject(Array(3).fill({ idx: 0, w: 543, h: 700 }));
});

it('cuts the tiles from one rendering, without a gap', async () => {
  const { sendDocument, imageProcessor } = await setUpWatchSync(RECEIPT);
  const transformImage = jest.spyOn(imageProcessor, 'transformImage');

  await sendDocument();

  const tileCorners = transformImage.mock.calls.slice(-3).map(([, { corners }]) => corners);
  expect(tileCorners.map(([top, , bottom]) => [top.y, bottom.y])).toEqual([
    [1400, 2100],
    [700, 1400],
    [0, 700],
  ]);
});

it('sends every tile after an attempt that failed between two', async () => {
  const { sendDocument, fileStore, watchLink } = await setUpWatchSync(RECEIPT);
  const { moveIn } = fileStore;
  const failingMoveIn = jest
    .spyOn(fileStore, 'moveIn')
    .mockImplementation((uri, path) =>
      path.endsWith('.1.jpg') ? Promise.reject(new Error('ENOSPC')) : moveIn(uri, path),
    );
  await sendDocument();
  failingMoveIn.mockRestore();

  await sendDocument();

  expect(readLastPayload(watchLink).pages).toHaveLength(3);
});

it('leaves no temporary rendering', async () => {
  const { sendDocument, fileStore } = await setUpWatchSync(RECEIPT);

  await sendDocument();

  expect(await fileStore.list('temporary')).toEqual([]);
});

it('sends only the part of a page that has content', async () => {
  const { sendDocument, imageProcessor, watchLink } = await setUpWatchSync();
  imageProcessor.readPixels = async (_uri, { width, height }) => {
    const isInk = (x, y) =>
      x > 0.2 * width && x < 0.8 * width && y > 0.1 * height && y < 0.3 * height;
    return new Uint8Array(4 * width * height).map((_, offset) =>
      isInk((offset >> 2) % width, Math.floor((offset >> 2) / width)) ? 0 : 255,
    );
  };

  await sendDocument();

  const [{ w, h }] = readLastPayload(watchLink).pages;
  expect([w, h / w]).toEqual([768, expect.closeTo(0.5, 1)]);
});

it('estimates an unmeasured long page by its length', async () => {
  const { database, documentId } = await setUpWatchSync(RECEIPT);
  const options = await getSyncOptions(database, documentId);

  const byteCount = estimatePayloadBytes(options, createFullSelection(options));

  expect(byteCount).toBeCloseTo((70_000 * 2100) / 768, -4);
});
