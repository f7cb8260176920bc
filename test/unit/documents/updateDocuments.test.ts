import { createCategory } from '@/lib/features/categories/editCategories';
import { getDocument } from '@/lib/features/documents/documentRows';
import { markDocumentOpened, updateDocuments } from '@/lib/features/documents/updateDocuments';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

it('changes the given field and the update time, and nothing else', async () => {
  const { id: categoryId } = await createCategory(dependencies, 'Home');
  const { document } = await seedDocument(dependencies, { categoryId, hasDefaultTitle: true });
  dependencies.clock.advance(1000);

  await updateDocuments(dependencies, [document.id], { isFavorite: true });

  expect(await getDocument(dependencies.database, document.id)).toEqual({
    ...document,
    isFavorite: true,
    updatedAt: document.updatedAt + 1000,
  });
});

it.each([
  ['Rental agreement', false],
  ['Scan 10 Jan', true],
])('sets hasDefaultTitle after saving the title %j to %s', async (title, hasDefaultTitle) => {
  const { document } = await seedDocument(dependencies, {
    title: 'Scan 10 Jan',
    hasDefaultTitle: true,
  });

  await updateDocuments(dependencies, [document.id], { title });

  expect(await getDocument(dependencies.database, document.id)).toMatchObject({ hasDefaultTitle });
});

it('indexes the new title instead of the previous one', async () => {
  const { document } = await seedDocument(dependencies, { title: 'Lease' });

  await updateDocuments(dependencies, [document.id], { title: 'Contract' });

  expect(await searchTitles(dependencies, 'contract')).toEqual(['Contract']);
  expect(await searchTitles(dependencies, 'lease')).toEqual([]);
});

it('finds moved documents by their new category', async () => {
  const { id: categoryId } = await createCategory(dependencies, 'Travel');
  const ticket = await seedDocument(dependencies, { title: 'Ticket' });
  const visa = await seedDocument(dependencies, { title: 'Visa' });
  await seedDocument(dependencies, { title: 'Lease' });

  await updateDocuments(dependencies, [ticket.document.id, visa.document.id], { categoryId });

  expect(await searchTitles(dependencies, 'travel')).toEqual(['Visa', 'Ticket']);
});

it('does not count opening as an edit', async () => {
  const { document } = await seedDocument(dependencies);
  dependencies.clock.advance(1000);

  await markDocumentOpened(dependencies, document.id);

  expect(await getDocument(dependencies.database, document.id)).toEqual({
    ...document,
    lastOpenedAt: document.updatedAt + 1000,
  });
});
