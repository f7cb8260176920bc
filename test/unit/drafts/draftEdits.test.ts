import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { NO_EDITS } from '@/lib/features/pages/page';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { listIds } from '@/test/support/drafts';

const IMAGE_SIZE = { width: 1000, height: 2000 };
const CROP = { x: 100, y: 200, width: 300, height: 400 };

/**
 * Applies `edits` to a draft that has one page for each of `letters`, with the letter as its id.
 */
function editPages(letters, ...edits) {
  const pages = [...letters].map((id) => ({
    id,
    sourceWidth: 1000,
    sourceHeight: 2000,
    ...NO_EDITS,
  }));
  return edits.reduce(applyEdit, { pages, deletions: [] }).pages;
}

it.each([
  ['earlier', 'bd', 'badce'],
  ['earlier', 'abd', 'abdce'],
  ['later', 'ab', 'cabde'],
  ['later', 'e', 'abcde'],
])('shifts %s the pages %s', (direction, letters, expectedOrder) => {
  const pages = editPages('abcde', { type: 'shift', direction, pageIds: [...letters] });

  expect(listIds(pages).join('')).toBe(expectedOrder);
});

it('restores deleted pages at their indexes, latest deletion first', () => {
  const pages = editPages(
    'abcde',
    { type: 'delete', pageIds: ['a'] },
    { type: 'delete', pageIds: ['b', 'd'] },
    { type: 'undoDelete' },
  );

  expect(listIds(pages).join('')).toBe('bcde');
});

it('keeps the corners through a rotation, and records it as manual', () => {
  const [page] = editPages(
    'a',
    { type: 'setCorners', pageId: 'a', corners: getRectangleCorners(CROP) },
    { type: 'rotate', pageIds: ['a'] },
  );

  expect(page).toMatchObject({ corners: getRectangleCorners(CROP), isRotationManual: true });
});

it('stores a crop of the entire page as null', () => {
  const [page] = editPages('a', {
    type: 'setCorners',
    pageId: 'a',
    corners: getRectangleCorners({ x: 0.2, y: 0, ...IMAGE_SIZE }),
  });

  expect(page.corners).toBeNull();
});

it('reverts edits and later deletes, and keeps an earlier delete', () => {
  const oldPages = editPages('abcd', { type: 'delete', pageIds: ['a'] });

  const pages = editPages(
    'abcd',
    { type: 'delete', pageIds: ['a'] },
    { type: 'setFilter', pageIds: ['b', 'c'], filter: 'gray' },
    { type: 'delete', pageIds: ['c'] },
    { type: 'delete', pageIds: ['b'] },
    { type: 'revert', pages: oldPages, deletionCount: 1 },
  );

  expect(pages).toEqual(oldPages);
});

it('keeps a page that was imported after the pages that it reverts', () => {
  const pages = editPages('ab', { type: 'revert', pages: editPages('a'), deletionCount: 0 });

  expect(listIds(pages)).toEqual(['a', 'b']);
});
