import { Share } from 'react-native';

import type { ShareSheet } from '@/lib/services/sharing';

// expo-sharing resolves in the same way whether or not the user cancelled.
export const shareSheet: ShareSheet = {
  async shareFile(uri) {
    const { action } = await Share.share({ url: uri });
    return action === Share.dismissedAction ? 'cancelled' : 'closed';
  },
};
