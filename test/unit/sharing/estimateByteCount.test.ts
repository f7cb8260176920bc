import { estimateByteCount } from '@/lib/features/sharing/estimateByteCount';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { seedDocument } from '@/test/support/seedDocument';
import { exportDocuments, runExport, seedTexts } from '@/test/support/sharedExports';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('the estimate', () => {
  it('is within 10% for pages of different sizes, from four rendered pages', async () => {
    const texts = Array.from({ length: 80 }, (_, index) => 'x'.repeat(20_000 + 1000 * index));
    const pages = texts.map((text) => ({ text, ocrText: '' }));
    const seeds = [await seedDocument(dependencies, { pages })];
    const { bytes } = await exportDocuments(dependencies, seeds);
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

    const byteCount = await runExport(dependencies, estimateByteCount, seeds);

    expect(Math.abs(byteCount / bytes.length - 1)).toBeLessThan(0.1);
    expect(transformImage).toHaveBeenCalledTimes(4);
  });

  it('leaves no file', async () => {
    await runExport(dependencies, estimateByteCount, [
      await seedTexts(dependencies, 'Lease', 'Rent'),
    ]);

    expect(await dependencies.fileStore.getByteCount(TEMPORARY_DIRECTORY)).toBe(0);
  });
});
