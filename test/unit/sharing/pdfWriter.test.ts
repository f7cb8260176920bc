import { createRangeCopier } from '@/dev/services/copyRange';
import { createPdfWriter } from '@/lib/features/sharing/pdf/pdfWriter';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { nodeChecksum } from '@/test/fakes/nodeChecksum';
import { readPdf } from '@/test/support/readPdf';

// 16 by 8 red pixels.
const RED_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgMCAgMDAwMEAwMEBQgFBQQEBQoHBwYIDAoMDAsKCwsNDhIQDQ4R' +
    'DgsLEBYQERMUFRUVDA8XGBYUGBIUFRT/2wBDAQMEBAUEBQkFBQkUDQsNFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQU' +
    'FBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBT/wAARCAAIABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAA' +
    'AAj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABwn/xAAUEQEAAAAAAAAAAAAAAAAA' +
    'AAAA/9oADAMBAAIRAxEAPwCdAAYqm//Z',
  'base64',
);

const PAPER_SIZE = { width: 600, height: 800 };
const LINE_BOUNDS = { x: 100, y: 50, width: 300, height: 20 };

async function writePdf(jpegs, title = 'Lease', lines = []) {
  const chunks = [];
  const write = async (bytes) => void chunks.push(bytes);
  const copyFrom = createRangeCopier(write, nodeChecksum.createCrc32);
  const pdf = await createPdfWriter({ write, copyFrom });
  for (const jpeg of jpegs) {
    const reader = {
      byteCount: jpeg.length,
      read: async (offset, length) => jpeg.subarray(offset, offset + length),
    };
    const images = [{ withJpeg: (read) => read(reader), bounds: { x: 0, y: 0, ...PAPER_SIZE } }];
    await pdf.addPage({ paperSize: PAPER_SIZE, images, lines });
  }
  await pdf.finish(title);
  return Buffer.concat(chunks);
}

it('embeds a JPEG that pdf.js decodes to its pixels', async () => {
  const bytes = await writePdf([RED_JPEG]);

  const [{ image }] = (await readPdf(bytes)).pages;
  const [red, green, blue] = image.data;
  expect([image.width, image.height]).toEqual([16, 8]);
  expect([red > 245, green < 10, blue < 10]).toEqual([true, true, true]);
});

it('embeds a JPEG with a color profile of 60 KB', async () => {
  const profileSegment = Buffer.alloc(60_002);
  profileSegment.writeUInt16BE(0xffe2);
  profileSegment.writeUInt16BE(60_000, 2);
  const jpeg = Buffer.concat([RED_JPEG.subarray(0, 2), profileSegment, RED_JPEG.subarray(2)]);

  const bytes = await writePdf([jpeg]);

  expect((await readPdf(bytes)).pages[0].image).toMatchObject({ width: 16, height: 8 });
});

async function readLine(line) {
  const lines = [{ text: 'Total due', bounds: LINE_BOUNDS, rotation: 0, ...line }];
  return (await readPdf(await writePdf([RED_JPEG], 'Lease', lines))).pages[0];
}

it.each([
  'Καλημέρα κόσμε, τι κάνεις;',
  '租赁合同的签订日期',
  '𠮷野家 🧾 𝒜',
  'किराया समझौता',
  'عقد الإيجار 2026 للشقة',
  'חוזה שכירות 12.50 לחודש',
  'Paid to דוד כהן today',
  ') Tj ET (\\ <feff>',
])('stores the line %s so that pdf.js extracts it', async (text) => {
  expect((await readLine({ text })).text).toBe(text);
});

it('stores more distinct characters than one block of the Unicode map holds', async () => {
  const text = String.fromCodePoint(...Array.from({ length: 300 }, (_, index) => 0x4e00 + index));

  expect((await readLine({ text })).text).toBe(text);
});

it('replaces control characters and unpaired surrogates with a space', async () => {
  expect((await readLine({ text: 'Total\u0000\ud83d\tdue' })).text).toBe('Total due');
});

it.each([
  [0, LINE_BOUNDS, [100, 734]],
  [180, LINE_BOUNDS, [400, 746]],
  [90, { x: 100, y: 50, width: 20, height: 300 }, [104, 750]],
  [270, { x: 100, y: 50, width: 20, height: 300 }, [116, 450]],
])('stretches a line rotated by %d over its bounds', async (rotation, bounds, expectedOrigin) => {
  const { textItems } = await readLine({
    text: 'Lease-agreement-of-the-apartment',
    bounds,
    rotation,
  });

  expect(textItems).toMatchObject([{ width: expect.closeTo(300, 1), height: expect.closeTo(20) }]);
  expect(textItems[0].transform.slice(4)).toEqual(expectedOrigin);
});

it.each(['a) /Author (b', 'back\\slash >> endobj', 'Straße 🧾', 'عقد الإيجار'])(
  'stores the title %s literally',
  async (title) => {
    const bytes = await writePdf([RED_JPEG], title);

    expect((await readPdf(bytes)).title).toBe(title);
  },
);

// pdf.js rebuilds a wrong table without an error, and stricter readers do not.
it('lists the exact offset of each object in the cross-reference table', async () => {
  const content = (await writePdf([RED_JPEG, RED_JPEG])).toString('latin1');

  const table = content.slice(Number(/startxref\n(\d+)/.exec(content)[1]));
  const headers = Array.from(table.matchAll(/(\d{10}) 00000 n \n/g), ([, offset]) =>
    content.slice(Number(offset), content.indexOf('\n', Number(offset))),
  );
  expect(table).toMatch(/^xref\n0 16\n/);
  expect(headers).toEqual(Array.from({ length: 15 }, (_, index) => `${index + 1} 0 obj`));
});

it('declares a one-component JPEG as grayscale', async () => {
  const jpeg = encodeFakeImage();
  const componentCountOffset = 11;
  jpeg[componentCountOffset] = 1;

  const bytes = await writePdf([jpeg]);

  expect(bytes.toString('latin1')).toContain('/ColorSpace /DeviceGray');
});

it('rejects bytes without a JPEG frame header', async () => {
  await expect(writePdf([Buffer.from('not an image')])).rejects.toMatchObject({
    name: 'RangeError',
  });
});
