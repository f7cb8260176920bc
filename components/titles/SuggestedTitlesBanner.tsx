import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { listBannerDocumentIds } from '@/lib/features/titles/suggestionRows';
import { titleStrings as strings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { useGetSuggestionSummaryQuery } from '@/lib/store/titlesApi';

import { SuggestionBanner } from './SuggestionBanner';
import { useApplyReview } from './useApplyReview';

/** The Library's offer to review the suggestions. It renders nothing while there are none. */
export function SuggestedTitlesBanner(): ReactNode {
  const router = useRouter();
  const { database } = useRuntime();
  const { runAction } = useAction();
  const applyReview = useApplyReview();
  const { data: summary } = useGetSuggestionSummaryQuery();
  if (!summary || summary.suggestionCount === 0) return null;

  // It includes the documents that are being read, or the banner would return with the next one.
  async function dismissAll(): Promise<void> {
    const dismissedIds = await listBannerDocumentIds(database);
    if (dismissedIds.length > 0) await applyReview({ titles: [], dismissedIds });
  }

  return (
    <SuggestionBanner
      action={{
        label: strings.review,
        accessibilityLabel: strings.reviewLabel,
        onPress: () => router.navigate(routes.suggestedTitles),
      }}
      dismissLabel={strings.dismissLabel}
      onDismiss={() => runAction(dismissAll)}
    >
      <AppText variant="control">{strings.formatBanner(summary.suggestionCount)}</AppText>
      {summary.hasPendingDocuments && (
        <AppText variant="secondary" color="textSecondary">
          {strings.stillReading}
        </AppText>
      )}
    </SuggestionBanner>
  );
}
