import { strFromU8, unzipSync } from 'fflate';

import { readZipDirectory } from '@/lib/foundation/zip/zipDirectory';
import { readZipText } from '@/lib/foundation/zip/zipEntry';
import { createZipWriter } from '@/lib/foundation/zip/zipWriter';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { nodeChecksum as checksum } from '@/test/fakes/nodeChecksum';

/**
 * Writes an archive of `texts`. It starts with an entry of `gapByteCount` bytes, which are not held
 * in memory.
 */
async function writeArchive(texts: Record<string, string>, gapByteCount = 0) {
  const chunks = [];
  const zip = createZipWriter(
    { checksum, clock: createFakeClock() },
    async (chunk) => void chunks.push(chunk),
  );
  if (gapByteCount > 0)
    await zip.addCopiedEntry('gap', async () => ({ byteCount: gapByteCount, crc32: 0 }));
  for (const [name, text] of Object.entries(texts)) await zip.addText(name, text);
  await zip.finish();

  const bytes = Buffer.concat(chunks);
  const reader = {
    byteCount: gapByteCount + bytes.length,
    async read(offset, length) {
      const zeros = Buffer.alloc(Math.max(0, gapByteCount - offset));
      const startIndex = Math.max(0, offset - gapByteCount);
      return Buffer.concat([zeros, bytes.subarray(startIndex, startIndex + length)], length);
    },
  };
  return { bytes, reader };
}

async function readText(reader, name: string) {
  return readZipText({ reader, checksum }, (await readZipDirectory(reader)).get(name));
}

const MANY_TEXTS = Object.fromEntries(
  Array.from({ length: 2 ** 16 + 1 }, (_, index) => [`${index}.txt`, `${index}`]),
);

it('writes names and content that another reader opens', async () => {
  const { bytes } = await writeArchive({ 'Café/🎫.txt': 'Straße' });

  expect(strFromU8(unzipSync(bytes)['Café/🎫.txt'])).toBe('Straße');
});

it('writes more entries than fit without ZIP64, for another reader', async () => {
  const { bytes } = await writeArchive(MANY_TEXTS);

  expect(strFromU8(unzipSync(bytes)['65536.txt'])).toBe('65536');
});

it('reads more entries than fit without ZIP64', async () => {
  const { reader } = await writeArchive(MANY_TEXTS);

  expect(await readText(reader, '65536.txt')).toBe('65536');
});

it('reads an entry that starts beyond 4 GiB', async () => {
  const { reader } = await writeArchive({ 'last.txt': 'Last' }, 2 ** 32 - 2);

  expect(await readText(reader, 'last.txt')).toBe('Last');
});
