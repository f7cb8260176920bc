import fc from 'fast-check';

import { importFiles } from '@/dev/samples/importFiles';
import { listCodes } from '@/lib/features/codes/codeRows';
import { getDocument } from '@/lib/features/documents/documentRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { scaleBounds } from '@/lib/features/pages/pageBounds';
import { getEditKey, getSourceSize } from '@/lib/features/pages/pageGeometry';
import { listPages } from '@/lib/features/pages/pageRows';
import { getWatchItem, saveSelection } from '@/lib/features/watch/watchItemRows';
import { getBoundingBox, getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { runCleanups } from '@/test/support/cleanups';
import { createImageFile, listIds, storeEdits } from '@/test/support/drafts';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
} from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

const coordinate = fc.integer({ min: -200, max: 1000 });
const sideLength = fc.integer({ min: 300, max: 2000 });
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'move',
    'shift',
    'rotate',
    'setCorners',
    'delete',
    'undoDelete',
    'add',
    'restart',
  ),
  pageIndex: fc.nat(9),
  toIndex: fc.nat(9),
  direction: fc.constantFrom('earlier', 'later'),
  corners: fc
    .record({ x: coordinate, y: coordinate, width: sideLength, height: sideLength })
    .map(getRectangleCorners),
});

/**
 * Applies the edit of `type` to the reference model: the page `ids` and the undo stack `deletions`.
 */
function updateModel({ ids, deletions }, { type, pageId, toIndex, direction }) {
  const index = ids.indexOf(pageId);
  function movePage(newIndex) {
    ids.splice(index, 1);
    ids.splice(Math.max(0, newIndex), 0, pageId);
  }
  if (type === 'move') movePage(toIndex);
  if (type === 'shift') movePage(direction === 'earlier' ? index - 1 : index + 1);
  if (type === 'delete') {
    ids.splice(index, 1);
    deletions.push({ index, pageId });
  }
  if (type === 'undoDelete' && deletions.length > 0) {
    const deletion = deletions.pop();
    ids.splice(deletion.index, 0, deletion.pageId);
  }
}

async function runSteps(dependencies, documentId, steps) {
  let draft = await storeEdits(dependencies, await createEditDraft(dependencies, documentId), []);
  const model = { ids: listIds(draft.pages), deletions: [] };

  for (const step of steps) {
    if (step.type === 'add') {
      ({ draft } = await importFiles(dependencies, [createImageFile(dependencies)], { draft }));
      model.ids.push(draft.pages.at(-1).id);
    } else if (step.type === 'restart') {
      [draft] = await listDrafts(dependencies.database);
      model.deletions = [];
    } else if (step.type !== 'delete' || model.ids.length > 1) {
      const pageId = model.ids[step.pageIndex % model.ids.length];
      const edit = { ...step, pageId, pageIds: [pageId] };
      draft = await storeEdits(dependencies, draft, [edit]);
      updateModel(model, edit);
    }
  }
  return { draft, expectedIds: model.ids };
}

async function seedSyncedDocument(dependencies) {
  const seeded = await seedDocument(dependencies, {
    pages: ['alpha', 'bravo', 'charlie', 'delta'].map((text) => ({
      text,
      codes: [{ format: 'qr', value: `code-${text}` }],
    })),
  });
  const selection = {
    pageIds: listIds(seeded.pages.slice(0, 3)),
    codeIds: listIds(seeded.codes.slice(1)),
  };
  const item = { newItemId: 'item', documentId: seeded.document.id, estimatedByteCount: 0 };
  const options = { includeText: true, includeNotes: false, quality: 'standard' };
  await dependencies.database.runTransaction((transaction) =>
    saveSelection(transaction, item, { ...selection, ...options }),
  );
  return { ...seeded, selection };
}

function expectConsistentPage(page, seededPage) {
  const isUnchanged = seededPage !== undefined && getEditKey(page) === getEditKey(seededPage);
  expect(page).toMatchObject(
    isUnchanged
      ? { ocrStatus: 'done', ocrText: seededPage.ocrText }
      : { ocrStatus: 'pending', ocrText: '' },
  );
  if (!page.corners) return;
  const { x, y, width, height } = getBoundingBox(page.corners);
  const size = getSourceSize(page);
  const margins = [x, y, size.width - x - width, size.height - y - height];
  expect(Math.min(...margins, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
}

/** True if the crop of `page` leaves 95% of the width and the height of a seeded code. */
function isCodeInCrop({ bounds }, page) {
  if (!page.corners) return true;
  const area = scaleBounds(bounds, page.sourceWidth, page.sourceHeight);
  const crop = getBoundingBox(page.corners);
  const getVisibleRatio = (start, length) =>
    (Math.min(area[start] + area[length], crop[start] + crop[length]) -
      Math.max(area[start], crop[start])) /
    area[length];
  return getVisibleRatio('x', 'width') >= 0.95 && getVisibleRatio('y', 'height') >= 0.95;
}

it('keeps order, counts, codes and the watch selection consistent after any sequence of edits', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
    async (steps) => {
      const dependencies = await createTestDependencies();
      const { database } = dependencies;
      const { document, pages, codes, selection } = await seedSyncedDocument(dependencies);
      const { draft, expectedIds } = await runSteps(dependencies, document.id, steps);

      await savePageEdits(dependencies, draft);

      const savedPages = await listPages(database, document.id);
      expect(savedPages).toMatchObject(expectedIds.map((id, orderIndex) => ({ id, orderIndex })));
      expect((await getDocument(database, document.id)).pageCount).toBe(expectedIds.length);
      for (const page of savedPages)
        expectConsistentPage(
          page,
          pages.find(({ id }) => id === page.id),
        );

      const expectedCodes = savedPages.flatMap((page) =>
        codes.filter((code) => code.pageId === page.id && isCodeInCrop(code, page)),
      );
      expect(listIds(await listCodes(database, document.id))).toEqual(listIds(expectedCodes));

      const item = await getWatchItem(database, document.id);
      const intersectIds = (ids, keptIds) => new Set(ids.filter((id) => keptIds.includes(id)));
      expect(new Set(item.pageIds)).toEqual(intersectIds(selection.pageIds, expectedIds));
      expect(new Set(item.codeIds)).toEqual(
        intersectIds(selection.codeIds, listIds(expectedCodes)),
      );

      await expectCurrentSearchIndex(dependencies);
      await expectNoOrphanedOrMissingFile(dependencies);
    },
  );

  await fc.assert(property.afterEach(runCleanups), { seed: 20270110, numRuns: 60 });
});
