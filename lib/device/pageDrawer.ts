import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { PageDrawer } from '@/lib/services/pageDrawer';

import { writeTemporaryFile } from './storageSpace';

export const pageDrawer: PageDrawer = {
  async drawPage(drawing) {
    // Skia loads with the first page that needs it, and not at launch.
    const { drawPageOffThread } = await import('./skiaThread');
    const { jpegBytes, ...layout } = await drawPageOffThread(drawing);
    const uri = await writeTemporaryFile(new File(Paths.cache, `${randomUUID()}.jpg`), jpegBytes);
    return { ...layout, uri };
  },
};
