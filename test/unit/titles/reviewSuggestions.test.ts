import { analyzeQueuedDocuments } from '@/lib/features/analysis/analyzer';
import { getDocument } from '@/lib/features/documents/documentRows';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { applyReview, undoReview } from '@/lib/features/titles/reviewSuggestions';
import {
  getSuggestionSummary,
  listBannerDocumentIds,
  listSuggestions,
} from '@/lib/features/titles/suggestionRows';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function seedScan(text, fields = {}) {
  const options = { title: 'Scan', hasDefaultTitle: true, pages: [{ text }], ...fields };
  const { document } = await seedDocument(dependencies, options);
  await analyzeQueuedDocuments(dependencies, async () => true);
  return document.id;
}

async function listSuggestedTitles({ database } = dependencies) {
  return (await listSuggestions(database)).map(({ title }) => title);
}

function applyTitle(documentId, title) {
  return applyReview(dependencies, { titles: [{ documentId, title }], dismissedIds: [] });
}

function dismissSuggestions(dismissedIds) {
  return applyReview(dependencies, { titles: [], dismissedIds });
}

function readDocument(documentId) {
  return getDocument(dependencies.database, documentId);
}

describe('the suggestions', () => {
  it('cover only the documents in the Library that have a default title and a heading', async () => {
    await seedScan('Cafe Lumen');
    await seedScan('Ridge Fuel', { hasDefaultTitle: false });
    await seedScan('');
    await trashDocuments(dependencies, [await seedScan('Paper Mill')]);

    expect(await listSuggestedTitles()).toEqual(['Cafe Lumen']);
  });

  it('have a summary with their count and whether analysis is pending', async () => {
    await seedScan('Cafe Lumen');
    await seedScan('Ridge Fuel', { isRecognized: false });

    const summary = await getSuggestionSummary(dependencies.database);

    expect(summary).toEqual({ suggestionCount: 1, hasPendingDocuments: true });
  });

  it('are not pending for an unrecognized document with a custom title', async () => {
    await seedScan('Ridge Fuel', { isRecognized: false, hasDefaultTitle: false });

    const summary = await getSuggestionSummary(dependencies.database);

    expect(summary.hasPendingDocuments).toBe(false);
  });
});

describe('applying a title', () => {
  it('renames the document', async () => {
    const documentId = await seedScan('Cafe Lumen');

    await applyTitle(documentId, '0012');

    expect(await readDocument(documentId)).toMatchObject({ title: '0012', hasDefaultTitle: false });
  });

  it('makes the title searchable', async () => {
    await applyTitle(await seedScan('Cafe Lumen'), 'Breakfast');

    expect(await searchTitles(dependencies, 'breakfast')).toEqual(['Breakfast']);
  });

  it('skips a document that was renamed meanwhile', async () => {
    const documentId = await seedScan('Cafe Lumen');
    await updateDocuments(dependencies, [documentId], { title: 'Lunch' });

    await applyTitle(documentId, 'Cafe Lumen');

    expect((await readDocument(documentId)).title).toBe('Lunch');
  });
});

describe('Undo', () => {
  it('restores the default title and its flag', async () => {
    const documentId = await seedScan('Cafe Lumen');
    const review = await applyTitle(documentId, 'Cafe Lumen');

    await undoReview(dependencies, review);

    expect(await readDocument(documentId)).toMatchObject({ title: 'Scan', hasDefaultTitle: true });
  });

  it('keeps a later rename', async () => {
    const documentId = await seedScan('Cafe Lumen');
    const review = await applyTitle(documentId, 'Cafe Lumen');
    await updateDocuments(dependencies, [documentId], { title: 'Lunch' });

    await undoReview(dependencies, review);

    expect(await readDocument(documentId)).toMatchObject({
      title: 'Lunch',
      hasDefaultTitle: false,
    });
  });

  it('offers a dismissed suggestion again', async () => {
    const review = await dismissSuggestions([await seedScan('Cafe Lumen')]);

    await undoReview(dependencies, review);

    expect(await listSuggestedTitles()).toEqual(['Cafe Lumen']);
  });
});

describe('dismissing', () => {
  it('does not apply to later documents', async () => {
    await dismissSuggestions([await seedScan('Cafe Lumen')]);

    await seedScan('Ridge Fuel');

    expect(await listSuggestedTitles()).toEqual(['Ridge Fuel']);
  });

  it('covers the documents whose recognition is pending', async () => {
    await seedScan('Cafe Lumen');
    await seedScan('Ridge Fuel', { isRecognized: false });

    await dismissSuggestions(await listBannerDocumentIds(dependencies.database));

    const summary = await getSuggestionSummary(dependencies.database);
    expect(summary).toEqual({ suggestionCount: 0, hasPendingDocuments: false });
  });

  it('is kept in a backup', async () => {
    await dismissSuggestions([await seedScan('Cafe Lumen')]);
    await seedScan('Ridge Fuel');
    const targetDependencies = await createTestDependencies();

    await restoreBackupBytes(targetDependencies, await exportBackupBytes(dependencies));
    await analyzeQueuedDocuments(targetDependencies, async () => true);

    expect(await listSuggestedTitles(targetDependencies)).toEqual(['Ridge Fuel']);
  });
});
