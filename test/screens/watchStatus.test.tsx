import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';
import { setUpSyncedItem } from '@/test/support/syncedWatch';
import { emitAck, setUpWatchSync } from '@/test/support/watchSync';

async function openPendingDocument() {
  const context = await setUpWatchSync();
  await context.sendDocument();
  await context.watchSync.stop();
  renderApp(context.dependencies, `/documents/${context.documentId}`);
  await screen.findByText('Pending');
  return context;
}

it('turns Pending into Sent in Detail', async () => {
  const { watchLink } = await openPendingDocument();

  await act(async () => emitAck(watchLink));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('shows a failed ack and its reason in Detail', async () => {
  const { watchLink } = await openPendingDocument();

  await act(async () =>
    emitAck(watchLink, { ok: false, reason: 'storageFull', storedRevision: 0 }),
  );

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/The watch is out of storage/)).toBeOnTheScreen();
});

it('shows Pending on the Library card after the watch app is uninstalled', async () => {
  const { dependencies, watchLink, watchSync } = await setUpSyncedItem();
  await watchSync.stop();
  renderApp(dependencies, '/');
  await screen.findByText('On watch');

  await act(async () => watchLink.setState({ isAppInstalled: false }));

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it.each([
  ['the Library', '/', 'Empty'],
  ['Watch Items', '/watch-items', /This item is now empty/],
])('reports in %s that an item is empty', async (_name, route, text) => {
  const pass = { pages: [{ codes: [{ format: 'qr', value: 'A' }] }] };
  const context = await setUpSyncedItem(pass, { pageIds: [], includeText: false });
  await context.editDocument('DELETE FROM codes');
  await context.watchSync.stop();

  renderApp(context.dependencies, route);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
