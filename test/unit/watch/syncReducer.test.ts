import { reduceSyncState } from '@/lib/features/watch/syncReducer';
import { INITIAL_SESSION_STATE } from '@/lib/features/watch/syncState';
import { ACK_TIMEOUT_MS, getTimeoutDelay } from '@/lib/features/watch/syncTransfers';

const TIME = 1_000_000;
const REVISION = 500;
const METADATA = { itemId: 'item', revision: REVISION };

const REVISION_GAP = 12_345;
const LINK = { isPaired: true, isAppInstalled: true, isReachable: false };

function dispatchLaunch(state, link = LINK, time = TIME) {
  return reduceSyncState(state, { type: 'launched', link, revisionGap: REVISION_GAP }, time);
}

/**
 * Returns the state after a launch, with one item of `itemFields` that an earlier launch queued.
 */
function createState(itemFields = {}, { isReachable = false } = {}) {
  const item = {
    id: 'item',
    documentId: 'document',
    status: 'pending',
    error: null,
    revision: REVISION,
    fingerprint: 'a',
    partHashes: [],
    isQueued: true,
    mayBeOnWatch: true,
    hasRemovedContent: false,
    payloadBytes: 100,
    storedBytes: 0,
    lastSyncedAt: null,
    ...itemFields,
  };
  const storedState = { lastRevision: REVISION, items: [item], removals: [], transfers: [] };
  const state = { ...storedState, ...INITIAL_SESSION_STATE, ackTimeouts: [] };
  return dispatchLaunch(state, { ...LINK, isReachable });
}

function createTransferringState(options = {}) {
  const launchedState = createState({}, options);
  const items = [{ ...launchedState.items[0], isQueued: false }];
  return [
    { type: 'payloadWritten', metadata: METADATA, payloadBytes: 100 },
    { type: 'transferQueued', metadata: METADATA },
  ].reduce((state, event) => reduceSyncState(state, event, TIME), {
    ...launchedState,
    items,
    ackTimeouts: [],
  });
}

function receiveAck(state, fields = {}) {
  const ack = { ack: 'item', ok: true, requestRevision: REVISION, storedRevision: REVISION };
  return reduceSyncState(state, { type: 'ackReceived', ack: { ...ack, ...fields } }, TIME);
}

function receiveInventory(state, items, highestRevision = Math.max(0, ...Object.values(items))) {
  const inventory = { op: 'inventory', items, highestRevision };
  return reduceSyncState(state, { type: 'inventoryReceived', inventory }, TIME);
}

function setReachable(state, isReachable: boolean, elapsedMs = 0) {
  const link = { ...LINK, isReachable };
  return reduceSyncState(state, { type: 'linkChanged', link }, TIME + elapsedMs);
}

function dispatchTimer(state, elapsedMs: number) {
  return reduceSyncState(state, { type: 'timerFired' }, TIME + elapsedMs);
}

describe('revisions', () => {
  const changedContent = { type: 'contentRead', itemId: 'item', fingerprint: 'b', partHashes: [] };

  it('makes a changed item pending under the current time as its revision', () => {
    const state = reduceSyncState(createState({ status: 'sent' }), changedContent, TIME + 50);

    expect(state.items[0]).toMatchObject({
      status: 'pending',
      revision: TIME + 50,
      isQueued: false,
    });
  });

  it('increases the revision when the clock is set back', () => {
    const previousState = createState();

    const state = reduceSyncState(previousState, changedContent, 10);

    expect(state.items[0].revision).toBeGreaterThan(previousState.lastRevision);
  });

  it('skips the random gap at a launch whose clock is behind the counter', () => {
    const state = dispatchLaunch(createState(), LINK, 10);

    expect(state.lastRevision).toBeGreaterThan(TIME + REVISION_GAP);
  });

  it('follows the clock at a launch whose clock is ahead of the counter', () => {
    expect(dispatchLaunch(createState(), LINK, TIME + 50).lastRevision).toBe(TIME + 50);
  });

  it('gives a new revision at launch to an item whose send was interrupted', () => {
    expect(createState({ isQueued: false }).items[0].revision).toBeGreaterThan(REVISION);
  });

  it('leaves an item sent when its fingerprint is the same', () => {
    const event = { ...changedContent, fingerprint: 'a' };

    const state = reduceSyncState(createState({ status: 'sent' }), event, TIME);

    expect(state.items[0]).toMatchObject({ status: 'sent', revision: REVISION });
  });
});

