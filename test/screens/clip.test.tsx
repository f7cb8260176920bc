import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { createPdfFile } from '@/test/support/drafts';
import { layOutText } from '@/test/support/pageLines';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { readLastPayload, setUpWatchSync } from '@/test/support/watchSync';

const FAULT_TEXT = 'E14 The water tank is not seated. Lift it out and wipe the valve.';
const FAULT_PAGE = {
  ...layOutText(
    'Fault codes\n\nE14 The water tank is not seated.\nLift it out and wipe the valve.',
  ),
  sourceWidth: 1000,
  sourceHeight: 1000,
};
// The page then starts at (6, 6), and one point is one pixel of it.
const CANVAS_LAYOUT = { width: 1012, height: 1012 };

async function layOutCanvas() {
  const canvas = await screen.findByTestId('clip-canvas');
  fireEvent(canvas, 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
  await pressControl('Select with buttons', 'switch');
}

function waitForParagraphs() {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: 'Next paragraph' })).toBeEnabled(),
  );
}

async function openScreen(getPath) {
  const services = await createTestDependencies();
  const { document, pages } = await seedDocument(services, { pages: [FAULT_PAGE, {}] });
  renderApp(services, `/documents/${document.id}/${getPath(pages)}`);
  return { ...services, pages, getItem: () => getWatchItem(services.database, document.id) };
}

async function openClipScreen() {
  const context = await openScreen((pages) => `clip/${pages[0].id}`);
  await layOutCanvas();
  await waitForParagraphs();
  return context;
}

/** Simulates a fast drag from `start`: the pan activates at `end`, with a translation of 0. */
function dragBox(start, end) {
  return act(async () => fireGestureHandler(getByGestureTestId('clip-pan'), [start, end, end]));
}

it('sends a tapped paragraph as text', async () => {
  const { watchLink } = await openClipScreen();

  await act(async () => fireGestureHandler(getByGestureTestId('clip-tap'), [{ x: 300, y: 190 }]));
  await pressControl('Send to watch');

  await waitFor(() => expect(readLastPayload(watchLink).text).toBe(FAULT_TEXT));
});

it('sends a dragged box as a picture', async () => {
  const { watchLink } = await openClipScreen();

  await dragBox({ x: 106, y: 106 }, { x: 506, y: 306 });
  await pressControl('Picture', 'radio');
  await pressControl('Send to watch');

  await waitFor(() => expect(readLastPayload(watchLink).pages).toMatchObject([{ w: 400, h: 200 }]));
});

it('maps a box on a zoomed page to the smaller area that it covers', async () => {
  const { watchLink } = await openClipScreen();
  await pressControl('Zoom in');

  await dragBox({ x: 100, y: 700 }, { x: 600, y: 950 });
  await pressControl('Send to watch');

  await waitFor(() => expect(readLastPayload(watchLink).pages).toMatchObject([{ w: 250, h: 125 }]));
});

it('selects a paragraph without a gesture', async () => {
  const { watchLink } = await openClipScreen();

  await pressControl('Next paragraph');
  await pressControl('Next paragraph');
  await pressControl('Send to watch');

  await waitFor(() => expect(readLastPayload(watchLink).text).toBe(FAULT_TEXT));
});

it('selects an area without a gesture', async () => {
  const { watchLink } = await openClipScreen();

  await pressControl('Move down');
  await pressControl('Picture', 'radio');
  await pressControl('Send to watch');

  await waitFor(() => expect(readLastPayload(watchLink).pages).toMatchObject([{ w: 768, h: 749 }]));
});

it('reports that an area without text is sent as a picture', async () => {
  await openClipScreen();

  await dragBox({ x: 100, y: 700 }, { x: 600, y: 950 });

  expect(screen.getByText('No text was found there, so it goes as a picture.')).toBeOnTheScreen();
});

it('reports that a narrow text clip is widened to complete lines', async () => {
  await openClipScreen();

  await dragBox({ x: 106, y: 146 }, { x: 206, y: 206 });

  expect(screen.getByText(/^Text takes whole lines/)).toBeOnTheScreen();
});

it('disables Send on another page until a part of it is chosen', async () => {
  await openClipScreen();
  await pressControl('Next paragraph');

  await pressControl('Next page');

  expect(screen.getByRole('button', { name: 'Send to watch' })).toBeDisabled();
});

it('disables Send for a clip that makes the item exceed the budget', async () => {
  const context = await setUpWatchSync({ pages: [FAULT_PAGE] });
  const { database, dependencies, documentId, pages } = context;
  await context.sendDocument();
  await context.watchSync.stop();
  await database.query('UPDATE watch_items SET payload_bytes = 3999000');
  renderApp(dependencies, `/documents/${documentId}/clip/${pages[0].id}`);
  await layOutCanvas();

  await pressControl('Move down');

  expect(screen.getByText('Remove pages or choose Compact')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send to watch' })).toBeDisabled();
});

describe('from Sync to Watch', () => {
  async function addHeadingClip() {
    await pressControl('Add a clip');
    await layOutCanvas();
    await waitForParagraphs();
    await pressControl('Next paragraph');
    await pressControl('Add clip');
  }

  it('adds a clip to the choices that are not sent yet', async () => {
    const { getItem, pages } = await openScreen(() => 'sync');
    await pressControl('Page 2', 'checkbox');

    await addHeadingClip();
    await pressControl('Send');

    await screen.findByText('Sending to your watch');
    expect(await getItem()).toMatchObject({ pageIds: [pages[0].id], clips: [{ kind: 'text' }] });
  });

  it('removes a clip', async () => {
    const { getItem } = await openScreen(() => 'sync');
    await addHeadingClip();

    await pressControl('Remove clip 1');
    await pressControl('Send');

    await screen.findByText('Sending to your watch');
    expect((await getItem()).clips).toEqual([]);
  });
});

describe('an incoming share', () => {
  const WAITING_MESSAGE = 'File received. It opens when you finish here.';

  function shareFile(services) {
    return act(async () => services.shareReceiver.emit([createPdfFile(services)]));
  }

  it('is deferred while an area is selected', async () => {
    const services = await openClipScreen();
    await pressControl('Next paragraph');

    await shareFile(services);

    expect(await screen.findByText(WAITING_MESSAGE)).toBeOnTheScreen();
  });

  it('opens after a changed selection has been sent', async () => {
    const services = await openScreen(() => 'sync');
    await pressControl('Pin to the top', 'switch');
    await shareFile(services);
    await screen.findByText(WAITING_MESSAGE);

    await pressControl('Send');

    expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
    expect(await services.getItem()).toMatchObject({ isPinned: true });
  });
});
