import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { analyzeQueuedDocuments } from '@/lib/features/analysis/analyzer';
import { createBoardingPage, createTicketPage, createWalletPage } from '@/test/support/passPages';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const DAY_MS = 86_400_000;
const FAMILY_PAGES = [
  createBoardingPage(),
  createBoardingPage({ name: 'RIVERA/SAM', legs: [{ seat: '014B' }] }),
  { codes: [{ format: 'qr', value: 'https://example.com/app' }] },
];

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

function findSelectedTab(name) {
  return screen.findByRole('tab', { name, selected: true });
}

describe('Detail of a pass', () => {
  async function renderDetail(pages, options = {}) {
    const seeded = await seedDocument(services, { pages, ...options });
    renderApp(services, `/documents/${seeded.document.id}`);
  }

  it('opens on a card whose type, page and value are below its fields', async () => {
    await renderDetail([createBoardingPage()]);

    expect(await screen.findByTestId('code-card')).toHaveTextContent(
      /^NW 482.*LIS.*AMS.*Alex Rivera.*09:25.*B12.*14A.*Aztec · Page 1M1RIVERA/,
    );
  });

  it('opens on the text that a search matched', async () => {
    const { document, pages } = await seedDocument(services, { pages: [createBoardingPage()] });

    renderApp(services, `/documents/${document.id}?query=gate&pageId=${pages[0].id}`);

    expect(await findSelectedTab('Text')).toBeOnTheScreen();
  });

  it('stays on Text when recognition finds the pass', async () => {
    const { codes } = createBoardingPage();
    let finishDetection;
    const detection = new Promise((resolve) => (finishDetection = resolve));
    const { detectCodes } = services.codeDetector;
    services.codeDetector.detectCodes = (...args) => detection.then(() => detectCodes(...args));
    await renderDetail([{ codes }], { isRecognized: false });
    await findSelectedTab('Text');

    finishDetection();

    await screen.findByRole('tab', { name: 'Codes · 1' });
    expect(await findSelectedTab('Text')).toBeOnTheScreen();
  });

  it('shows the first and the last day of a ticket', async () => {
    await renderDetail([createWalletPage({ date: '2027-01-09', endDate: '2027-01-11' })]);

    expect(await screen.findByText(/^Sat, Jan 9.* – Mon, Jan 11/)).toBeOnTheScreen();
  });

  it('opens a page of the strip in the viewer', async () => {
    await renderDetail(FAMILY_PAGES);

    await pressControl('View page 2');

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
  });

  it('replaces the strip with the carousel', async () => {
    await renderDetail(FAMILY_PAGES);

    await pressControl('Show pages');

    expect(await screen.findByRole('button', { name: 'View full screen' })).toBeOnTheScreen();
  });

  it.each([
    [{}, /^Gate and times are as issued/],
    [{ isVoided: true }, /no longer valid/],
    [{ date: null, expiryDate: '2026-12-31' }, /expired on Dec 31, 2026/],
  ])('shows the validity notice of a Wallet pass with %j', async (passFields, note) => {
    await renderDetail([createWalletPage(passFields)]);

    expect(await screen.findByText(note)).toBeOnTheScreen();
  });
});

describe('the full-screen pass', () => {
  beforeEach(async () => {
    const { document, codes } = await seedDocument(services, { pages: FAMILY_PAGES });
    renderApp(services, `/documents/${document.id}/codes/${codes[0].id}`);
    await screen.findByText('Passenger 1 of 2');
  });

  it('moves to the next passenger with a swipe', async () => {
    const { width, height } = Dimensions.get('window');

    fireEvent.scroll(screen.getByTestId('code-pager'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    });

    expect(await screen.findByText('Passenger 2 of 2')).toBeOnTheScreen();
  });

  it('moves to the next passenger with a button', async () => {
    await pressControl('Next pass');

    expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
  });

  it('keeps the screen awake', () => {
    expect(services.keepAwake.activate).toHaveBeenCalled();
    expect(services.keepAwake.deactivate).not.toHaveBeenCalled();
  });

  it('lets the screen time out once it closes', async () => {
    await pressControl('Close');

    await waitFor(() => expect(services.keepAwake.deactivate).toHaveBeenCalled());
  });
});

describe('Up next', () => {
  async function renderLibrary(...pageLists) {
    for (const pages of pageLists) await seedDocument(services, { title: 'Trip', pages });
    await analyzeQueuedDocuments(services, async () => true);
    renderApp(services);
    await screen.findAllByTestId('document-card');
  }

  const waitUntilUpNextIsAbsent = () =>
    waitFor(() => expect(screen.queryByText('Up next')).toBeNull());

  it('is in the first frame of the list, with one card for a family', async () => {
    await renderLibrary(FAMILY_PAGES);

    expect(screen.getByTestId('up-next-card')).toHaveTextContent(
      /^Tomorrow · NW 482.*LIS.*AMS.*09:25.*B12.*14A \+1/,
    );
  });

  it('is absent without a pass in the coming week', async () => {
    await renderLibrary([createTicketPage('20 Mar 2027')]);

    expect(screen.queryByText('Up next')).toBeNull();
  });

  it('omits a long field, which would truncate the time', async () => {
    const otherFields = [{ label: 'Arrives', value: 'Jan 15, 2027, 1:34 PM' }];

    await renderLibrary([createWalletPage({ gate: null, otherFields })]);

    expect(screen.getByTestId('up-next-card')).toHaveTextContent(/09:25Seat14C[^A]*$/);
  });

  it('shows the passes of a flight full screen with one tap', async () => {
    await renderLibrary([createBoardingPage()], [createWalletPage()]);

    await pressControl(/^Show pass: LIS to AMS/);

    expect(await screen.findByText('Passenger 1 of 2')).toBeOnTheScreen();
  });

  it('drops a pass when its day ends', async () => {
    await renderLibrary([createBoardingPage()]);

    act(() => services.clock.advance(2 * DAY_MS));

    await waitUntilUpNextIsAbsent();
  });

  it('keeps an open pass on screen when its day ends', async () => {
    await renderLibrary([createBoardingPage()]);
    await pressControl(/^Show pass/);
    await screen.findByText('Alex Rivera');

    await act(async () => services.clock.advance(2 * DAY_MS));

    expect(screen.getByText('Alex Rivera')).toBeOnTheScreen();
  });

  it('is absent in a search', async () => {
    await renderLibrary([createBoardingPage()]);

    fireEvent.changeText(screen.getByTestId('search-input'), 'trip');

    await waitUntilUpNextIsAbsent();
  });

  it('is absent in selection', async () => {
    await renderLibrary([createBoardingPage()]);

    await pressControl('Select documents');

    await waitUntilUpNextIsAbsent();
  });
});
