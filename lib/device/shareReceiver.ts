import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { isShareUrl } from '@/lib/navigation/shareUrl';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import { createBufferedEmitter } from '@/lib/services/bufferedEmitter';
import type { IncomingFile } from '@/lib/services/fileStore';
import type { ShareReceiver } from '@/lib/services/sharing';

/** Uses `ShareIntentModule` directly, since the library's hook listens only while a component is mounted. */
export function createShareReceiver(appLifecycle: AppLifecycle): ShareReceiver {
  const nativeModule = ShareIntentModule;
  if (!nativeModule) throw new Error('ExpoShareIntentModule is not linked');
  const shares = createBufferedEmitter<IncomingFile[]>();

  nativeModule.addListener('onChange', ({ value }) => {
    const files = parseShareIntent(value, {}).files ?? [];
    // iOS keeps the list of files, with their names, until it is cleared.
    void nativeModule.clearShareIntent(getShareExtensionKey());
    if (files.length === 0) return;
    shares.emit(files.map(({ path, fileName }) => ({ uri: path, name: fileName })));
  });

  // Each request emits `onChange` if a share is pending.
  if (Platform.OS === 'ios') {
    const requestShare = (url: string | null): void => {
      if (url && isShareUrl(url)) nativeModule.getShareIntent(url);
    };
    requestShare(getLinkingURL());
    addEventListener('url', ({ url }) => requestShare(url));
  } else {
    nativeModule.getShareIntent('');
    // A share can create a new activity while this JavaScript runtime is still alive.
    appLifecycle.subscribe((state) => {
      if (state === 'active') nativeModule.getShareIntent('');
    });
  }

  return { subscribe: shares.subscribe };
}
