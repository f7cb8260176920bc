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

/** Links from the Library to the suggested titles. Renders nothing if `suggestionCount` is 0. */
export function SuggestedTitlesBanner(): ReactNode {
  const router = useRouter();
  const { database } = useRuntime();
  const { runAction } = useAction();
  const applyReview = useApplyReview();
  const { data: summary } = useGetSuggestionSummaryQuery();
  if (!summary || summary.suggestionCount === 0) return null;

  // Also dismisses the documents that await recognition, whose suggestions would show the banner
  // again.
  async function dismissAllSuggestions(): Promise<void> {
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
      onDismiss={() => runAction(dismissAllSuggestions)}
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
