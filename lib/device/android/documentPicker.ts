import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { IncomingFile } from '@/lib/services/fileStore';
import type { ContentModule } from '@/modules/file-access';

import type { DocumentPicker } from '../pickers';
import { createTemporaryFile } from '../storageSpace';

/** Does not expose `asset.uri`, because moving or deleting it would delete the user's original. */
function deferCopy(contentModule: ContentModule, asset: DocumentPickerAsset): IncomingFile {
  const copy = new File(Paths.cache, randomUUID());
  return {
    uri: copy.uri,
    name: asset.name,
    deferredCopy: {
      byteCount: asset.size ?? 0,
      write: () => createTemporaryFile(copy, () => contentModule.copyContent(asset.uri, copy.uri)),
    },
  };
}

export function createDocumentPicker(contentModule: ContentModule): DocumentPicker {
  return async (options) => {
    // The library would copy on the main thread, and reject all files if one cannot be read.
    const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
    return (assets ?? []).map((asset) => deferCopy(contentModule, asset));
  };
}
