import { readZipDirectory } from '@/lib/features/backup/zip/zipDirectory';
import { readZipText } from '@/lib/features/backup/zip/zipEntry';
import { createZipWriter } from '@/lib/foundation/zip/zipWriter';

it('reads an archive with more entries than fit without ZIP64', async () => {
  const entryCount = 2 ** 16 + 1;
  const chunks = [];
  const zip = createZipWriter({
    write: async (chunk) => void chunks.push(chunk),
    async close() {},
  });
  for (let index = 0; index < entryCount; index++) await zip.addText(`${index}.txt`, `${index}`);
  await zip.finish();
  const bytes = Buffer.concat(chunks);
  const reader = {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    async close() {},
  };

  const entries = await readZipDirectory(reader);

  expect(await readZipText(reader, entries.get('65536.txt'))).toBe('65536');
});
