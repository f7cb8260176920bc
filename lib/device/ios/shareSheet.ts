import type { ShareSheet } from '@/lib/services/sharing';
import type { ShareSheetModule } from '@/modules/share-sheet';

export function createShareSheet(nativeModule: ShareSheetModule): ShareSheet {
  return {
    shareFile: async (uri) => ((await nativeModule.shareFile(uri)) ? 'closed' : 'cancelled'),
  };
}
