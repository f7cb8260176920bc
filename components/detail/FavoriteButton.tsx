import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { detailStrings as strings } from '@/lib/i18n/strings';

export function FavoriteButton({
  document: { id, isFavorite },
}: {
  document: LibraryDocument;
}): ReactNode {
  const runtime = useRuntime();
  const { runAction } = useAction();

  async function toggleFavorite(): Promise<void> {
    runtime.haptics.play('selection');
    await updateDocuments(runtime, [id], { isFavorite: !isFavorite });
  }

  return (
    <IconButton
      label={isFavorite ? strings.removeFavorite : strings.addFavorite}
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : 'text'}
      onPress={() => runAction(toggleFavorite)}
    />
  );
}
