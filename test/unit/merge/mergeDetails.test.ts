import { getDetails } from '@/lib/features/details/detailRows';
import { mergeDocuments } from '@/lib/features/merge/mergeDocuments';
import { seedDetails } from '@/test/support/details';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const INFO = { title: 'Trip', categoryId: null, notes: '', isFavorite: false };

it.each([
  {
    name: 'a manual value before an extracted one',
    sources: [{ date: '2026-01-01' }, { date: '2026-02-02', isDateManual: true }],
    expected: { date: '2026-02-02', isDateManual: true },
  },
  {
    name: 'an extracted value before a cleared one',
    sources: [{ isDateManual: true }, { date: '2026-02-02' }],
    expected: { date: '2026-02-02', isDateManual: false },
  },
  {
    name: 'a cleared value if there is no other',
    sources: [{}, { isAmountManual: true }],
    expected: { amount: null, isAmountManual: true },
  },
  {
    name: 'a reminder',
    sources: [{}, { reminderDayCount: 7 }],
    expected: { reminderDayCount: 7 },
  },
])('a merge takes $name', async ({ sources, expected }) => {
  const dependencies = await createTestDependencies();
  const documentIds = [];
  for (const details of sources) {
    const { document } = await seedDocument(dependencies);
    await seedDetails(dependencies, document.id, details);
    documentIds.push(document.id);
  }

  const mergedId = await mergeDocuments(dependencies, documentIds, INFO);

  expect(await getDetails(dependencies.database, mergedId)).toMatchObject(expected);
});
