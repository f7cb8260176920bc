import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { InlineAlert } from '@/components/InlineAlert';
import { useAppDispatch } from '@/hooks/useStore';
import { commonStrings } from '@/lib/i18n/common';
import { importStrings } from '@/lib/i18n/import';
import { draftActions, type DraftSession } from '@/lib/store/draftSlice';

const COLLAPSED_ALERT_COUNT = 3;

/** One alert for each skipped file, with its name and the cause. */
export function RefusalAlerts({ session }: { session: DraftSession }): ReactNode {
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const { draft, refusals } = session;
  const visibleRefusals = isExpanded ? refusals : refusals.slice(0, COLLAPSED_ALERT_COUNT);
  const hiddenCount = refusals.length - visibleRefusals.length;

  function dismissRefusal(dismissedIndex: number): void {
    const changes = { refusals: refusals.filter((_, index) => index !== dismissedIndex) };
    dispatch(draftActions.sessionChanged({ draftId: draft.id, changes }));
  }

  return (
    <>
      {visibleRefusals.map(({ fileName, cause }, index) => (
        <InlineAlert
          key={index}
          tone="error"
          title={importStrings.refusalTitle(cause)}
          message={importStrings.refusalMessage(fileName, cause)}
          trailing={
            <IconButton
              label={commonStrings.dismiss}
              icon="close"
              color="danger"
              onPress={() => dismissRefusal(index)}
            />
          }
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={importStrings.moreRefusals(hiddenCount)}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
