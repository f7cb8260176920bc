import { upsertMessageSchema } from '@/lib/features/watch/messages';
import { decodeFakeFile } from '@/test/fakes/fakeFiles';
import { readLastPayload, setUpWatchSync } from '@/test/support/watchSync';

const TICKET = {
  title: 'Ticket',
  notes: 'Gate B12',
  pages: [{ text: 'First', codes: [{ format: 'qr', value: 'ADMIT ONE' }] }, { text: 'Second' }],
};

it('holds only the selected page and its text', async () => {
  const { sendDocument, pages, watchLink } = await setUpWatchSync(TICKET);

  await sendDocument({ pageIds: [pages[1].id], codeIds: [] });

  expect(upsertMessageSchema.parse(readLastPayload(watchLink))).toEqual({
    op: 'upsert',
    version: 1,
    itemId: expect.any(String),
    revision: expect.any(Number),
    title: 'Ticket',
    updatedAt: expect.any(Number),
    pages: [expect.objectContaining({ idx: 1 })],
    text: 'Page 2\nSecond',
  });
});

it('holds the notes when they are selected', async () => {
  const { sendDocument, watchLink } = await setUpWatchSync(TICKET);

  await sendDocument({ includeNotes: true });

  expect(readLastPayload(watchLink).notes).toBe('Gate B12');
});

it('holds a code as its value, label and module matrix', async () => {
  const { sendDocument, watchLink } = await setUpWatchSync(TICKET);

  await sendDocument();

  expect(readLastPayload(watchLink).codes).toMatchObject([
    { format: 'qr', value: 'ADMIT ONE', label: 'ADMIT ONE', moduleMatrix: { columnCount: 21 } },
  ]);
});

it.each([
  ['itf', '4471002093'],
  ['codabar', 'A21234B'],
  ['code93', 'LIB0047710'],
])('holds a %s code under a format name that a version 1 watch accepts', async (format, value) => {
  const { sendDocument, watchLink } = await setUpWatchSync({
    pages: [{ codes: [{ format, value }] }],
  });

  await sendDocument();

  expect(readLastPayload(watchLink).codes).toMatchObject([{ format: 'code128', value }]);
});

it('leaves a code that cannot be redrawn out of the item', async () => {
  const code = { format: 'aztec', value: '\uFFFD\uFFFD', payloadBase64: null };
  const { sendDocument, getItem } = await setUpWatchSync({ pages: [{ codes: [code] }] });

  await sendDocument();

  expect((await getItem()).codeIds).toEqual([]);
});

it.each([
  ['standard', 768],
  ['compact', 512],
])('holds a %s page as a copy %i px high, never the source', async (quality, height) => {
  const { sendDocument, watchLink } = await setUpWatchSync();

  await sendDocument({ quality });

  const [page] = readLastPayload(watchLink).pages;
  expect([page.h, decodeFakeFile(Buffer.from(page.jpegBase64, 'base64')).height]).toEqual([
    height,
    height,
  ]);
});

it('encodes a page as a grayscale JPEG at quality 0.6', async () => {
  const { sendDocument, imageProcessor } = await setUpWatchSync();
  const transformImage = jest.spyOn(imageProcessor, 'transformImage');

  await sendDocument();

  expect(transformImage.mock.lastCall[1]).toMatchObject({
    isGrayscale: true,
    encoding: { format: 'jpeg', quality: 0.6 },
  });
});

it('records the true size of the payload', async () => {
  const { sendDocument, getItem, fileStore } = await setUpWatchSync({ title: 'Łódź 🎫' });

  await sendDocument();

  expect((await getItem()).payloadBytes).toBe(await fileStore.getByteCount('watch-transfers'));
});
