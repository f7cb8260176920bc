import {
  createCategory,
  deleteCategory,
  renameCategory,
} from '@/lib/features/categories/editCategories';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import {
  eraseDeletedContent,
  getErasureRequestCount,
} from '@/lib/features/erasure/eraseDeletedContent';
import { REBUILD_BATCH_ROW_COUNT } from '@/lib/features/search/rebuildSearchIndex';
import { isTextInDatabase, runErasure } from '@/test/support/erasure';
import { FAULT_KINDS, runWithEachFault } from '@/test/support/faultInjection';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { expectCurrentSearchIndex } from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

// The index stores a token without the prefix that it shares with the previous one, so the tests
// look for the suffix.
const UNIQUE_WORD = 'Quixzvorbelwump';
const UNIQUE_SUFFIX = 'vorbelwump';

function seedLongDocument(dependencies, title = 'Manual') {
  const pages = Array.from({ length: 2 * REBUILD_BATCH_ROW_COUNT }, (_, index) => ({
    text: `quiet text ${index}`,
  }));
  return seedDocument(dependencies, { title, pages });
}

async function seedAndDeleteDocument(dependencies) {
  const { document } = await seedDocument(dependencies, {
    title: `${UNIQUE_WORD} title`,
    notes: `${UNIQUE_WORD} notes`,
    pages: [{ text: `${UNIQUE_WORD} text`, codes: [{ format: 'qr', value: UNIQUE_WORD }] }],
  });
  await deleteDocuments(dependencies, [document.id]);
}

describe('leaves no byte', () => {
  let dependencies;
  beforeEach(async () => {
    dependencies = await createTestDependencies();
  });

  it.each([
    ['a deleted document', seedAndDeleteDocument],
    [
      'a deleted page',
      async () => {
        const { pages } = await seedDocument(dependencies, { pages: [{ text: UNIQUE_WORD }, {}] });
        await dependencies.sqlDriver.run('DELETE FROM pages WHERE id = ?', [pages[0].id]);
      },
    ],
    [
      'a cleared note',
      async () => {
        const { document } = await seedDocument(dependencies, { notes: `PIN ${UNIQUE_WORD}` });
        await updateDocuments(dependencies, [document.id], { notes: '' });
      },
    ],
    [
      'a replaced title',
      async () => {
        const { document } = await seedDocument(dependencies, { title: UNIQUE_WORD });
        await updateDocuments(dependencies, [document.id], { title: 'Lease' });
      },
    ],
    [
      'a deleted category',
      async () => {
        const category = await createCategory(dependencies, UNIQUE_WORD);
        await seedDocument(dependencies, { categoryId: category.id });
        await deleteCategory(dependencies, category.id);
      },
    ],
    [
      'the previous name of a category',
      async () => {
        const category = await createCategory(dependencies, UNIQUE_WORD);
        await seedDocument(dependencies, { categoryId: category.id });
        await renameCategory(dependencies, category.id, 'Travel');
      },
    ],
  ])('of %s', async (_, deleteContent) => {
    await deleteContent(dependencies);

    await runErasure(dependencies);

    expect(isTextInDatabase(dependencies, UNIQUE_SUFFIX)).toBe(false);
  });

  it('of 100 card numbers that were deleted one by one from a larger library', async () => {
    const createNumber = (index) => String(4111_0000_0000_0000n + BigInt(index) * 7919n);
    const documents = [];
    for (let index = 0; index < 200; index++) {
      const numbers = Array.from({ length: 60 }, (_, offset) => createNumber(index * 60 + offset));
      const { document } = await seedDocument(dependencies, {
        pages: [{ text: numbers.join(' ') }],
      });
      documents.push({ id: document.id, numbers });
    }
    const deletedDocuments = documents.filter((_, index) => index % 2 === 0);
    for (const { id } of deletedDocuments) await deleteDocuments(dependencies, [id]);

    await runErasure(dependencies);

    const storedNumbers = new Set(
      Buffer.from(dependencies.sqlDriver.exportBytes())
        .toString('latin1')
        .match(/4111\d{12}/g),
    );
    expect(
      deletedDocuments
        .flatMap(({ numbers }) => numbers)
        .filter((number) => storedNumbers.has(number)),
    ).toEqual([]);
  });
});

it('requests no erasure for a note that was only extended', async () => {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { notes: 'Paid' });

  await updateDocuments(dependencies, [document.id], { notes: 'Paid in March' });

  expect(await getErasureRequestCount(dependencies.database)).toBe(0);
});

describe('with a write between two batches of the index', () => {
  let dependencies;
  let firstDocumentId;
  beforeEach(async () => {
    dependencies = await createTestDependencies();
    firstDocumentId = (await seedDocument(dependencies, { title: 'Lease' })).document.id;
    await seedLongDocument(dependencies);
    await seedAndDeleteDocument(dependencies);
  });

  function eraseWhileWriting(write) {
    const shouldContinue = jest
      .fn(async () => true)
      .mockImplementationOnce(async () => {
        await write();
        return true;
      });
    return eraseDeletedContent(dependencies.database, shouldContinue);
  }

  it('finds the text that was added to a copied row', async () => {
    await eraseWhileWriting(() =>
      updateDocuments(dependencies, [firstDocumentId], { notes: 'Zeppelin' }),
    );

    expect(await searchTitles(dependencies, 'zeppelin')).toEqual(['Lease']);
  });

  it('drops a copied row that was deleted', async () => {
    await eraseWhileWriting(() => deleteDocuments(dependencies, [firstDocumentId]));

    await expectCurrentSearchIndex(dependencies);
  });

  it('keeps the request of that deletion', async () => {
    await eraseWhileWriting(() => deleteDocuments(dependencies, [firstDocumentId]));

    expect(await getErasureRequestCount(dependencies.database)).toBeGreaterThan(0);
  });
});

it('leaves an index that later deletions still update', async () => {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { pages: [{ text: 'Zeppelin' }] });
  await seedAndDeleteDocument(dependencies);
  await runErasure(dependencies);

  await deleteDocuments(dependencies, [document.id]);

  await expectCurrentSearchIndex(dependencies);
});

it.each(FAULT_KINDS)('finishes at the next attempt after %s at any write', async (kind) => {
  const faultCount = await runWithEachFault(kind, {
    async arrange(dependencies) {
      await seedDocument(dependencies, { pages: [{ text: 'Zeppelin' }] });
      await seedAndDeleteDocument(dependencies);
    },
    act: runErasure,
    async assert(dependencies) {
      await runErasure(dependencies);

      expect(isTextInDatabase(dependencies, UNIQUE_SUFFIX)).toBe(false);
      expect(await searchTitles(dependencies, 'zeppelin')).toEqual(['Lease']);
    },
  });

  expect(faultCount).toBeGreaterThan(10);
});
