import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/lib/services/sharing';

export const shareSheet: ShareSheet = {
  async shareFile(uri, mimeType) {
    await shareAsync(uri, { mimeType });
    return 'closed';
  },
};
