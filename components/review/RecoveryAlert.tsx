import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import type { RecoveredFile } from '@/lib/features/drafts/recoveredFiles';
import { captureStrings as strings } from '@/lib/i18n/strings';
import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { openRecoveredDraft } from '@/lib/store/recoveryApi';

export function RecoveryAlert({ files }: { files: readonly RecoveredFile[] }): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { runAction, isPending } = useAction();
  const pageCount = files.reduce((total, file) => total + file.estimatedPageCount, 0);

  async function reviewPages(): Promise<void> {
    const draftId = await dispatch(openRecoveredDraft());
    if (draftId !== null) router.navigate(getReviewRoute(draftId));
  }

  return (
    <InlineAlert
      tone="info"
      icon="file-multiple-outline"
      title={strings.recoveredPages}
      message={strings.formatRecoveryOffer(pageCount)}
      trailing={
        <Button
          label={strings.continueDraft}
          variant="plain"
          isCompact
          isPending={isPending}
          onPress={() => void runAction(reviewPages)}
        />
      }
    />
  );
}