describe('acks', () => {
  it('marks the item sent, with the time', () => {
    const state = receiveAck(createState());

    expect(state.items[0]).toMatchObject({ status: 'sent', lastSyncedAt: TIME });
  });

  it('fails the item with the reason of a rejection', () => {
    const state = receiveAck(createState(), {
      ok: false,
      reason: 'storageFull',
      storedRevision: 0,
    });

    expect(state.items[0]).toMatchObject({ status: 'failed', error: 'storageFull' });
  });

  it.each([true, false])('ignores an ack for an older revision when ok is %s', (ok) => {
    const state = receiveAck(createState(), { ok, requestRevision: 499, storedRevision: 499 });

    expect(state.items[0]).toMatchObject({ status: 'pending', revision: REVISION });
  });

  it('counts a success that arrives after the timeout', () => {
    const state = receiveAck(createState({ status: 'failed', error: 'timeout' }));

    expect(state.items[0]).toMatchObject({ status: 'sent', error: null });
  });

  it('resends above the revision of a watch that is ahead', () => {
    const state = receiveAck(createState(), { ok: false, reason: 'stale', storedRevision: 9e9 });

    expect(state.items[0].status).toBe('pending');
    expect(state.items[0].revision).toBeGreaterThan(9e9);
  });

  it('resends a sent item when the watch stores a transfer from before a restore', () => {
    const state = receiveAck(createState({ status: 'sent' }), {
      requestRevision: 501,
      storedRevision: 501,
    });

    expect(state.items[0].status).toBe('pending');
  });

  it('resends an item when the watch rejects a transfer from before a restore', () => {
    const rejection = { ok: false, reason: 'storageFull', requestRevision: 9e9, storedRevision: 0 };

    const state = receiveAck(createTransferringState(), rejection);

    expect(state.items[0].revision).toBeGreaterThan(9e9);
  });

  it('resends a sent item when a rejection of the same revision arrives', () => {
    const rejection = { ok: false, reason: 'storageFull', storedRevision: 0 };

    const state = receiveAck(createState({ status: 'sent' }), rejection);

    expect(state.items[0]).toMatchObject({ status: 'pending', isQueued: false });
  });

  it('ends the transfer', () => {
    expect(receiveAck(createTransferringState()).transfers).toEqual([]);
  });
});

describe('inventory', () => {
  it.each([
    ['lacks it', {}],
    ['has an older revision', { item: 499 }],
    ['has a newer revision', { item: 501 }],
  ])('makes a sent item pending when the watch %s', (_description, items) => {
    const state = receiveInventory(createState({ status: 'sent' }), items);

    expect(state.items[0]).toMatchObject({ status: 'pending', isQueued: false });
  });

  it('takes the current revision as the ack if that was lost', () => {
    const state = receiveInventory(createState(), { item: REVISION });

    expect(state.items[0].status).toBe('sent');
  });

  it('resends a sent item that an earlier watch app stored', () => {
    const items = { item: REVISION };
    const inventory = { items, highestRevision: REVISION, outdatedItemIds: ['item'] };
    const event = { type: 'inventoryReceived', inventory };

    const state = reduceSyncState(createState({ status: 'sent' }), event, TIME);

    expect(state.items[0]).toMatchObject({ status: 'pending', isQueued: false });
  });

  it('moves the counter past the highest revision on the watch', () => {
    expect(receiveInventory(createState(), {}, 9e9).lastRevision).toBeGreaterThan(9e9);
  });

  it('does not repeat a transfer that is in progress', () => {
    const state = receiveInventory(createTransferringState(), {});

    expect(state.items[0]).toMatchObject({ revision: REVISION, isQueued: true });
  });
});

describe('resending', () => {
  it.each([
    ['failed', { status: 'failed', error: 'storageFull' }],
    ['pending', {}],
  ])('resends a %s item when the watch becomes reachable', (_status, itemFields) => {
    const state = setReachable(createState(itemFields), true);

    expect(state.items[0]).toMatchObject({ status: 'pending', error: null, isQueued: false });
  });

  it('leaves a failed item when the watch was reachable already', () => {
    const state = setReachable(createState({ status: 'failed' }, { isReachable: true }), true);

    expect(state.items[0].status).toBe('failed');
  });

  it('makes a failed item pending on Retry', () => {
    const event = { type: 'retryRequested', itemId: 'item' };

    const state = reduceSyncState(createState({ status: 'failed' }), event, TIME);

    expect(state.items[0]).toMatchObject({ status: 'pending', isQueued: false });
  });

  it('keeps a sent item when its transfer is reported as failed afterwards', () => {
    const event = { type: 'sendFailed', metadata: METADATA, error: 'transferFailed' };

    const state = reduceSyncState(createState({ status: 'sent' }), event, TIME);

    expect(state.items[0].status).toBe('sent');
  });
});

describe('timeout', () => {
  it.each([
    [59_999, 'pending'],
    [60_000, 'failed'],
  ])('after %i ms with a reachable watch, the item is %s', (elapsedMs, status) => {
    const state = dispatchTimer(createTransferringState({ isReachable: true }), elapsedMs);

    expect(state.items[0].status).toBe(status);
  });

  it('does not count while the watch is unreachable', () => {
    const state = dispatchTimer(createTransferringState(), 10 * ACK_TIMEOUT_MS);

    expect(state.items[0].status).toBe('pending');
  });

  it('resumes where it paused', () => {
    const pausedState = setReachable(createTransferringState({ isReachable: true }), false, 45_000);

    const state = setReachable(pausedState, true, 500_000);

    expect(getTimeoutDelay(state)).toBe(15_000);
  });

  it('restarts on transfer progress', () => {
    const previousState = createTransferringState({ isReachable: true });

    const state = reduceSyncState(previousState, { type: 'transferProgressed' }, TIME + 45_000);

    expect(getTimeoutDelay(state)).toBe(ACK_TIMEOUT_MS);
  });
});
