import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { readLastPayload, setUpWatchSync } from '@/test/support/watchSync';

const QR_CODE = { format: 'qr', value: 'ADMIT ONE' };

async function openSyncScreen(documentOptions = {}, prepareServices = (_services) => {}) {
  const services = await createTestDependencies();
  const seeded = await seedDocument(services, documentOptions);
  prepareServices(services);
  renderApp(services, `/documents/${seeded.document.id}/sync`);
  await screen.findByText('How it will look');
  return {
    ...services,
    ...seeded,
    getItem: () => getWatchItem(services.database, seeded.document.id),
  };
}

it('sends the checked content', async () => {
  const { getItem, pages } = await openSyncScreen({ notes: 'Gate B12', pages: [{}, {}] });

  await pressControl('Page 1', 'checkbox');
  await pressControl('Extracted text', 'checkbox');
  await pressControl('Notes', 'checkbox');
  await pressControl('Compact', 'radio');
  await pressControl('Send');

  await screen.findByText('Sending to your watch');
  expect(await getItem()).toMatchObject({
    pageIds: [pages[1].id],
    includeText: false,
    includeNotes: true,
    quality: 'compact',
  });
});

it('pins the item', async () => {
  const { getItem } = await openSyncScreen();

  await pressControl('Pin to the top', 'switch');
  await pressControl('Send');

  await screen.findByText('Sending to your watch');
  expect((await getItem()).isPinned).toBe(true);
});

it('lists codes first, then pages, with the quality last', async () => {
  await openSyncScreen({ pages: [{ codes: [QR_CODE] }] });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Sync to Watch', 'Codes · 1 of 1', 'Pages · 1 of 1', 'Image quality']);
});

it('lists a pass by its passenger, ahead of the codes that it hides', async () => {
  const codes = [QR_CODE, QR_CODE, QR_CODE, { format: 'aztec', value: BOARDING_PASS }];
  await openSyncScreen({ pages: [{ codes }] });

  expect(await screen.findByRole('checkbox', { name: 'Alex Rivera · 14A' })).toBeChecked();
});

it('shows the other codes on request', async () => {
  await openSyncScreen({ pages: [{ codes: Array(4).fill(QR_CODE) }] });

  await pressControl('2 more');

  await waitFor(() => expect(screen.getAllByText('QR · Page 1')).toHaveLength(4));
});

describe('Send during the code scan', () => {
  async function sendDuringCodeScan() {
    let finishDetection;
    const detectionAllowed = new Promise((resolve) => (finishDetection = resolve));
    const { watchLink } = await openSyncScreen(
      { isRecognized: false, pages: [{ codes: [QR_CODE] }] },
      ({ codeDetector }) => {
        const { detectCodes } = codeDetector;
        codeDetector.detectCodes = (uri) => detectionAllowed.then(() => detectCodes(uri));
      },
    );
    await screen.findByText('Finding codes…');
    await pressControl('Send');
    await screen.findByText('It goes to your watch once its codes are found');
    return { watchLink, finishDetection };
  }

  it('closes the screen', async () => {
    await sendDuringCodeScan();

    await waitFor(() => expect(screen.queryByText('How it will look')).toBeNull());
  });

  it('sends the codes when the scan finishes', async () => {
    const { watchLink, finishDetection } = await sendDuringCodeScan();

    await act(async () => finishDetection());

    await waitFor(() => expect(readLastPayload(watchLink).codes).toHaveLength(1));
  });
});

it('sends a long document without waiting for its codes', async () => {
  const { getItem } = await openSyncScreen(
    { pages: Array(6).fill({}), isRecognized: false },
    ({ codeDetector }) => {
      codeDetector.detectCodes = () => new Promise(() => {});
    },
  );
  await pressControl('Page 2', 'checkbox');

  await pressControl('Send without waiting');

  await screen.findByText('Sending to your watch');
  expect((await getItem()).pageIds).toHaveLength(1);
});

