import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { registerCleanup } from '@/test/support/cleanups';
import { renderLibrary, waitForCards } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

function seedScan(title, text, fields = {}) {
  return seedDocument(services, { title, hasDefaultTitle: true, pages: [{ text }], ...fields });
}

beforeEach(async () => {
  services = await createTestDependencies();
  await seedScan('Scan 1', 'CAFE LUMEN\nTOTAL 19.00');
  await seedScan('Scan 2', 'RIDGE FUEL LTD\nTOTAL 73.25');
});

async function openReview() {
  await renderLibrary(services);
  await screen.findByText('2 suggested titles');
  await pressControl('Review suggested titles');
}

async function editTitle(currentTitle, title) {
  await pressControl(`Edit “${currentTitle}”`);
  fireEvent.changeText(await screen.findByDisplayValue(currentTitle), title);
  await pressControl('Done');
}

it('renames the documents together', async () => {
  await openReview();

  await pressControl('Use 2 titles');

  await waitForCards(['Ridge Fuel', 'Cafe Lumen']);
});

it('keeps the title of an unchecked document, and does not offer it again', async () => {
  await openReview();
  await pressControl('Cafe Lumen', 'checkbox');

  await pressControl('Use 1 title');

  await waitForCards(['Ridge Fuel', 'Scan 1']);
  await waitFor(() => expect(screen.queryByText(/suggested title/)).toBeNull());
});

it('ignores the second tap of a double tap on Review', async () => {
  await renderLibrary(services);
  await screen.findByText('2 suggested titles');
  // On a slow machine, the screen could otherwise finish appearing before the second tap.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  registerCleanup(() => void jest.useRealTimers());
  await pressControl('Review suggested titles');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Cafe Lumen' }));

  expect(screen.getByRole('checkbox', { name: 'Cafe Lumen' })).toBeChecked();
});

it('uses an edited title', async () => {
  await openReview();
  await editTitle('Cafe Lumen', ' Lunch ');

  await pressControl('Use 2 titles');

  await waitForCards(['Ridge Fuel', 'Lunch']);
});

it('rejects an empty title', async () => {
  await openReview();

  await editTitle('Cafe Lumen', ' ');

  expect(await screen.findByText(/Enter a title/)).toBeOnTheScreen();
});

it('asks before it discards an edited title', async () => {
  await openReview();
  await editTitle('Cafe Lumen', 'Lunch');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('restores the default titles and the banner on Undo', async () => {
  await openReview();
  await pressControl('Use 2 titles');
  await waitForCards(['Ridge Fuel', 'Cafe Lumen']);

  await pressControl('Undo');

  await waitForCards(['Scan 2', 'Scan 1']);
  expect(await screen.findByText('2 suggested titles')).toBeOnTheScreen();
});

it('removes the banner when it is dismissed', async () => {
  await renderLibrary(services);
  await screen.findByText('2 suggested titles');

  await pressControl('Dismiss suggested titles');

  await waitFor(() => expect(screen.queryByText('2 suggested titles')).toBeNull());
});

it('reports that more documents are being read', async () => {
  await seedScan('Scan 3', 'PAPER MILL', { isRecognized: false });
  jest.spyOn(services.textRecognizer, 'recognizeLines').mockReturnValue(new Promise(() => {}));

  await renderLibrary(services);

  await screen.findByText('2 suggested titles');
  expect(screen.getByText('Still reading more…')).toBeOnTheScreen();
});
