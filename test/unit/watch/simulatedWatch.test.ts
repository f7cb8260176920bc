import { createSimulatedWatch, DELIVERY_DELAY_MS } from '@/dev/watch/simulatedWatch';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { waitUntil } from '@/test/support/waitUntil';
import { encodeUpsert } from '@/test/watch/support/phoneMessages';

function startWatch(savedData?) {
  const clock = createFakeClock();
  const watch = createSimulatedWatch({
    clock,
    savedData,
    readFile: async () => encodeUpsert('lease', 1),
    saveData: async (data) => void (savedData = structuredClone(data)),
  });
  const messages = [];
  watch.link.subscribe((event) => {
    if (event.type === 'messageReceived') messages.push(JSON.parse(event.json));
  });

  return {
    ...watch,
    messages,
    sendLease: () => watch.link.transferFile('lease.json', { itemId: 'lease', revision: 1 }),
    advanceByDeliveryDelay: () => clock.advance(DELIVERY_DELAY_MS),
    reload: () => startWatch(savedData),
  };
}

it('has no item before the delivery delay', async () => {
  const watch = startWatch();

  await watch.sendLease();

  expect(watch.getStatus().items).toEqual([]);
});

it('has the item after the delivery delay', async () => {
  const watch = startWatch();
  await watch.sendLease();

  watch.advanceByDeliveryDelay();

  expect(watch.getStatus().items).toMatchObject([{ itemId: 'lease' }]);
});

it('rejects an item while its storage is full', async () => {
  const watch = startWatch();
  await watch.setControls({ isStorageFull: true });
  await watch.sendLease();

  watch.advanceByDeliveryDelay();

  await waitUntil(() => watch.messages.some((message) => 'ack' in message));
  expect(watch.messages.at(-1)).toMatchObject({ ok: false, reason: 'storageFull' });
});

it('keeps transfers queued while it is unresponsive', async () => {
  const watch = startWatch();
  await watch.setControls({ isUnresponsive: true });
  await watch.sendLease();

  watch.advanceByDeliveryDelay();

  expect(watch.getStatus()).toMatchObject({ items: [], queuedCount: 1 });
});

it('receives in the background while it is not reachable', async () => {
  const watch = startWatch();
  await watch.setControls({ isReachable: false });
  await watch.sendLease();

  watch.advanceByDeliveryDelay();

  expect(watch.getStatus().items).toHaveLength(1);
});

it('rejects a transfer while it is not paired', async () => {
  const watch = startWatch();

  await watch.setControls({ isPaired: false });

  await expect(watch.sendLease()).rejects.toThrow('not installed');
});

it('delivers a transfer that was queued before a reload', async () => {
  const watch = startWatch();
  await watch.sendLease();

  const reloadedWatch = watch.reload();
  reloadedWatch.advanceByDeliveryDelay();

  expect(reloadedWatch.getStatus().items).toHaveLength(1);
});

it('sends an empty inventory after a reinstall', async () => {
  const watch = startWatch();
  await watch.sendLease();
  watch.advanceByDeliveryDelay();

  await watch.reinstall();

  expect(watch.messages.at(-1)).toEqual({ op: 'inventory', items: {}, highestRevision: 0 });
});
