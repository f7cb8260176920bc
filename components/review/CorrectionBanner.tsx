import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { useAppDispatch } from '@/hooks/useStore';
import { hasCorrection } from '@/lib/features/drafts/corrections';
import type { Draft } from '@/lib/features/drafts/draft';
import { commonStrings, importStrings as strings } from '@/lib/i18n/strings';
import { editDraft } from '@/lib/store/draftThunks';

export function CorrectionBanner({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const photoCount = draft.pages.filter(hasCorrection).length;
  if (photoCount === 0) return null;

  return (
    <InlineAlert
      tone="info"
      icon="auto-fix"
      title={strings.formatCorrectedPhotos(photoCount)}
      trailing={
        <Button
          label={commonStrings.undo}
          variant="plain"
          isCompact
          onPress={() => void dispatch(editDraft(draft.id, { type: 'undoCorrections' }))}
        />
      }
    />
  );
}
