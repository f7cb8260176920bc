import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { getCard, renderLibrary, waitForCards } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
});

async function openMergeSheet(notes = '') {
  await seedDocument(services, { title: 'Hotel', notes: notes && `Hotel ${notes}` });
  await seedDocument(services, { title: 'Ticket', notes });
  await renderLibrary(services);
  await pressControl('Select documents');
  for (const title of ['Hotel', 'Ticket']) fireEvent.press(getCard(title));
  await pressControl('Merge');
}

it('merges under the title of the document that was moved to the top', async () => {
  await openMergeSheet();
  await pressControl('Move Ticket up');

  await pressControl('Merge 2 pages');

  await waitForCards(['Ticket']);
});

it('keeps a typed title when the order changes', async () => {
  await openMergeSheet();
  await fireEventAsync.changeText(await screen.findByTestId('title-input'), 'Trip');
  await pressControl('Move Ticket up');

  await pressControl('Merge 2 pages');

  await waitForCards(['Trip']);
});

it('restores the source documents on Undo', async () => {
  await openMergeSheet();
  await pressControl('Merge 2 pages');

  await pressControl('Undo');

  await waitForCards(['Ticket', 'Hotel']);
});

it('asks to shorten notes that are too long together', async () => {
  await openMergeSheet('x'.repeat(1500));

  await pressControl('Merge 2 pages');

  expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
});

it('moves a selected page to a new document, and opens that', async () => {
  const { document } = await seedDocument(services, { pages: [{}, {}] });
  renderApp(services, `/documents/${document.id}`);
  await pressControl('Edit Pages');
  await pressControl('Page 2', 'checkbox');
  await pressControl('Move to a new document');
  await pressControl('Move 1 page');

  await pressControl('Open');

  expect(await screen.findByRole('heading', { name: 'Lease (2)' })).toBeOnTheScreen();
});
