import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';
import { emitAck, emitRemoveAck, setUpWatchSync } from '@/test/support/watchSync';

/** Opens Watch Items on one pending item, once the app's own engine listens to the watch. */
async function openWatchItems() {
  const context = await setUpWatchSync({ pages: [{ text: 'Rent' }, {}] });
  await context.sendDocument();
  await context.watchSync.stop();
  renderApp(context.dependencies, '/watch-items');
  await screen.findByText('Watch paired');
  return context;
}

async function emitStorageFullAck(watchLink) {
  await act(async () =>
    emitAck(watchLink, { ok: false, reason: 'storageFull', storedRevision: 0 }),
  );
}

it('shows instructions when nothing is synced', async () => {
  renderApp(await createTestDependencies(), '/watch-items');

  expect(await screen.findByText('Nothing on your watch yet')).toBeOnTheScreen();
});

it('lists an item with its contents, size and status', async () => {
  await openWatchItems();

  expect(
    screen.getByRole('button', { name: 'Lease, 2 pages, text · 1 KB, Pending' }),
  ).toBeOnTheScreen();
});

it('pins an item from its menu', async () => {
  await openWatchItems();
  await pressControl('More actions for Lease');

  await pressControl('Pin to the top');

  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
});

it('turns Pending into Sent when the watch acks', async () => {
  const { watchLink } = await openWatchItems();

  await act(async () => emitAck(watchLink));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('shows the reason of a failed ack', async () => {
  const { watchLink } = await openWatchItems();

  await emitStorageFullAck(watchLink);

  expect(await screen.findByText(/The watch is out of storage/)).toBeOnTheScreen();
});

it('sends a failed item again on Retry', async () => {
  const { watchLink } = await openWatchItems();
  await emitStorageFullAck(watchLink);

  await pressControl('Retry Lease');

  await waitFor(() => expect(watchLink.transferFile).toHaveBeenCalledTimes(2));
});

async function removeSentItem() {
  const context = await openWatchItems();
  await act(async () => emitAck(context.watchLink));
  await screen.findByText('Sent');
  await pressControl('More actions for Lease');
  await pressControl('Remove from Watch');
  await screen.findByText('1 removal is waiting');
  return context;
}

it('counts no space for an item that the watch has not confirmed', async () => {
  await openWatchItems();

  expect(screen.getByText('0 KB of 25 MB used')).toBeOnTheScreen();
});

it('drops a removed item from the list, and still counts its space', async () => {
  await removeSentItem();

  expect(screen.queryByTestId('watch-item')).toBeNull();
  expect(screen.getByText('1 KB of 25 MB used')).toBeOnTheScreen();
});

it('reports that the watch is empty once it confirms the removal', async () => {
  const { watchLink } = await removeSentItem();
  await waitFor(() => expect(watchLink.transferUserInfo).toHaveBeenCalled());

  await act(async () => emitRemoveAck(watchLink));

  expect(await screen.findByText('Nothing on your watch yet')).toBeOnTheScreen();
  expect(screen.queryByText('1 removal is waiting')).toBeNull();
});

it('restores a removed item with its selection on Undo', async () => {
  const { watchLink } = await openWatchItems();
  await emitStorageFullAck(watchLink);
  await pressControl('Remove Lease');
  await screen.findByText('No watch items');

  await pressControl('Undo');

  expect(await screen.findByText(/2 pages, text/)).toBeOnTheScreen();
});
