import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useShare } from '@/components/sharing/useShare';
import { Toolbar } from '@/components/Toolbar';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { commonStrings, detailStrings as strings, sharingStrings } from '@/lib/i18n/strings';
import { getSyncToWatchRoute } from '@/lib/navigation/routes';

import { useEditPages } from './useEditPages';

interface DetailToolbarProps {
  document: LibraryDocument;
  onDelete: () => void;
}

export function DetailToolbar({ document, onDelete }: DetailToolbarProps): ReactNode {
  const router = useRouter();
  const editPages = useEditPages();
  const { openShareSheet, shareSheet } = useShare();

  return (
    <>
      <Toolbar
        actions={[
          {
            label: strings.editPages,
            icon: 'file-edit-outline',
            onPress: () => editPages(document.id),
          },
          {
            label: commonStrings.syncToWatch,
            icon: 'watch',
            color: 'primaryText',
            onPress: () => router.navigate(getSyncToWatchRoute(document.id)),
          },
          {
            label: sharingStrings.shareOriginal,
            icon: 'export-variant',
            onPress: () => openShareSheet({ documentIds: [document.id] }),
          },
          {
            label: commonStrings.delete,
            icon: 'trash-can-outline',
            color: 'danger',
            onPress: onDelete,
          },
        ]}
      />
      {shareSheet}
    </>
  );
}
