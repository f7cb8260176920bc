import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { captureStrings } from '@/lib/i18n/capture';
import { shellStrings } from '@/lib/i18n/shell';
import { routes } from '@/lib/navigation/routes';

/** Shown where a link names a draft that no longer exists. */
export function MissingDraftScreen(): ReactNode {
  const router = useRouter();
  return (
    <ScreenScaffold title={captureStrings.reviewTitle} leading="close">
      <EmptyState
        icon="file-hidden"
        title={captureStrings.draftGoneTitle}
        message={captureStrings.draftGoneMessage}
      >
        <Button
          label={shellStrings.backToLibrary}
          onPress={() => router.dismissTo(routes.library)}
        />
      </EmptyState>
    </ScreenScaffold>
  );
}
