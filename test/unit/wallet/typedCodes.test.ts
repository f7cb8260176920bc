import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { listCodes } from '@/lib/features/codes/codeRows';
import { listTypedCodes } from '@/lib/features/codes/typedValue';
import { getDocument } from '@/lib/features/documents/documentRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { listPages } from '@/lib/features/pages/pageRows';
import { searchDocuments } from '@/lib/features/search/searchDocuments';
import {
  addTypedCode,
  createCodeDocument,
  removeTypedCode,
} from '@/lib/features/wallet/typedCodes';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const INFO = { title: 'Gym card', hasDefaultTitle: false };

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function encodeValue(value, format = 'code128') {
  return (await listTypedCodes(dependencies.clock, value)).find((code) => code.format === format);
}

/**
 * Seeds a document of two pages with a typed code of `format` on the second, and returns both ids.
 */
async function seedTypedCode(format = 'code128') {
  const { document, pages } = await seedDocument(dependencies, { pages: [{}, {}] });
  const target = { documentId: document.id, pageId: pages[1].id };
  await addTypedCode(dependencies, await encodeValue('40123456', format), target);
  return target;
}

async function searchIds(query) {
  const search = { query, filter: ALL_DOCUMENTS };
  return (await searchDocuments(dependencies.database, search, { offset: 0, limit: 5 }))
    .documentIds;
}

describe('a code as a new document', () => {
  it('has its title, one page that shows it, and the code', async () => {
    const id = await createCodeDocument(dependencies, await encodeValue('40123456'), INFO);

    const { database } = dependencies;
    expect(await getDocument(database, id)).toMatchObject({ title: 'Gym card', pageCount: 1 });
    expect(await listPages(database, id)).toMatchObject([{ embeddedText: '4012 3456' }]);
    expect(await listCodes(database, id)).toMatchObject([{ origin: 'typed', value: '40123456' }]);
  });

  it('leaves no file if its rows cannot be written', async () => {
    await dependencies.database.runTransaction((transaction) =>
      transaction.execute(
        `CREATE TRIGGER fail BEFORE INSERT ON codes BEGIN SELECT raise(ABORT, 'full'); END`,
      ),
    );

    const savePromise = createCodeDocument(dependencies, await encodeValue('40123456'), INFO);

    await expect(savePromise).rejects.toThrow('full');
    expect(await dependencies.fileStore.list('sources')).toEqual([]);
  });

  it('moves its document to Recently Deleted when it is removed', async () => {
    const id = await createCodeDocument(dependencies, await encodeValue('40123456'), INFO);

    await removeTypedCode(dependencies, (await listCodes(dependencies.database, id))[0]);

    const rows = await dependencies.database.query('SELECT document_id AS id FROM trash_entries');
    expect(rows).toEqual([{ id }]);
  });

  it('deletes its page when it is removed from a document with another code page', async () => {
    const documentId = await createCodeDocument(dependencies, await encodeValue('40123465'), INFO);
    await addTypedCode(dependencies, await encodeValue('40123456'), { documentId });

    await removeTypedCode(dependencies, (await listCodes(dependencies.database, documentId))[0]);

    expect(await listPages(dependencies.database, documentId)).toMatchObject([
      { orderIndex: 0, embeddedText: '4012 3456' },
    ]);
  });
});

describe('a code that is added to a document', () => {
  it('is listed under the given page, with its modules', async () => {
    const { documentId, pageId } = await seedTypedCode();

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([
      { pageId, origin: 'typed', matrix: (await encodeValue('40123456')).matrix },
    ]);
  });

  it.each(['code128', 'codabar'])('is found by its number in %s', async (format) => {
    const { documentId } = await seedTypedCode(format);

    expect(await searchIds('40123456')).toEqual([documentId]);
  });

  it('is not added if the document already has it', async () => {
    const { documentId } = await seedTypedCode();

    const isAdded = await addTypedCode(dependencies, await encodeValue('40123456'), { documentId });

    expect(isAdded).toBe(false);
    expect(await listCodes(dependencies.database, documentId)).toHaveLength(1);
  });

  it('survives a crop of its page', async () => {
    const { documentId, pageId } = await seedTypedCode();
    const corners = getRectangleCorners({ x: 200, y: 200, width: 400, height: 400 });
    const draft = await createEditDraft(dependencies, documentId);

    await savePageEdits(dependencies, applyEdit(draft, { type: 'setCorners', pageId, corners }));

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([
      { value: '40123456', bounds: { width: 0, height: 0 } },
    ]);
  });

  it('is still a typed code after a backup and a restore', async () => {
    const { documentId } = await seedTypedCode();
    const otherPhone = await createTestDependencies();

    await restoreBackupBytes(otherPhone, await exportBackupBytes(dependencies));

    expect(await listCodes(otherPhone.database, documentId)).toMatchObject([
      { origin: 'typed', value: '40123456' },
    ]);
  });

  it('makes a copy that lacks it conflict with the backup', async () => {
    const { documentId } = await seedTypedCode();
    const archive = await exportBackupBytes(dependencies);
    await removeTypedCode(dependencies, (await listCodes(dependencies.database, documentId))[0]);

    const result = await restoreBackupBytes(dependencies, archive, {
      resolveConflicts: async () => 'keepBoth',
    });

    expect(result.documentCounts.keepBoth).toBe(1);
  });

  it('is neither listed nor found after its removal', async () => {
    const { documentId } = await seedTypedCode();

    await removeTypedCode(dependencies, (await listCodes(dependencies.database, documentId))[0]);

    expect(await listCodes(dependencies.database, documentId)).toEqual([]);
    expect(await searchIds('40123456')).toEqual([]);
  });
});
