import { upsertMessageSchema } from '@/lib/features/watch/messages';
import { decodeFakeFile } from '@/test/fakes/fakeFiles';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { readLastPayload, setUpWatchSync } from '@/test/support/watchSync';

const TICKET = {
  title: 'Ticket',
  notes: 'Gate B12',
  pages: [{ text: 'First', codes: [{ format: 'qr', value: 'ADMIT ONE' }] }, { text: 'Second' }],
};

it('contains only the selected page and its text', async () => {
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

it('contains the notes when they are selected', async () => {
  const { sendDocument, watchLink } = await setUpWatchSync(TICKET);

  await sendDocument({ includeNotes: true });

  expect(readLastPayload(watchLink).notes).toBe('Gate B12');
});

it('contains a code as its value, label and module matrix', async () => {
  const { sendDocument, watchLink } = await setUpWatchSync(TICKET);

  await sendDocument();

  expect(readLastPayload(watchLink).codes).toMatchObject([
    { format: 'qr', value: 'ADMIT ONE', label: 'Ticket', moduleMatrix: { columnCount: 21 } },
  ]);
});

it.each([
  ['a link', 'https://example.com/offer?id=7', 'example.com'],
  ['a network', 'WIFI:S:Home;P:secret;;', 'Wi-Fi · Home'],
  ['a boarding pass', BOARDING_PASS, 'Alex Rivera · 14A'],
  ['any other code', 'tel:+15550100', 'Lease'],
])('labels %s without its payload', async (_name, value, expectedLabel) => {
  const { sendDocument, watchLink } = await setUpWatchSync({
    pages: [{ codes: [{ format: 'qr', value }] }],
  });

  await sendDocument();

  expect(readLastPayload(watchLink).codes[0].label).toBe(expectedLabel);
});

describe('a boarding pass after the link of an advert', () => {
  const codes = [
    { format: 'qr', value: 'https://example.com/offer' },
    { format: 'aztec', value: BOARDING_PASS },
  ];

  it('comes first, with its fields', async () => {
    const { sendDocument, watchLink } = await setUpWatchSync({ pages: [{ codes }] });

    await sendDocument();

    expect(readLastPayload(watchLink).codes).toMatchObject([
      { format: 'aztec', passes: [{ seat: '14A', route: { origin: 'LIS', destination: 'AMS' } }] },
      { format: 'qr' },
    ]);
  });

  it('gives the item its day when only the page is sent', async () => {
    const { sendDocument, watchLink } = await setUpWatchSync({ pages: [{ codes }] });
    await sendDocument();
    const [pass] = readLastPayload(watchLink).codes[0].passes;

    await sendDocument({ codeIds: [] });

    expect(readLastPayload(watchLink).date).toBe(pass.date);
  });

  it('gives the item no day when neither its code nor its page is sent', async () => {
    const { sendDocument, watchLink, pages } = await setUpWatchSync({ pages: [{ codes }, {}] });

    await sendDocument({ pageIds: [pages[1].id], codeIds: [] });

    expect(readLastPayload(watchLink)).not.toHaveProperty('date');
  });
});

it('deduplicates a code that each page prints', async () => {
  const page = { codes: [{ format: 'qr', value: 'https://example.com/offer' }] };
  const { sendDocument, watchLink } = await setUpWatchSync({ pages: [page, page] });

  await sendDocument();

  expect(readLastPayload(watchLink).codes).toHaveLength(1);
});

it('contains the text of a page in paragraphs', async () => {
  const text = 'Beat the butter and\nsugar until pale.';
  const { sendDocument, watchLink } = await setUpWatchSync({ pages: [{ text }] });

  await sendDocument();

  expect(readLastPayload(watchLink).text).toBe('Beat the butter and sugar until pale.');
});

it.each([
  ['itf', '4471002093'],
  ['codabar', 'A21234B'],
  ['code93', 'LIB0047710'],
])(
  'contains a %s code under a format name that a version 1 watch accepts',
  async (format, value) => {
    const { sendDocument, watchLink } = await setUpWatchSync({
      pages: [{ codes: [{ format, value }] }],
    });

    await sendDocument();

    expect(readLastPayload(watchLink).codes).toMatchObject([{ format: 'code128', value }]);
  },
);

it('leaves a code that cannot be redrawn out of the item', async () => {
  const code = { format: 'aztec', value: '\uFFFD\uFFFD', payloadBase64: null };
  const { sendDocument, getItem } = await setUpWatchSync({ pages: [{ codes: [code] }] });

  await sendDocument();

  expect((await getItem()).codeIds).toEqual([]);
});

it.each([
  ['standard', 768],
  ['compact', 512],
])('contains a %s page as a copy %i px high, never the source', async (quality, height) => {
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
