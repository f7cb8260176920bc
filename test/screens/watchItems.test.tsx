import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';
import { emitAck, setUpWatchSync } from '@/test/support/watchSync';

/** Opens Watch Items on one pending item, once the app's own engine listens to the watch. */
async function openWatchItems() {
  const context = await setUpWatchSync({ pages: [{ text: 'Rent' }, {}] });
  await context.sendDocument();
  await context.watchSync.stop();
  renderApp(context.dependencies, '/watch-items');
  await screen.findByText('Watch paired');
  return context;
}

async function refuseItem(watchLink) {
  await act(async () =>
    emitAck(watchLink, { ok: false, reason: 'storageFull', storedRevision: 0 }),
  );
}

it('says what to do when nothing is synced', async () => {
  renderApp(await createTestDependencies(), '/watch-items');

  expect(await screen.findByText('Nothing on your watch yet')).toBeOnTheScreen();
});

it('lists an item with its contents, size and status', async () => {
  await openWatchItems();

  expect(
    screen.getByRole('button', { name: 'Lease, 2 pages, text · 1 KB, Pending' }),
  ).toBeOnTheScreen();
});

it('turns Pending into Sent when the watch acks', async () => {
  const { watchLink } = await openWatchItems();

  await act(async () => emitAck(watchLink));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('gives the reason for a refusal', async () => {
  const { watchLink } = await openWatchItems();

  await refuseItem(watchLink);

  expect(await screen.findByText(/The watch is out of storage/)).toBeOnTheScreen();
});

it('sends a failed item again on Retry', async () => {
  const { watchLink } = await openWatchItems();
  await refuseItem(watchLink);

  await pressControl('Retry Lease');

  await waitFor(() => expect(watchLink.transferFile).toHaveBeenCalledTimes(2));
});

it('removes an item from its menu', async () => {
  await openWatchItems();

  await pressControl('More actions for Lease');
  await pressControl('Remove from Watch');

  expect(await screen.findByText('Nothing on your watch yet')).toBeOnTheScreen();
});

it('restores a removed item with its selection on Undo', async () => {
  const { watchLink } = await openWatchItems();
  await refuseItem(watchLink);
  await pressControl('Remove Lease');
  await screen.findByText('Nothing on your watch yet');

  await pressControl('Undo');

  expect(await screen.findByText(/2 pages, text/)).toBeOnTheScreen();
});
