import { createPdfWriter } from '@/lib/features/sharing/pdfWriter';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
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

async function writePdf(jpegs, title = 'Lease') {
  const chunks = [];
  const pdf = await createPdfWriter({ write: async (bytes) => void chunks.push(bytes) });
  for (const jpeg of jpegs) await pdf.addPage(jpeg);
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

it.each([
  ['portrait', { width: 1240, height: 1754 }, { width: 595, height: 842 }],
  ['landscape', { width: 2000, height: 1000 }, { width: 1190, height: 595 }],
  ['very long', { width: 500, height: 20_000 }, { width: 360, height: 14_400 }],
])('keeps the proportions of a %s page', async (_name, imageSize, expectedPageSize) => {
  const bytes = await writePdf([encodeFakeImage(imageSize)]);

  expect((await readPdf(bytes)).pages).toMatchObject([expectedPageSize]);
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
  expect(table).toMatch(/^xref\n0 10\n/);
  expect(headers).toEqual(Array.from({ length: 9 }, (_, index) => `${index + 1} 0 obj`));
});

it('declares a one-component JPEG as grayscale', async () => {
  const jpeg = encodeFakeImage();
  const componentCountOffset = 11;
  jpeg[componentCountOffset] = 1;

  const bytes = await writePdf([jpeg]);

  expect(bytes.toString('latin1')).toContain('/ColorSpace /DeviceGray');
});

it('refuses bytes without a JPEG frame header', async () => {
  await expect(writePdf([Buffer.from('not an image')])).rejects.toMatchObject({
    name: 'RangeError',
  });
});
