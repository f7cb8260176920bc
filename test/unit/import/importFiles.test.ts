import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { importFiles } from '@/dev/samples/importFiles';
import { getPageContent, listDrafts } from '@/lib/features/drafts/draftRows';
import { getVariantPath } from '@/lib/features/pages/pageFiles';
import { encodeFakeImage, encodeFakePdf } from '@/test/fakes/fakeFiles';
import {
  createImageFile,
  createLockedPdfFile,
  createPdfFile,
  overridePdf,
} from '@/test/support/drafts';
import { listStoredFiles } from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

const ONE_PAGE_PDF = encodeFakePdf({ pages: [{}] });
const decodeHex = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex');
const encodeBox = (type, ...parts) => {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...parts]);
  box.writeUInt32BE(box.length);
  return box;
};

// Headers of 16 x 16 images.
const IMAGE_HEADERS = {
  png: decodeHex('89504e470d0a1a0a 0000000d 49484452 00000010 00000010'),
  gif: decodeHex('474946383961 1000 1000'),
  webp: decodeHex('52494646 00000000 57454250 56503858 0a000000 00000000 0f0000 0f0000'),
  heic: Buffer.concat([
    encodeBox('ftyp', Buffer.from('heic'), Buffer.alloc(4)),
    encodeBox(
      'meta',
      Buffer.alloc(4),
      encodeBox('pitm', decodeHex('00000000 0001')),
      encodeBox(
        'iprp',
        encodeBox('ipco', encodeBox('ispe', decodeHex('00000000 00000010 00000010'))),
        encodeBox('ipma', decodeHex('00000000 00000001 0001 01 01')),
      ),
    ),
  ]),
};

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function importBytes(name, bytes) {
  return importFiles(dependencies, [dependencies.createIncomingFile(name, bytes)]);
}

