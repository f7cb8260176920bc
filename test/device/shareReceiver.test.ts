import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { createShareReceiver } from '@/lib/device/shareReceiver';
import { createEventSource } from '@/test/fakes/eventSource';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-share-intent', () => ({
  parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
  getShareExtensionKey: () => 'wristfolioShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));

const SHARE_URL = 'wristfolio://dataUrl=wristfolioShareKey?nonce=1B9D6BCD-BBFD#file';
const IOS_SHARE = JSON.stringify({
  files: [{ path: 'file:///group/1', fileName: 'Ticket #1.pdf', mimeType: 'application/pdf' }],
});

function startShareReceiver({ platform = 'ios', launchUrl = null } = {}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  getLinkingURL.mockReturnValue(launchUrl);
  const appLifecycle = createEventSource();
  const shareReceiver = createShareReceiver(appLifecycle);
  const [[, onChange]] = ShareIntentModule.addListener.mock.calls;
  return { shareReceiver, appLifecycle, receiveShare: (value) => onChange({ value }) };
}

function collectShares(shareReceiver) {
  const shares = [];
  shareReceiver.subscribe((files) => shares.push(files));
  return shares;
}

it('buffers a share that arrives after the last listener has unsubscribed', () => {
  const { shareReceiver, receiveShare } = startShareReceiver();
  const unsubscribe = shareReceiver.subscribe(() => undefined);
  unsubscribe();

  receiveShare(IOS_SHARE);

  expect(collectShares(shareReceiver)).toEqual([
    [{ uri: 'file:///group/1', name: 'Ticket #1.pdf' }],
  ]);
});

it('delivers a buffered share once', () => {
  const { shareReceiver, receiveShare } = startShareReceiver();
  receiveShare(IOS_SHARE);

  collectShares(shareReceiver);

  expect(collectShares(shareReceiver)).toEqual([]);
});

it("clears the share extension's list of files", () => {
  startShareReceiver().receiveShare(IOS_SHARE);

  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('wristfolioShareKey');
});

it('delivers the cached copies of an Android share in order', () => {
  const { shareReceiver, receiveShare } = startShareReceiver({ platform: 'android' });
  const file = {
    contentUri: 'content://provider/1',
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
  };

  receiveShare({
    files: [
      { ...file, filePath: '/cache/2' },
      { ...file, filePath: '/cache/1' },
    ],
  });

  expect(collectShares(shareReceiver)[0].map(({ uri }) => uri)).toEqual([
    'file:///cache/2',
    'file:///cache/1',
  ]);
});

it('ignores a share without files', () => {
  const { shareReceiver, receiveShare } = startShareReceiver({ platform: 'android' });

  receiveShare({ text: 'hello' });

  expect(collectShares(shareReceiver)).toEqual([]);
});

it('requests the share that launched the iOS app', () => {
  startShareReceiver({ launchUrl: SHARE_URL });

  expect(ShareIntentModule.getShareIntent.mock.calls).toEqual([[SHARE_URL]]);
});

it('passes only a well-formed share URL to the iOS module', () => {
  startShareReceiver();
  const [[, onUrl]] = addEventListener.mock.calls;

  for (const url of ['wristfolio://settings', SHARE_URL.replace('#file', ''), SHARE_URL])
    onUrl({ url });

  expect(ShareIntentModule.getShareIntent.mock.calls).toEqual([[SHARE_URL]]);
});

it('requests a pending Android share at launch and on each activation', () => {
  const { appLifecycle } = startShareReceiver({ platform: 'android' });

  appLifecycle.emit('background');
  appLifecycle.emit('active');

  expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(2);
});
