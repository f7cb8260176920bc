import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import { pressControl } from '@/test/support/pressControl';
import { renderDocument } from '@/test/support/renderDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

describe('recognition', () => {
  /** Resolves with the function that resumes the recognizer. */
  function pauseAfterFirstPage() {
    const { recognizeLines } = services.textRecognizer;
    const mutex = new Mutex();
    jest
      .spyOn(services.textRecognizer, 'recognizeLines')
      .mockImplementationOnce(recognizeLines)
      .mockImplementation((uri) => mutex.runExclusive(() => recognizeLines(uri)));
    return mutex.acquire();
  }

  const pages = [
    { text: 'The tenant shall pay the rent on the first day of each month' },
    { text: 'The deposit is returned within thirty days after the keys' },
  ];

  it('shows its progress beside the pages that are finished', async () => {
    const resumeRecognition = await pauseAfterFirstPage();

    await renderDocument(services, { pages, isRecognized: false });

    expect(await screen.findByText(pages[0].text)).toBeOnTheScreen();
    expect(await screen.findByText('1 of 2 pages')).toBeOnTheScreen();
    expect(screen.getByText('Recognizing…')).toBeOnTheScreen();
    resumeRecognition();
    await screen.findByText(pages[1].text);
  });

  it('renders only the row of the page that finishes', async () => {
    const resumeRecognition = await pauseAfterFirstPage();
    await renderDocument(services, { pages, isRecognized: false });
    await screen.findByText('1 of 2 pages');
    // A render of the row would create new props for its text.
    const previousProps = (await screen.findByText(pages[0].text)).props;

    resumeRecognition();

    await screen.findByText(pages[1].text);
    expect(screen.getByText(pages[0].text).props).toBe(previousProps);
  });

  it('reads a failed page again on Retry', async () => {
    await renderDocument(services, { pages: [{ ...pages[0], ocrStatus: 'failed', ocrText: '' }] });

    await pressControl('Retry');

    expect(await screen.findByText(pages[0].text)).toBeOnTheScreen();
  });

  it('shows an empty state when no page has text', async () => {
    await renderDocument(services, { pages: [{}, {}] });

    expect(await screen.findByText('No readable text found')).toBeOnTheScreen();
  });
});

describe('the text', () => {
  it('of every page is copied by Copy All, with a confirmation', async () => {
    await renderDocument(services, { pages: [{ text: 'Rent' }, {}, { text: 'Deposit' }] });

    await pressControl('Copy All');

    await screen.findByText('Copied');
    expect(services.clipboard.copyText).toHaveBeenCalledWith('Rent\n\nDeposit');
  });

  it('of one page is copied by that page’s button', async () => {
    await renderDocument(services, { pages: [{ text: 'Rent' }, { text: 'Deposit' }] });

    await pressControl('Copy page 2');

    await screen.findByText('Copied');
    expect(services.clipboard.copyText).toHaveBeenCalledWith('Deposit');
  });

  it('opens the complete URL of a link that spans two lines', async () => {
    const text = 'See https://tickets.example.com/booking/manage/change-\nor-cancel?ref=77410';
    await renderDocument(services, { pages: [{ text }] });

    fireEvent.press(await screen.findByRole('link', { name: /or-cancel/ }));

    await waitFor(() =>
      expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
        'https://tickets.example.com/booking/manage/change-or-cancel?ref=77410',
      ),
    );
  });

  it('has links that open without their trailing punctuation', async () => {
    await renderDocument(services, { pages: [{ text: 'Check in (https://example.com/a).' }] });

    fireEvent.press(await screen.findByRole('link'));

    await waitFor(() =>
      expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://example.com/a'),
    );
  });

  it('rejects a link that is not http or https', async () => {
    await renderDocument(services, { pages: [{ text: 'See ftp://example.com/file' }] });

    fireEvent.press(await screen.findByRole('link'));

    await screen.findByText('Unsupported link');
    expect(services.linkOpener.openUrl).not.toHaveBeenCalled();
  });

  it('is mounted for only some of 200 pages', async () => {
    await renderDocument(services, { pages: Array(200).fill({ text: 'Descale the boiler' }) });

    expect((await screen.findAllByTestId('page-text')).length).toBeLessThan(30);
  });
});

describe('a PDF’s link annotations', () => {
  function renderPage(text, urls) {
    const bounds = { x: 0.1, y: 0.1, width: 0.2, height: 0.05 };
    const linkAnnotations = urls.map((url) => ({ url, bounds }));
    return renderDocument(services, { pages: [{ text, linkAnnotations }] });
  }

  it.each(['Manage your booking', ''])('open from a page with the text %j', async (text) => {
    await renderPage(text, ['https://example.com/manage']);

    await pressControl('https://example.com/manage', 'link');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://example.com/manage');
  });

  it('omit a link that is in the text, and one that is not http or https', async () => {
    const urls = ['https://example.com/', 'javascript:alert(1)', 'https://example.com/manage'];

    await renderPage('See www.example.org or example.com', urls);

    await screen.findByRole('link', { name: 'https://example.com/manage' });
    expect(screen.getAllByRole('link')).toHaveLength(3);
  });
});

describe('find', () => {
  const pages = [{ text: 'Rent is due' }, { text: 'Late rent, no RENT' }];

  async function findQuery(query) {
    await renderDocument(services, { pages });
    await pressControl('Find in document');
    await fireEventAsync.changeText(await screen.findByPlaceholderText('Find'), query);
  }

  it('wraps from the first match to the last', async () => {
    await findQuery('rent');
    await screen.findByText('1 of 3');

    await pressControl('Previous match');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(screen.getByTestId('active-match')).toHaveTextContent('RENT');
  });

  it('reports that nothing matches', async () => {
    await findQuery('deposit');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('labels approximate matches', async () => {
    await findQuery('latte');

    expect(await screen.findByText('No exact match. These are similar.')).toBeOnTheScreen();
    expect(screen.getByTestId('active-match')).toHaveTextContent('Late');
  });
});
