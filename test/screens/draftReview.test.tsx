import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { FREE_SPACE_POLL_INTERVAL_MS } from '@/hooks/usePageFile';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { getVariantPath } from '@/lib/features/pages/pageFiles';
import { getDocumentInfoRoute, getReviewRoute } from '@/lib/navigation/draftRoutes';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { createImageFile, seedPdfDraft, storeEdits } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';

const STORAGE_FULL_ERROR = new Error('database or disk is full');

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

async function renderDraft(getRoute, pageCount = 3) {
  const draft = await seedPdfDraft(services, pageCount, 'Lease 2027.pdf');
  renderApp(services, getRoute(draft.id));
  return draft;
}

async function readStoredPages() {
  const [draft] = await listDrafts(services.database);
  return draft.pages;
}

const listDocuments = () => services.database.query('SELECT title FROM documents');

describe('Page Review', () => {
  it('mounts every page of a draft that is longer than one batch', async () => {
    await renderDraft(getReviewRoute, 25);

    await waitFor(() => expect(screen.getAllByTestId('page-tile')).toHaveLength(25));
  });

  it('moves the selected page without dragging', async () => {
    await renderDraft(getReviewRoute);
    await pressControl('Page 3', 'checkbox');

    await pressControl('Move earlier');

    expect((await readStoredPages()).map((page) => page.origin.pageIndex)).toEqual([0, 2, 1]);
  });

  it('moves a page by its accessibility action', async () => {
    await renderDraft(getReviewRoute);
    const tile = await screen.findByRole('checkbox', { name: 'Page 1' });

    await act(async () =>
      fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'moveLater' } }),
    );

    expect((await readStoredPages()).map((page) => page.origin.pageIndex)).toEqual([1, 0, 2]);
  });

  it('disables Save when no page is left', async () => {
    await renderDraft(getReviewRoute);
    await pressControl('Select all');

    await pressControl('Delete');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('adds scanned pages to the draft', async () => {
    services.documentScanner.scanPages.mockResolvedValue([createImageFile(services)]);
    await renderDraft(getReviewRoute);
    await pressControl('Add pages');

    await pressControl('Scan');

    expect(await screen.findByText('4 pages')).toBeOnTheScreen();
  });

  it('asks before going back discards the draft', async () => {
    await renderDraft(getReviewRoute);
    await screen.findByText('3 pages');

    await act(async () => router.back());

    expect(await screen.findByText('Discard these pages?')).toBeOnTheScreen();
    expect(await readStoredPages()).toHaveLength(3);
  });

  it('deletes the draft on Discard', async () => {
    await renderDraft(getReviewRoute);
    await pressControl('Close');

    await pressControl('Discard');

    expect(await screen.findByText('Scan or import your first document')).toBeOnTheScreen();
    expect(await listDrafts(services.database)).toEqual([]);
  });

  it('offers the draft in the Library after Finish later', async () => {
    await renderDraft(getReviewRoute);
    await pressControl('Close');
    await pressControl('Finish later');

    await pressControl('Continue');

    expect(await screen.findAllByTestId('page-tile')).toHaveLength(3);
  });

  it('explains a link to a draft that no longer exists', async () => {
    renderApp(services, getReviewRoute('unknown'));

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('the Library', () => {
  it('opens the oldest of five drafts', async () => {
    for (const pageCount of [1, 2, 3, 4, 5]) await seedPdfDraft(services, pageCount);
    renderApp(services);
    await pressControl('Show all drafts');

    const buttons = await screen.findAllByRole('button', { name: 'Continue' });
    await fireEventAsync.press(buttons.at(-1));

    expect(await screen.findAllByTestId('page-tile')).toHaveLength(1);
  });

  it('offers a source file that has no row', async () => {
    await services.fileStore.writeBytes('sources/scan.jpg', encodeFakeImage());
    renderApp(services);
    await screen.findByText('1 page on this phone isn’t in your library.');

    await pressControl('Continue');

    expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
  });
});

describe('a page’s picture', () => {
  it('is rendered once storage is freed', async () => {
    const draft = await seedPdfDraft(services, 1);
    const { pages } = await storeEdits(services, draft, [
      { type: 'rotate', pageIds: [draft.pages[0].id] },
    ]);
    jest.spyOn(services.imageProcessor, 'transformImage').mockRejectedValueOnce(STORAGE_FULL_ERROR);
    renderApp(services, getReviewRoute(draft.id));
    const tile = within(await screen.findByTestId('page-tile'));
    const emitImageError = () => act(async () => tile.UNSAFE_getByType(Image).props.onError());
    await emitImageError();

    await act(async () => services.clock.advance(FREE_SPACE_POLL_INTERVAL_MS));
    await emitImageError();

    expect(await services.fileStore.exists(getVariantPath(pages[0], 'thumbnail'))).toBe(true);
  });
});

describe('Document Info', () => {
  it("saves the file's name as the title after a tap on its chip", async () => {
    await renderDraft(getDocumentInfoRoute);
    await pressControl(/Lease 2027/);

    await pressControl('Save');

    await screen.findByRole('button', { name: 'Edit Pages' });
    expect(await listDocuments()).toEqual([{ title: 'Lease 2027' }]);
  });

  it('creates one document when Save is tapped twice', async () => {
    await renderDraft(getDocumentInfoRoute);
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByRole('button', { name: 'Edit Pages' });
    expect(await listDocuments()).toHaveLength(1);
  });

  it('rejects a title of spaces', async () => {
    await renderDraft(getDocumentInfoRoute);
    const titleInput = await screen.findByTestId('title-input');
    await act(async () => fireEvent.changeText(titleInput, '   '));

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/title/i);
    expect(await listDocuments()).toEqual([]);
  });

  it('does not report that nothing was lost while the typed title is not stored', async () => {
    await renderDraft(getDocumentInfoRoute);
    const titleInput = await screen.findByTestId('title-input');
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValue(STORAGE_FULL_ERROR);
    await fireEventAsync.changeText(titleInput, 'Lease');

    await pressControl('Save');

    expect(await screen.findByText(/then try again. Your latest changes/)).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing was lost/)).toBeNull();
  });

  it('keeps the draft when storage is full', async () => {
    await renderDraft(getDocumentInfoRoute);
    await screen.findByTestId('title-input');
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValue(STORAGE_FULL_ERROR);

    await pressControl('Save');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(await readStoredPages()).toHaveLength(3);
  });
});
