import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createCategory } from '@/lib/features/categories/editCategories';
import { getSettings } from '@/lib/features/settings/settings';
import {
  deleteThroughMenu,
  getCard,
  renderLibrary,
  typeQuery,
  waitForCards,
} from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
  const { id: categoryId } = await createCategory(services, 'Travel');
  await seedDocument(services, { title: 'Lease', pages: [{}, { text: 'The deposit is due' }] });
  await seedDocument(services, { title: 'Ticket', categoryId });
});

function submitQuery(query) {
  typeQuery(query);
  fireEvent(screen.getByTestId('search-input'), 'submitEditing');
  typeQuery('');
}

describe('cards', () => {
  it('has the title, page count, date and category in its accessible name', async () => {
    await renderLibrary(services);

    expect(getCard('Lease')).toHaveAccessibleName('Lease, 2 pages, Today, Uncategorized');
  });

  it('favorites a document by its star', async () => {
    await renderLibrary(services);

    await pressControl('Favorite Lease');

    expect(await screen.findByRole('button', { name: 'Unfavorite Lease' })).toBeOnTheScreen();
  });

  it('reports a favorite that cannot be saved', async () => {
    await renderLibrary(services);
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Favorite Lease');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });

  it('opens the long-press menu by a screen reader action', async () => {
    await renderLibrary(services);

    fireEvent(getCard('Lease'), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(await screen.findByRole('button', { name: 'Sync to Watch' })).toBeOnTheScreen();
  });

  it('deletes a document from its menu after a confirmation', async () => {
    await renderLibrary(services);

    await deleteThroughMenu('Lease');

    await waitForCards(['Ticket']);
  });
});

describe('filters and sorts', () => {
  it('lists the documents without a category', async () => {
    await renderLibrary(services);

    await pressControl('Uncategorized', 'radio');

    await waitForCards(['Lease']);
  });

  it('has no Uncategorized filter if no category exists', async () => {
    services = await createTestDependencies();
    await seedDocument(services, { title: 'Lease' });

    await renderLibrary(services);

    expect(screen.queryByRole('radio', { name: 'Uncategorized' })).toBeNull();
  });

  it("lists a category's documents", async () => {
    await renderLibrary(services);

    await pressControl('Travel', 'radio');

    await waitForCards(['Ticket']);
  });

  it('lists all documents after the button of an empty filter', async () => {
    await renderLibrary(services);
    await pressControl('Favorites', 'radio');
    await screen.findByText('No favorites yet');

    await pressControl('Show all documents');

    await waitForCards(['Ticket', 'Lease']);
  });

  it('stores the selected sort', async () => {
    await renderLibrary(services);
    await pressControl('Sort by Newest');

    await pressControl('Title A–Z', 'radio');

    await screen.findByRole('button', { name: 'Sort by Title A–Z' });
    expect(await getSettings(services)).toMatchObject({ librarySort: 'title' });
  });

  it('lists the documents after Retry follows a failed read', async () => {
    await renderLibrary(services);
    const querySpy = jest.spyOn(services.sqlDriver, 'query').mockRejectedValue(new Error('I/O'));
    await pressControl('Travel', 'radio');
    await screen.findByText('This couldn’t be loaded');
    querySpy.mockRestore();

    await pressControl('Retry');

    await waitForCards(['Ticket']);
  });
});

describe('search', () => {
  it('shows the matching page with the match highlighted', async () => {
    await renderLibrary(services);

    typeQuery('DEPOS');

    expect(await screen.findByTestId('search-highlight')).toHaveTextContent('depos');
    expect(getCard('Lease')).toHaveTextContent(/Page 2 The deposit is due/);
  });

  it('offers to search all documents when the filter has no result', async () => {
    await renderLibrary(services);
    await pressControl('Travel', 'radio');
    typeQuery('deposit');

    await pressControl('Search all documents');

    await waitForCards(['Lease']);
  });

  it('repeats a recent search', async () => {
    await renderLibrary(services);
    submitQuery('deposit');

    await pressControl('deposit');

    await waitForCards(['Lease']);
  });

  it("removes the recent searches for a deleted document's words", async () => {
    await renderLibrary(services);
    submitQuery('deposit');
    submitQuery('ticket');
    await waitForCards(['Ticket', 'Lease']);

    await deleteThroughMenu('Lease');

    await waitForCards(['Ticket']);
    expect(screen.getByRole('button', { name: 'ticket' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'deposit' })).toBeNull();
  });

  it("removes the recent search for a deleted category's name", async () => {
    await renderLibrary(services);
    submitQuery('trav');
    await screen.findByRole('button', { name: 'trav' });
    act(() => router.push('/categories'));

    await pressControl('Delete Travel');
    await pressControl('Delete');

    await waitFor(() =>
      expect(screen.queryAllByText('trav', { includeHiddenElements: true }).length).toBe(0),
    );
  });
});
