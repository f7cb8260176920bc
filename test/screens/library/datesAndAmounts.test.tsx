import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/lib/features/settings/settings';
import {
  deleteThroughMenu,
  getCard,
  renderLibrary,
  typeQuery,
  waitForCards,
} from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { createMoney, seedDocumentWithDetails } from '@/test/support/seedDocumentWithDetails';
import { createTestDependencies } from '@/test/support/testDependencies';

const DAY_MS = 86_400_000;

// The fake clock starts on 10 January 2027.
let services;
beforeEach(async () => {
  services = await createTestDependencies();
  await seedDocumentWithDetails(services, {
    title: 'Harbor',
    date: '2026-03-21',
    amount: createMoney(114.6),
    expiry: { date: '2028-03-21', wording: 'Warranty 24 months' },
  });
  await seedDocumentWithDetails(services, {
    title: 'Cafe',
    date: '2026-03-02',
    amount: createMoney(19),
  });
  await seedDocumentWithDetails(services, { title: 'Manual' });
});

function seedExpiringDocument(date) {
  return seedDocumentWithDetails(services, { title: 'Lease', expiry: { date, wording: null } });
}

function seedDollarReceipt() {
  const amount = createMoney(20, 'USD');
  return seedDocumentWithDetails(services, { title: 'Diner', date: '2026-03-01', amount });
}

function queryExpiringChip() {
  return screen.queryByRole('radio', { name: 'Expiring' });
}

describe('cards', () => {
  it('has the date, the amount and a warranty end in its accessible name', async () => {
    await renderLibrary(services);

    expect(getCard('Harbor')).toHaveAccessibleName(
      'Harbor, 1 page, Mar 21, 2026, €114.60, Uncategorized, Warranty to 2028',
    );
  });

  it.each([
    ['2027-02-03', 'Expires in 24 days'],
    ['2027-01-11', 'Expires tomorrow'],
    ['2027-01-10', 'Expires today'],
    ['2027-01-09', 'Expired'],
  ])('shows an expiry on %s as %j', async (date, expectedText) => {
    await seedExpiringDocument(date);

    await renderLibrary(services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('highlights the date that a search matched', async () => {
    await renderLibrary(services);

    typeQuery('21 march');

    expect(await screen.findByTestId('search-highlight')).toHaveTextContent('Dated Mar 21, 2026');
  });
});

describe('today', () => {
  it('changes at midnight', async () => {
    await renderLibrary(services);

    act(() => services.clock.advance(DAY_MS));

    await waitFor(() => expect(getCard('Manual')).toHaveTextContent(/Yesterday/));
  });

  it('changes on the return to the foreground, without a timer', async () => {
    await seedExpiringDocument('2027-01-11');
    await renderLibrary(services);
    const time = services.clock.getTime();
    jest.spyOn(services.clock, 'getTime').mockReturnValue(time + DAY_MS);

    act(() => services.appLifecycle.emit('active'));

    expect(await screen.findByText('Expires today')).toBeOnTheScreen();
  });
});

describe('the Expiring chip', () => {
  it('is absent while nothing is expiring', async () => {
    await renderLibrary(services);

    expect(queryExpiringChip()).toBeNull();
  });

  it('lists the expiring documents', async () => {
    await seedExpiringDocument('2027-02-03');
    await renderLibrary(services);

    await pressControl('Expiring', 'radio');

    await waitForCards(['Lease']);
  });

  it.each([
    ['is deleted', () => deleteThroughMenu('Lease'), ['Manual', 'Cafe', 'Harbor']],
    [
      'has expired',
      () => act(() => services.clock.advance(DAY_MS)),
      ['Lease', 'Manual', 'Cafe', 'Harbor'],
    ],
  ])('returns to All when its last document %s', async (_name, removeDocument, expectedTitles) => {
    await seedExpiringDocument('2027-01-10');
    await renderLibrary(services);
    await pressControl('Expiring', 'radio');
    await waitForCards(['Lease']);

    await removeDocument();

    await waitForCards(expectedTitles);
    expect(queryExpiringChip()).toBeNull();
  });
});

describe('the Document date sort', () => {
  it("shows each month's count and sums, then the undated documents", async () => {
    await seedDollarReceipt();
    await renderLibrary(services);
    await pressControl('Sort by Newest');

    await pressControl('Document date', 'radio');

    const [marchHeader, undatedHeader] = await screen.findAllByTestId('month-header');
    expect(marchHeader).toHaveTextContent('March 20263 documents · €133.60 + $20.00');
    expect(undatedHeader).toHaveTextContent('No date1 document');
  });

  it('labels the creation date of an undated document', async () => {
    await updateSettings(services, { librarySort: 'documentDate' });

    await renderLibrary(services);

    expect(getCard('Manual')).toHaveTextContent(/Added Jan 10/);
  });

  it('can replace the ranking of search results', async () => {
    await renderLibrary(services);
    typeQuery('march');
    await waitForCards(['Cafe', 'Harbor']);
    await pressControl('Sort by Best match');

    await pressControl('Document date', 'radio');

    await waitForCards(['Harbor', 'Cafe']);
    expect(screen.getByText('2 documents · €133.60')).toBeOnTheScreen();
  });
});

describe('a selection', () => {
  it('shows the total of its documents', async () => {
    await renderLibrary(services);
    await pressControl('Select documents');

    fireEvent.press(getCard('Harbor'));
    fireEvent.press(getCard('Cafe'));

    expect(await screen.findByText('€133.60')).toBeOnTheScreen();
  });

  it('shows a sum for each currency after Select all', async () => {
    await seedDollarReceipt();
    await renderLibrary(services);
    await pressControl('Select documents');

    await pressControl('Select all');

    expect(await screen.findByText('Total €133.60 + $20.00')).toBeOnTheScreen();
  });
});
