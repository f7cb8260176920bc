import { buildDocument } from '@/dev/samples/records';
import { exportImportedFile } from '@/lib/features/sharing/exportImportedFile';
import { CHUNK_BYTE_COUNT } from '@/lib/features/sharing/pdfLocations';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import {
  createExifSegment,
  createJpegSegment,
  insertJpegSegment,
  LOCATION_MARK,
} from '@/test/support/locatedFiles';
import { createTestDependencies } from '@/test/support/testDependencies';

const EXIF_DIRECTORY_TAG = 0x8769;
const FAKE_CONTENT = encodeFakeImage();

// The fake engines read the file's last bytes as JSON, so a file that is decoded ends in FAKE_CONTENT.
const METADATA_FREE_JPEG = Buffer.concat([
  Buffer.from('ffd8', 'hex'),
  createJpegSegment(0xffe0, 'JFIF\0'),
  createJpegSegment(0xffe2, 'ICC_PROFILE\0'),
  createJpegSegment(0xffda, 'scan'),
  Buffer.from('ffd9', 'hex'),
]);

function createPng(chunks: Record<string, string>) {
  const encodedChunks = Object.entries({ IHDR: 'size', ...chunks, IDAT: 'pixels', IEND: '' }).map(
    ([type, content]) => `\0\0\0${String.fromCharCode(content.length)}${type}${content}CRC_`,
  );
  return Buffer.from(`\x89PNG\r\n\x1a\n${encodedChunks.join('')}`, 'latin1');
}

function createPdf(...parts) {
  return Buffer.concat(['%PDF-1.7\n', ...parts, '\n%%EOF'].map((part) => Buffer.from(part)));
}

async function exportFileBytes(extension, bytes, title = 'Lease') {
  const dependencies = await createTestDependencies();
  const originalPath = `sources/original.${extension}`;
  await dependencies.fileStore.writeBytes(originalPath, bytes);
  const document = buildDocument({ id: 'lease', title });
  const file = await exportImportedFile(
    dependencies,
    document,
    originalPath,
    new AbortController().signal,
  );
  return { ...file, bytes: Buffer.from(await dependencies.fileStore.readBytes(file.path)) };
}

it('names the file by a safe form of the title', async () => {
  const { path } = await exportFileBytes('pdf', createPdf(), '../Rent: May/June');

  expect(path).toBe('temporary/exports/lease/Rent May June.pdf');
});

it.each([
  ['a PDF', 'pdf', createPdf('GPSLatitude is a field')],
  ['a PDF whose photo has no position', 'pdf', createPdf(createExifSegment(EXIF_DIRECTORY_TAG))],
  ['a JPEG without metadata', 'jpg', METADATA_FREE_JPEG],
  ['a PNG without metadata', 'png', createPng({ sRGB: '0' })],
])('copies %s byte for byte', async (_description, extension, sourceBytes) => {
  const { bytes } = await exportFileBytes(extension, sourceBytes);

  expect(bytes.equals(sourceBytes)).toBe(true);
});

it.each([
  ['EXIF data', 'jpg', insertJpegSegment(METADATA_FREE_JPEG, createExifSegment())],
  [
    'IPTC data',
    'jpg',
    insertJpegSegment(METADATA_FREE_JPEG, createJpegSegment(0xffed, LOCATION_MARK)),
  ],
  [
    'a video after the image',
    'jpg',
    Buffer.concat([METADATA_FREE_JPEG, Buffer.from(LOCATION_MARK)]),
  ],
  ['an eXIf chunk', 'png', createPng({ eXIf: LOCATION_MARK })],
  ['an iTXt chunk', 'png', createPng({ iTXt: LOCATION_MARK })],
  ['any part', 'heic', Buffer.from(LOCATION_MARK)],
  ['any part', 'webp', Buffer.from(LOCATION_MARK)],
])('removes a location in %s of a .%s file', async (_description, extension, sourceBytes) => {
  const { bytes } = await exportFileBytes(extension, Buffer.concat([sourceBytes, FAKE_CONTENT]));

  expect(bytes.includes(LOCATION_MARK)).toBe(false);
});

it('names and types a HEIC photo as the JPEG that it becomes', async () => {
  const file = await exportFileBytes('heic', FAKE_CONTENT);

  expect(file).toMatchObject({ path: expect.stringMatching(/\.jpg$/), mimeType: 'image/jpeg' });
});

describe.each([
  ['a photo', createPdf(createExifSegment())],
  ['a photo across two chunks', createPdf('x'.repeat(CHUNK_BYTE_COUNT - 30), createExifSegment())],
  ['an XMP attribute', createPdf(`exif:GPSLatitude="${LOCATION_MARK}"`)],
  ['an XMP element', createPdf(`<exif:GPSLongitude>${LOCATION_MARK}</exif:GPSLongitude>`)],
])('a PDF with a position in %s', (_description, sourceBytes) => {
  it('is exported without the position', async () => {
    const { bytes } = await exportFileBytes('pdf', sourceBytes);

    expect(bytes.includes(LOCATION_MARK)).toBe(false);
  });

  it('keeps the offset of what follows', async () => {
    const { bytes } = await exportFileBytes('pdf', sourceBytes);

    expect(bytes.indexOf('\n%%EOF')).toBe(sourceBytes.indexOf('\n%%EOF'));
  });
});
