import type { Dependencies } from '@/lib/foundation/dependencies';

import { drawPage, type DrawnPage } from './drawnPage';
import { createPassSections } from './passSections';
import { readPass } from './readPass';
import { openWalletArchive } from './walletArchive';

export type WalletDependencies = Dependencies<
  'checksum' | 'clock' | 'fileStore' | 'idGenerator' | 'locale' | 'pageDrawer'
>;

interface WalletPages {
  pageCount: number;
  readPage(pageIndex: number): Promise<DrawnPage>;
  close(): Promise<void>;
}

/** Opens the stored Wallet file at `path`, which has one page for each pass. */
export async function openWalletPages(
  dependencies: WalletDependencies,
  path: string,
): Promise<WalletPages> {
  const { checksum, fileStore } = dependencies;
  const reader = await fileStore.openReader(path);
  try {
    const archive = await openWalletArchive({ reader, checksum });
    return {
      pageCount: archive.passCount,
      async readPage(pageIndex) {
        const content = await readPass(dependencies, await archive.openPass(pageIndex));
        return drawPage(dependencies, createPassSections(content), content.code, content.pass);
      },
      close: () => reader.close(),
    };
  } catch (error) {
    await reader.close();
    throw error;
  }
}
