import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { InlineAlert } from '@/components/InlineAlert';
import { useAppDispatch } from '@/hooks/useStore';
import type { Draft } from '@/lib/features/drafts/draft';
import { describeImportFailure } from '@/lib/i18n/importFailures';
import { commonStrings, importStrings } from '@/lib/i18n/strings';
import { editDraft } from '@/lib/store/draftThunks';

const COLLAPSED_ALERT_COUNT = 3;

/** Shows an alert for each of `draft.failures`, with the file's name and the cause. */
export function ImportFailureAlerts({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const { failures } = draft;
  const visibleFailures = isExpanded ? failures : failures.slice(0, COLLAPSED_ALERT_COUNT);
  const hiddenCount = failures.length - visibleFailures.length;

  function dismissFailure(failureIndex: number): void {
    void dispatch(editDraft(draft.id, { type: 'dismissFailure', failureIndex }));
  }

  return (
    <>
      {visibleFailures.map((failure, index) => (
        <InlineAlert
          key={index}
          tone="error"
          {...describeImportFailure(failure)}
          trailing={
            <IconButton
              label={commonStrings.dismiss}
              icon="close"
              color="danger"
              onPress={() => dismissFailure(index)}
            />
          }
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={importStrings.formatMoreFailures(hiddenCount)}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
