import { analyzeQueuedDocuments } from '@/lib/features/analysis/analyzer';
import { listCodes } from '@/lib/features/codes/codeRows';
import { detectPageCodes } from '@/lib/features/codes/detectPageCodes';
import { getModuleMatrix } from '@/lib/features/codes/storedMatrices';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { decodeMatrix } from '@/test/support/zxingReader';

async function seedCode(fields = {}) {
  const dependencies = await createTestDependencies();
  const codes = [{ format: 'qr', value: 'Locker 12', ...fields }];
  const { document, pages } = await seedDocument(dependencies, { pages: [{ codes }] });
  const readCode = async () => (await listCodes(dependencies.database, document.id))[0];
  return { dependencies, page: pages[0], readCode };
}

it('encodes the matrix of a detected code', async () => {
  const { dependencies, page } = await seedCode();

  const [code] = await detectPageCodes(dependencies, page);

  expect(await decodeMatrix(code.matrix)).toMatchObject({ value: 'Locker 12' });
});

it.each([[{ columnCount: 2, rows: ['10', '01'] }], [null]])(
  'returns the stored matrix %j without encoding',
  async (matrix) => {
    const { readCode } = await seedCode({ matrix });

    expect(await getModuleMatrix(await readCode())).toEqual(matrix);
  },
);

it('encodes a code that has no stored matrix yet', async () => {
  const { readCode } = await seedCode();

  const matrix = await getModuleMatrix(await readCode());

  expect(await decodeMatrix(matrix)).toMatchObject({ value: 'Locker 12' });
});

it('stores a missing matrix in the background', async () => {
  const { dependencies, readCode } = await seedCode();

  await analyzeQueuedDocuments(dependencies, async () => true);

  expect(await decodeMatrix((await readCode()).matrix)).toMatchObject({ value: 'Locker 12' });
});
