import * as watchConnectivity from 'react-native-watch-connectivity';

import { unpairedWatchLink } from '@/lib/device/android/watchLink';
import { createWatchLink } from '@/lib/device/ios/watchLink';
import { consoleLogger } from '@/lib/services/logger';
import { createEventSource } from '@/test/fakes/eventSource';
import { waitUntil } from '@/test/support/waitUntil';

jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getReachability: jest.fn(),
  startFileTransfer: jest.fn(),
  transferUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

const METADATA = { itemId: 'item-1', revision: 1_800_000_000_000 };

function startWatchLink({ isPaired = true, isAppInstalled = true } = {}) {
  jest.clearAllMocks();
  const nativeListeners = {};
  watchConnectivity.watchEvents.addListener.mockImplementation((name, listener) => {
    nativeListeners[name] = listener;
  });
  watchConnectivity.getIsPaired.mockResolvedValue(isPaired);
  watchConnectivity.getIsWatchAppInstalled.mockResolvedValue(isAppInstalled);
  watchConnectivity.getReachability.mockResolvedValue(false);
  const appLifecycle = createEventSource();
  return { watchLink: createWatchLink(appLifecycle), nativeListeners, appLifecycle };
}

function collectEvents(watchLink) {
  const events = [];
  watchLink.subscribe((event) => events.push(event));
  return events;
}

it('delivers each user info that arrived before the subscription', () => {
  const { watchLink, nativeListeners } = startWatchLink();
  nativeListeners['user-info']([{ json: 'first' }, { json: 'second' }]);

  const events = collectEvents(watchLink);

  expect(events).toEqual([
    { type: 'messageReceived', json: 'first' },
    { type: 'messageReceived', json: 'second' },
  ]);
});

it('ignores a dictionary without a JSON string', () => {
  const { watchLink, nativeListeners } = startWatchLink();
  const events = collectEvents(watchLink);

  nativeListeners.message({ json: 7 }, null);

  expect(events).toEqual([]);
});

it('calls the reply handler of a message', () => {
  const { nativeListeners } = startWatchLink();
  const reply = jest.fn();

  nativeListeners.message({ json: '{}', id: 'message-1' }, reply);

  expect(reply).toHaveBeenCalledTimes(1);
});

it.each([
  ['progress', 'transferProgressed'],
  ['finished', 'transferFinished'],
  ['error', 'transferFailed'],
])("reports the file event %s as %s, with the transfer's metadata", async (type, expectedType) => {
  const { watchLink, nativeListeners } = startWatchLink();
  const events = collectEvents(watchLink);
  await watchLink.transferFile('file:///item.json', METADATA);
  const [[, metadata]] = watchConnectivity.startFileTransfer.mock.calls;

  nativeListeners.file({ type, metadata });

  expect(events).toEqual([{ type: expectedType, metadata: METADATA }]);
});

it.each(['paired', 'installed', 'reachability', 'session-became-inactive'])(
  'reads the state again on the event %s',
  async (eventName) => {
    const { watchLink, nativeListeners } = startWatchLink();
    const events = collectEvents(watchLink);

    nativeListeners[eventName]();
    await waitUntil(() => events.length > 0);

    const state = { isPaired: true, isAppInstalled: true, isReachable: false };
    expect(events).toEqual([{ type: 'stateChanged', state }]);
  },
);

it('reads the state again when the app returns to the foreground', async () => {
  const { watchLink, appLifecycle } = startWatchLink();
  const events = collectEvents(watchLink);

  appLifecycle.emit('active');
  await waitUntil(() => events.length > 0);

  expect(events).toMatchObject([{ type: 'stateChanged' }]);
});

it('logs a state that cannot be read', async () => {
  const { appLifecycle } = startWatchLink();
  const writeLog = jest.spyOn(consoleLogger, 'write').mockImplementation(() => undefined);
  watchConnectivity.getIsPaired.mockRejectedValue(new Error('The session is invalid'));

  appLifecycle.emit('active');
  await waitUntil(() => writeLog.mock.calls.length > 0);

  expect(JSON.stringify(writeLog.mock.calls)).toContain('emitWatchState');
});

it.each(['transferUserInfo', 'updateApplicationContext'])(
  '%s sends the single key json',
  async (method) => {
    const { watchLink } = startWatchLink();

    await watchLink[method]('{}');

    expect(watchConnectivity[method]).toHaveBeenCalledWith({ json: '{}' });
  },
);

it.each([{ isPaired: false }, { isAppInstalled: false }])(
  'starts no transfer when %o',
  async (state) => {
    const { watchLink } = startWatchLink(state);

    await expect(watchLink.transferFile('file:///item.json', METADATA)).rejects.toThrow(
      'Cannot transfer',
    );

    expect(watchConnectivity.startFileTransfer).not.toHaveBeenCalled();
  },
);

it('is never paired on Android', async () => {
  expect(await unpairedWatchLink.getState()).toMatchObject({ isPaired: false });
});
