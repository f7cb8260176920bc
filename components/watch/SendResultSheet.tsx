import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { InlineAlert } from '@/components/InlineAlert';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppSelector } from '@/hooks/useStore';
import type { SendOutcome, SendResult } from '@/lib/features/watch/sendDocuments';
import { commonStrings, sharingStrings, watchStrings as strings } from '@/lib/i18n/strings';
import { getSyncToWatchRoute } from '@/lib/navigation/routes';
import { isLinkUnavailable, selectLinkStatus } from '@/lib/store/watchSlice';
import type { ColorName } from '@/lib/theme/palette';

import { getLinkAdvice } from './getLinkAdvice';

const MAX_LISTED_DOCUMENT_COUNT = 20;

interface OutcomeStyle {
  outcome: Exclude<SendOutcome, 'queued'>;
  icon: IconName;
  color: ColorName;
}

/** In display order. The outcomes that need the user's action come first. */
const OUTCOME_STYLES: readonly OutcomeStyle[] = [
  { outcome: 'totalOverBudget', icon: 'alert-outline', color: 'warning' },
  { outcome: 'itemOverBudget', icon: 'alert-outline', color: 'warning' },
  { outcome: 'needsSelection', icon: 'tune', color: 'warning' },
  { outcome: 'stillScanning', icon: 'timer-sand', color: 'warning' },
  { outcome: 'awaitingCodes', icon: 'barcode-scan', color: 'violet' },
  { outcome: 'hasItem', icon: 'watch', color: 'success' },
];

interface SendResultSheetProps {
  results: readonly SendResult[];
  onClose: () => void;
}

/**
 * Lists the `results` whose outcome is not `queued`. A row opens Sync to Watch for its document.
 */
export function SendResultSheet({ results, onClose }: SendResultSheetProps): ReactNode {
  const router = useRouter();
  const linkStatus = useAppSelector(selectLinkStatus);
  const addedResults = results.filter(
    ({ outcome }) => outcome === 'queued' || outcome === 'awaitingCodes',
  );

  function openSyncScreen(documentId: string): void {
    onClose();
    router.navigate(getSyncToWatchRoute(documentId));
  }

  return (
    <Sheet
      title={strings.formatAddedCount(addedResults.length, results.length)}
      onClose={onClose}
      footer={<Button label={commonStrings.done} waitsForSheet onPress={onClose} />}
    >
      {isLinkUnavailable(linkStatus) && (
        <InlineAlert
          tone="warning"
          icon="watch"
          title={strings.linkTitles[linkStatus]}
          message={getLinkAdvice(linkStatus)}
        />
      )}
      {OUTCOME_STYLES.map(({ outcome, icon, color }) => {
        const group = results.filter((result) => result.outcome === outcome);
        const unlistedCount = group.length - MAX_LISTED_DOCUMENT_COUNT;
        if (group.length === 0) return null;
        return (
          <Fragment key={outcome}>
            <RowGroup>
              {group.slice(0, MAX_LISTED_DOCUMENT_COUNT).map(({ documentId, title }) => (
                <ActionRow
                  key={documentId}
                  label={title}
                  description={strings.sendOutcomes[outcome]}
                  icon={icon}
                  color={color}
                  hasChevron
                  onPress={() => openSyncScreen(documentId)}
                />
              ))}
            </RowGroup>
            {unlistedCount > 0 && (
              <AppText color="textSecondary">
                {sharingStrings.formatUnlistedCount(unlistedCount)}
              </AppText>
            )}
          </Fragment>
        );
      })}
    </Sheet>
  );
}
