import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { InlineAlert } from '@/components/InlineAlert';
import { useAppDispatch } from '@/hooks/useStore';
import type { Draft, Refusal } from '@/lib/features/drafts/draft';
import { commonStrings } from '@/lib/i18n/common';
import { importStrings } from '@/lib/i18n/import';
import { editDraft } from '@/lib/store/draftThunks';

const COLLAPSED_ALERT_COUNT = 3;

function describeRefusal({ fileName, cause, passNumber }: Refusal): {
  title: string;
  message: string;
} {
  return passNumber === undefined
    ? {
        title: importStrings.refusalTitle(cause),
        message: importStrings.refusalMessage(fileName, cause),
      }
    : {
        title: importStrings.passRefusalTitle,
        message: importStrings.formatPassRefusal(fileName, passNumber, cause),
      };
}

/** One alert for each skipped file or pass, with its name and the cause. */
export function RefusalAlerts({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const { refusals } = draft;
  const visibleRefusals = isExpanded ? refusals : refusals.slice(0, COLLAPSED_ALERT_COUNT);
  const hiddenCount = refusals.length - visibleRefusals.length;

  function dismissRefusal(refusalIndex: number): void {
    void dispatch(editDraft(draft.id, { type: 'dismissRefusal', refusalIndex }));
  }

  return (
    <>
      {visibleRefusals.map((refusal, index) => (
        <InlineAlert
          key={index}
          tone="error"
          {...describeRefusal(refusal)}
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
