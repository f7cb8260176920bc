import { fireEvent, screen } from '@testing-library/react-native';

import { getSettings, updateSettings } from '@/lib/features/settings/settings';
import { getCard, renderLibrary, typeQuery, waitForCards } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { createMoney, seedDocumentWithDetails } from '@/test/support/seedDocumentWithDetails';
import { setUpSyncedItem } from '@/test/support/syncedWatch';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
  await seedDocumentWithDetails(services, { title: 'Lease', pages: [{ text: 'The deposit' }] });
  await seedDocumentWithDetails(services, { title: 'Ticket' });
  await seedDocumentWithDetails(services, {
    title: 'Harbor',
    date: '2026-03-21',
    amount: createMoney(114.6),
  });
});

it('stores the grid layout', async () => {
  await renderLibrary(services);

  await pressControl('Show as grid');

  await screen.findByRole('button', { name: 'Show as list' });
  expect(await getSettings(services)).toMatchObject({ libraryLayout: 'grid' });
});

it('marks a document that is on the watch', async () => {
  const { dependencies, watchSync } = await setUpSyncedItem();
  await watchSync.stop();
  await updateSettings(dependencies, { libraryLayout: 'grid' });

  await renderLibrary(dependencies);

  expect(await screen.findByTestId('on-watch-icon')).toBeOnTheScreen();
});

describe('after a launch with the grid', () => {
  beforeEach(async () => {
    await updateSettings(services, { libraryLayout: 'grid' });
    await renderLibrary(services);
  });

  it('lists every document in order', async () => {
    await waitForCards(['Harbor', 'Ticket', 'Lease']);
  });

  it('shows the category, page count, date and amount', () => {
    expect(getCard('Harbor')).toHaveTextContent('HarborUncategorized· 1 pageMar 21, 2026€114.60');
  });

  it('favorites a document by its star', async () => {
    await pressControl('Favorite Ticket');

    expect(await screen.findByRole('button', { name: 'Unfavorite Ticket' })).toBeOnTheScreen();
  });

  it('selects a document', async () => {
    await pressControl('Select documents');

    fireEvent.press(getCard('Ticket'));

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Ticket/);
  });

  it("shows a result's snippet", async () => {
    typeQuery('deposit');

    await waitForCards(['Lease']);
    expect(getCard('Lease')).toHaveTextContent(/Page 1 The deposit/);
  });
});