describe('file type', () => {
  it.each(['ticket.jpg', 'ticket', 'TICKET.PDF'])('imports a PDF named %s', async (name) => {
    const { draft } = await importBytes(name, ONE_PAGE_PDF);

    expect(draft.files).toMatchObject([{ name, sourceType: 'pdf', importedPageCount: 1 }]);
  });

  it('imports an image named like a PDF', async () => {
    const { draft } = await importBytes('photo.pdf', encodeFakeImage());

    expect(draft.files).toMatchObject([{ sourceType: 'image', importedPageCount: 1 }]);
  });

  it('imports a PDF with bytes before its header', async () => {
    const bytes = Buffer.concat([Buffer.from('\ufeffContent-Type: 100%\r\n\r\n'), ONE_PAGE_PDF]);

    const { draft } = await importBytes('mail.pdf', bytes);

    expect(draft.pages).toHaveLength(1);
  });

  it.each(Object.keys(IMAGE_HEADERS))('stores a %s image under its own extension', async (type) => {
    const { draft } = await importBytes(
      'a.jpg',
      Buffer.concat([IMAGE_HEADERS[type], encodeFakeImage()]),
    );

    expect(draft.pages[0].sourcePath).toMatch(new RegExp(`\\.${type}$`));
  });

  it('imports a JPEG whose size follows 130 KB of metadata', async () => {
    const segment = Buffer.concat([decodeHex('ffe2 ffff'), Buffer.alloc(0xffff - 2)]);
    const image = encodeFakeImage();
    const bytes = Buffer.concat([image.subarray(0, 2), segment, segment, image.subarray(2)]);

    const { draft } = await importBytes('profile.jpg', bytes);

    expect(draft.pages).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each([
    ['an empty file', new Uint8Array(0), 'empty'],
    ['a text file', Buffer.from('Dear tenant'), 'unsupported'],
    ['a video', encodeBox('ftyp', Buffer.from('mp42'), Buffer.alloc(4)), 'unsupported'],
    ['a truncated PDF', ONE_PAGE_PDF.subarray(0, 12), 'damaged'],
    ['a PDF without pages', encodeFakePdf({ pages: [] }), 'damaged'],
    ['a JPEG truncated inside its header', encodeFakeImage().subarray(0, 6), 'damaged'],
    ['a PNG that does not decode', IMAGE_HEADERS.png, 'damaged'],
    ['a HEIC image that does not decode', IMAGE_HEADERS.heic, 'undecodable'],
    ['a locked PDF', encodeFakePdf({ pages: [{}], isLocked: true }), 'password'],
    ['a PDF of 201 pages', encodeFakePdf({ pages: Array(201).fill({}) }), 'tooManyPages'],
    ['a 201-megapixel image', encodeFakeImage({ width: 20_100, height: 10_000 }), 'tooManyPixels'],
  ])('rejects %s and stores nothing', async (_description, bytes, cause) => {
    const { failures } = await importBytes('input.pdf', bytes);

    expect(failures).toEqual([{ fileName: 'input.pdf', cause }]);
    expect(await listDrafts(dependencies.database)).toEqual([]);
    expect(listStoredFiles(dependencies)).toEqual([]);
  });

  it.each([
    [100_000_000, []],
    [100_000_001, [{ fileName: 'large.jpg', cause: 'tooManyBytes' }]],
  ])('applies the size limit to a file of %d bytes', async (byteCount, expectedFailures) => {
    const file = createImageFile(dependencies, {}, 'large.jpg');
    fs.truncateSync(fileURLToPath(file.uri), byteCount);
    dependencies.imageProcessor = {
      getImageSize: async () => ({ width: 10, height: 10 }),
      transformImage: async () => createImageFile(dependencies).uri,
    };

    const { failures } = await importFiles(dependencies, [file]);

    expect(failures).toEqual(expectedFailures);
  });

  it('renders no page of a PDF over the page limit', async () => {
    const renderPage = jest.fn();
    overridePdf(dependencies, () => ({ renderPage }));

    await importFiles(dependencies, [createPdfFile(dependencies, 201)]);

    expect(renderPage).not.toHaveBeenCalled();
  });

  it('does not decode an image over the pixel limit', async () => {
    const getImageSize = jest.spyOn(dependencies.imageProcessor, 'getImageSize');

    await importBytes('bomb.jpg', encodeFakeImage({ width: 60_000, height: 60_000 }));

    expect(getImageSize).not.toHaveBeenCalled();
  });

  it('imports the other files of a batch with a locked PDF', async () => {
    const files = [
      createImageFile(dependencies, {}, 'first.jpg'),
      createLockedPdfFile(dependencies),
      createPdfFile(dependencies, 2, 'last.pdf'),
    ];

    const { draft } = await importFiles(dependencies, files);

    expect(draft.files.map((file) => file.name)).toEqual(['first.jpg', 'last.pdf']);
    expect(draft.pages).toHaveLength(3);
  });

  it('removes the earlier pages of a PDF that fails midway', async () => {
    overridePdf(dependencies, (pdf) => ({
      renderPage: (pageIndex, size) =>
        pageIndex === 2 ? Promise.reject(new Error('Bad stream')) : pdf.renderPage(pageIndex, size),
    }));

    const { draft } = await importFiles(dependencies, [createPdfFile(dependencies, 3)]);

    expect(draft.pages).toEqual([]);
    expect(listStoredFiles(dependencies)).toEqual([]);
  });
});

describe('pages', () => {
  it('keeps the chosen order of files with equal or unusual names', async () => {
    const names = ['a.jpg', 'a.jpg', '100% #1 é.jpg', '🎫 ../ticket.jpg'];
    const files = names.map((name, index) =>
      createImageFile(dependencies, { width: 100 + index }, name),
    );

    const { draft } = await importFiles(dependencies, files);

    expect(draft.pages.map((page) => page.sourceWidth)).toEqual([100, 101, 102, 103]);
  });

  it.each([
    ['a 48-megapixel photo', { width: 8000, height: 6000 }],
    ['a long receipt', { width: 900, height: 9000 }],
  ])('keeps %s byte for byte', async (_description, image) => {
    const bytes = encodeFakeImage(image);

    const { draft } = await importBytes('photo.jpg', bytes);

    expect(await dependencies.fileStore.readBytes(draft.pages[0].sourcePath)).toEqual(bytes);
  });

  it('takes the size after EXIF orientation, and adds no rotation', async () => {
    dependencies.imageProcessor.getImageSize = async () => ({ width: 300, height: 400 });

    const { draft } = await importBytes('photo.jpg', encodeFakeImage({ width: 400, height: 300 }));

    expect(draft.pages).toMatchObject([{ sourceWidth: 300, sourceHeight: 400, rotation: 0 }]);
  });

  it.each([
    ['10 letter pages at 300 dpi', 10, { width: 612, height: 792 }, [2550, 3300]],
    ['11 letter pages at 200 dpi', 11, { width: 612, height: 792 }, [1700, 2200]],
    ['a poster at 9 megapixels', 1, { width: 7200, height: 7200 }, [3000, 3000]],
    ['a long receipt at 16,000 pixels', 1, { width: 144, height: 14_400 }, [160, 16_000]],
  ])('renders %s', async (_description, pageCount, pointSize, [sourceWidth, sourceHeight]) => {
    const file = createPdfFile(dependencies, Array(pageCount).fill(pointSize));

    const { draft } = await importFiles(dependencies, [file]);

    expect(draft.pages[0]).toMatchObject({ sourceWidth, sourceHeight });
  });

  it('keeps embedded text that follows a NUL', async () => {
    const file = createPdfFile(dependencies, [{ embeddedText: 'Gate\0 12' }]);

    const { draft } = await importFiles(dependencies, [file]);

    const { textLayer } = await getPageContent(dependencies.database, draft.pages[0].id);
    expect(textLayer.embeddedText).toBe('Gate\uFFFD 12');
  });

  it('imports a page whose text layer cannot be read', async () => {
    overridePdf(dependencies, () => ({
      getPageContent: () => Promise.reject(new Error('Bad font')),
    }));
    const file = createPdfFile(dependencies, [{ embeddedText: 'Gate 12' }]);

    const { draft } = await importFiles(dependencies, [file]);

    expect(draft.pages).toHaveLength(1);
    const { textLayer } = await getPageContent(dependencies.database, draft.pages[0].id);
    expect(textLayer.embeddedText).toBe('');
  });

  it('stores each page before it renders the next', async () => {
    const storedCounts = [];
    overridePdf(dependencies, (pdf) => ({
      async renderPage(pageIndex, size) {
        const [draft] = await listDrafts(dependencies.database);
        storedCounts.push(draft.pages.length);
        return pdf.renderPage(pageIndex, size);
      },
    }));

    await importFiles(dependencies, [createPdfFile(dependencies, 4)]);

    expect(storedCounts).toEqual([0, 1, 2, 3]);
  });

  it('writes a thumbnail for each page', async () => {
    const { draft } = await importFiles(dependencies, [createPdfFile(dependencies, 2)]);

    const thumbnailPaths = draft.pages.map((page) => getVariantPath(page, 'thumbnail'));
    expect(listStoredFiles(dependencies)).toEqual(expect.arrayContaining(thumbnailPaths));
  });
});