it('disables Send while nothing is selected', async () => {
  await openSyncScreen({ pages: Array(6).fill({}) });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('omits Select none for a document of one page', async () => {
  await openSyncScreen({ pages: [{}] });

  expect(screen.queryByRole('button', { name: 'Select none' })).toBeNull();
});

describe('60 pages', () => {
  beforeEach(async () => {
    await openSyncScreen({ pages: Array(60).fill({}) });
    await pressControl('Select all');
  });

  it('exceed the budget in Standard quality', () => {
    expect(screen.getByText('Remove pages or choose Compact')).toBeOnTheScreen();
  });

  it('can be sent in Compact quality', async () => {
    await pressControl('Compact', 'radio');

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});

it('raises the estimate to the measured size of a large page', async () => {
  // A fake image grows with its text.
  await openSyncScreen({ pages: [{ text: 'a'.repeat(150_000), ocrText: '' }] });

  expect(await screen.findByText('201 KB of 4 MB')).toBeOnTheScreen();
});

it('reports that long text is truncated', async () => {
  await openSyncScreen({ pages: [{ text: 'a'.repeat(25_000) }] });

  expect(await screen.findByText(/Cut to 20,000 of 25,000 characters/)).toBeOnTheScreen();
});

it('reports that the text is that of the selected pages', async () => {
  await openSyncScreen({ pages: [{ text: 'One' }, { text: 'Three' }] });

  await pressControl('Page 1', 'checkbox');

  expect(screen.getByText('Ticked pages only · 12 characters')).toBeOnTheScreen();
});

it('reports that the text is the whole document’s when no page is selected', async () => {
  await openSyncScreen({ pages: [{ text: 'One' }, { text: 'Three' }] });

  await pressControl('Select none');

  expect(screen.getByText('Whole document · 24 characters')).toBeOnTheScreen();
});

it('advises removing another item when the other items fill the watch', async () => {
  const { sendDocument, dependencies, database, watchSync } = await setUpWatchSync();
  await sendDocument();
  await watchSync.stop();
  await database.query('UPDATE watch_items SET payload_bytes = 24999900');
  const { document } = await seedDocument(dependencies);

  renderApp(dependencies, `/documents/${document.id}/sync`);

  expect(await screen.findByText(/Remove another item from your watch/)).toBeOnTheScreen();
});

it('warns of a code that is too dense for the watch', async () => {
  await openSyncScreen({ pages: [{ codes: [{ format: 'qr', value: 'x'.repeat(2200) }] }] });

  expect(await screen.findByText('Too dense for the watch')).toBeOnTheScreen();
});

it('preselects the page of a code that cannot be redrawn', async () => {
  const code = { format: 'aztec', value: '\uFFFD\uFFFD', payloadBase64: null };
  await openSyncScreen({ pages: [...Array(5).fill({}), { codes: [code] }] });

  expect(await screen.findByRole('checkbox', { name: 'Send page 6 instead' })).toBeChecked();
  expect(screen.getByText('Pages · 1 of 6')).toBeOnTheScreen();
});

it('adds a page range to the selection', async () => {
  await openSyncScreen({ pages: Array(20).fill({}) });
  await pressControl('Page 1', 'checkbox');
  await pressControl('Page range');

  fireEvent.changeText(await screen.findByLabelText('From page'), '18');
  await pressControl('Add to selection');

  expect(await screen.findByText('Pages · 4 of 20')).toBeOnTheScreen();
});

it('saves the selection when no watch is paired', async () => {
  const { getItem } = await openSyncScreen({}, ({ watchLink }) =>
    watchLink.setState({ isPaired: false }),
  );
  await screen.findByText('No paired watch');

  await pressControl('Send');

  await screen.findByText('Selection saved for later');
  expect((await getItem()).status).toBe('pending');
});

it('reports that the watch app is not installed', async () => {
  await openSyncScreen({}, ({ watchLink }) => watchLink.setState({ isAppInstalled: false }));

  expect(await screen.findByText('Watch app not installed')).toBeOnTheScreen();
});

it('stays open with Send enabled when storage is full', async () => {
  const { sqlDriver } = await openSyncScreen();
  jest.spyOn(sqlDriver, 'run').mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Send');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
});

it('removes a synced document from the watch', async () => {
  const { sendDocument, getItem, dependencies, documentId, watchSync } = await setUpWatchSync();
  await sendDocument();
  await watchSync.stop();
  renderApp(dependencies, `/documents/${documentId}/sync`);

  await pressControl('Remove from Watch');

  await screen.findByText('Removing from your watch');
  expect(await getItem()).toBeNull();
});

it('explains a link to a deleted document', async () => {
  renderApp(await createTestDependencies(), '/documents/deleted/sync');

  expect(await screen.findByText('Document not found')).toBeOnTheScreen();
});
