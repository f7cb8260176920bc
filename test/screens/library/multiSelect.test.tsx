import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDocumentCount } from '@/lib/database/libraryFilter';
import { createCategory } from '@/lib/features/categories/editCategories';
import { getCard, renderLibrary, typeQuery, waitForCards } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
  await createCategory(services, 'Travel');
  await seedDocument(services, { title: 'Lease' });
  await seedDocument(services, { title: 'Ticket', isFavorite: true });
  await seedDocument(services, { title: 'Visa' });
});

async function renderSelection(titles) {
  await renderLibrary(services);
  await pressControl('Select documents');
  for (const title of titles) fireEvent.press(getCard(title));
}

it('selects the document whose context menu started multi-select', async () => {
  await renderLibrary(services);
  fireEvent(getCard('Visa'), 'longPress');

  await pressControl('Select');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Visa/);
});

it('favorites a selection that is only partly favorite', async () => {
  await renderSelection(['Ticket', 'Visa']);

  await pressControl('Favorite');

  await screen.findByText('2 documents added to Favorites');
  expect(await getDocumentCount(services.database, { kind: 'favorites' })).toBe(2);
});

describe('sending to the watch', () => {
  it('shows a toast when every document is queued', async () => {
    await renderSelection(['Ticket', 'Visa']);

    await pressControl('Watch');

    await screen.findByText('Sending 2 documents to your watch');
    await waitFor(() => expect(services.watchLink.transferFile).toHaveBeenCalledTimes(2));
  });

  it('opens Sync to Watch for a document that needs a page selection', async () => {
    await seedDocument(services, { title: 'Manual', pages: Array(6).fill({}) });
    await renderSelection(['Manual', 'Visa']);
    await pressControl('Watch');
    await screen.findByText('1 of 2 added to Watch Items');

    await pressControl('Manual');

    expect(await screen.findByText('Pages · 0 of 6')).toBeOnTheScreen();
  });

  it('reports that no watch is paired', async () => {
    services.watchLink.setState({ isPaired: false });
    await renderSelection(['Visa']);

    await pressControl('Watch');

    expect(await screen.findByText('No paired watch')).toBeOnTheScreen();
  });
});

it('unfavorites a selection of favorites', async () => {
  await renderSelection(['Ticket']);

  await pressControl('Unfavorite');

  await screen.findByText('1 document removed from Favorites');
  expect(await getDocumentCount(services.database, { kind: 'favorites' })).toBe(0);
});

it('moves the selection to a category', async () => {
  await renderSelection(['Ticket', 'Visa']);
  await pressControl('Move');

  await pressControl('Travel', 'radio');

  await screen.findByText('2 documents moved');
  expect(await getDocumentCount(services.database, { kind: 'uncategorized' })).toBe(1);
});

it('deletes the selection after a confirmation', async () => {
  await renderSelection(['Ticket', 'Visa']);
  await pressControl('Delete');
  await screen.findByText('Delete 2 documents?');

  await pressControl('Delete');

  await waitForCards(['Lease']);
});

it('selects all documents, beyond the loaded page', async () => {
  for (let index = 0; index < 40; index++) await seedDocument(services, { title: 'Receipt' });
  await renderSelection([]);

  await pressControl('Select all');

  expect(await screen.findByText('43 selected')).toBeOnTheScreen();
});

it('empties the selection when the filter changes', async () => {
  await renderSelection(['Visa']);

  await pressControl('Favorites', 'radio');

  await waitForCards(['Ticket']);
  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

describe('during a search', () => {
  beforeEach(async () => {
    await renderSelection(['Visa']);
    typeQuery('lease');
    await waitForCards(['Lease']);
  });

  it('keeps the selection', () => {
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('shows the count of selected documents that are not listed', async () => {
    expect(await screen.findByText('1 not in these results')).toBeOnTheScreen();
  });

  it('adds the results to the selection on Select all', async () => {
    await pressControl('Select all');

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });
});
