import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listDrafts } from '@/lib/features/drafts/draftRows';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { seedPdfDraft } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';

const PAPER_CORNERS = getRectangleCorners({ x: 100, y: 100, width: 400, height: 500 });

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

async function renderReview(pageCount = 3) {
  const draft = await seedPdfDraft(services, pageCount);
  renderApp(services, getReviewRoute(draft.id));
  return draft.pages;
}

async function renderEditor(pageCount = 3) {
  const pages = await renderReview(pageCount);
  await pressControl('Edit page 1');
  await fireEventAsync(await screen.findByTestId('editor-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
  return pages;
}

function waitForStoredPages(expectedPages) {
  return waitFor(async () => {
    const [draft] = await listDrafts(services.database);
    expect(draft.pages).toMatchObject(expectedPages);
  });
}

function performDrag(testId, translationX, translationY = 0) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [{}, { translationX, translationY }]),
  );
}

async function deletePage(pageNumber) {
  await pressControl('Delete');
  await screen.findByText(`Delete page ${pageNumber}?`);
  await pressControl('Delete');
}

describe('Page Review', () => {
  it.each(['Rotate', 'Crop'])('leaves no page selected after %s', async (action) => {
    await renderReview();
    await pressControl('Page 2', 'checkbox');

    await pressControl(action);

    expect(screen.queryByText(/selected/, { includeHiddenElements: true })).toBeNull();
  });

  it('rotates the same page on a second Rotate', async () => {
    await renderReview();
    await pressControl('Page 2', 'checkbox');
    await pressControl('Rotate');

    await pressControl('Rotate');

    await waitForStoredPages([{ rotation: 0 }, { rotation: 180 }, { rotation: 0 }]);
  });
});

describe('the page editor', () => {
  it('stores a dragged corner before Done, so that it survives process termination', async () => {
    const [{ sourceWidth }] = await renderEditor(1);

    await performDrag('corner-handle-0', 159);

    await waitForStoredPages([{ corners: [{ x: Math.round(sourceWidth / 2), y: 0 }, {}, {}, {}] }]);
  });

  it('moves the corner that a rotated page shows at the top left, without dragging', async () => {
    const [{ sourceHeight }] = await renderEditor(1);
    await pressControl('Rotate');
    await pressControl('Move corners with buttons');

    await pressControl('Move right');

    const movedCorner = { x: 0, y: Math.round(0.98 * sourceHeight) };
    await waitForStoredPages([{ corners: [{}, {}, {}, movedCorner] }]);
  });

  it('applies low-confidence corners from Find edges', async () => {
    const detection = { corners: PAPER_CORNERS, isConfident: false };
    await renderEditor(1);
    jest.spyOn(services.cornerDetector, 'detectCorners').mockResolvedValue(detection);

    await pressControl('Find edges');

    await waitForStoredPages([{ corners: PAPER_CORNERS }]);
  });

  it('reports that Find edges detected no edges', async () => {
    await renderEditor(1);

    await pressControl('Find edges');

    expect(await screen.findByText(/^No edges found/)).toBeOnTheScreen();
  });

  it('removes the crop on Whole photo', async () => {
    await renderEditor(1);
    await performDrag('corner-handle-0', 40, 40);

    await pressControl('Whole photo');

    await waitForStoredPages([{ corners: null }]);
  });

  it('filters only the page that a swipe shows', async () => {
    await renderEditor();
    await pressControl('Filter');
    await performDrag('page-swipe', -200);

    await pressControl('Gray', 'radio');

    await waitForStoredPages([{ filter: 'original' }, { filter: 'gray' }, { filter: 'original' }]);
  });

  it('applies a filter to all pages', async () => {
    await renderEditor();
    await pressControl('Filter');
    await pressControl('Clean', 'radio');

    await pressControl('Apply to all 3 pages');

    await waitForStoredPages(Array(3).fill({ filter: 'clean' }));
  });

  it('reverts a rotation and a deletion on Discard', async () => {
    const pages = await renderEditor();
    await pressControl('Rotate');
    await deletePage(1);
    await pressControl('Close');

    await pressControl('Discard');

    expect(await screen.findByText('3 pages')).toBeOnTheScreen();
    await waitForStoredPages(pages);
  });

  it('returns to Page Review, with Undo, after the only page is deleted', async () => {
    await renderEditor(1);

    await deletePage(1);

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('goes back one screen on a double tap on Done', async () => {
    await renderEditor();
    await pressControl('Rotate');
    const doneButton = screen.getByRole('button', { name: 'Done' });

    await act(async () => {
      fireEvent.press(doneButton);
      fireEvent.press(doneButton);
    });

    expect(await screen.findByText('Review pages')).toBeOnTheScreen();
    expect(screen.queryByText('Discard these pages?')).toBeNull();
  });

  it('warns that an edit is not stored when storage is full', async () => {
    await renderEditor();
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Rotate');

    expect(await screen.findByText('Changes not kept yet')).toBeOnTheScreen();
  });
});
