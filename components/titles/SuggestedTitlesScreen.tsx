import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BackToLibraryButton } from '@/components/BackToLibraryButton';
import { Button } from '@/components/Button';
import { DiscardChangesSheet } from '@/components/DiscardChangesSheet';
import { EmptyState } from '@/components/EmptyState';
import { useDeferShares } from '@/components/import/useDeferShares';
import { InlineAlert } from '@/components/InlineAlert';
import { LineEntrySheet } from '@/components/LineEntrySheet';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useAction } from '@/hooks/useAction';
import { useDelayedGoBack } from '@/hooks/useDelayedGoBack';
import { useIsAppearing } from '@/hooks/useIsAppearing';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { documentInfoSchema, MAX_TITLE_LENGTH } from '@/lib/features/documents/documentInfoSchema';
import type { TitleSuggestion } from '@/lib/features/titles/suggestionRows';
import { commonStrings, documentFormStrings, titleStrings as strings } from '@/lib/i18n/strings';
import { useGetSuggestionSummaryQuery, useListSuggestionsQuery } from '@/lib/store/titlesApi';
import { GUTTER } from '@/lib/theme/metrics';

import { SuggestionCard } from './SuggestionCard';
import { useApplyReview } from './useApplyReview';
import { useReviewForm } from './useReviewForm';

// With fewer suggestions, Select all saves too few taps to be shown.
const MIN_SELECT_ALL_COUNT = 4;

export function SuggestedTitlesScreen(): ReactNode {
  const isAppearing = useIsAppearing();
  const applyReview = useApplyReview();
  const { runAction, isPending } = useAction();
  const [isApplied, setIsApplied] = useState(false);
  // `skip` keeps the last `data` rendered while the screen closes.
  const { data, isError, refetch } = useListSuggestionsQuery(undefined, { skip: isApplied });
  const { data: summary } = useGetSuggestionSummaryQuery();
  const { items, review, uncheckedIds, hasEdits, setChecked, setTitle } = useReviewForm(data);
  const [editedItem, setEditedItem] = useState<TitleSuggestion | null>(null);
  const checkedCount = review.titles.length;
  const areAllChecked = checkedCount === items.length;

  useDeferShares(hasEdits);
  const leaveGuard = useLeaveGuard(hasEdits && !isApplied);
  useDelayedGoBack(isApplied);

  async function submitReview(): Promise<void> {
    await applyReview(review);
    setIsApplied(true);
  }

  function toggleAllSuggestions(): void {
    const documentIds = items.map(({ documentId }) => documentId);
    setChecked(documentIds, !areAllChecked);
  }

  function renderContent(): ReactNode {
    if (isError) return <LoadFailedState onRetry={refetch} />;
    if (!data) return <LoadingState />;
    if (items.length === 0) {
      return (
        <EmptyState icon="auto-fix" title={strings.emptyTitle} message={strings.emptyMessage}>
          <BackToLibraryButton />
        </EmptyState>
      );
    }
    return (
      <FlatList
        data={items}
        extraData={uncheckedIds}
        keyExtractor={({ documentId }) => documentId}
        renderItem={({ item }) => (
          <SuggestionCard
            suggestion={item}
            isChecked={!uncheckedIds.has(item.documentId)}
            isDisabled={isAppearing || isApplied}
            onToggle={() => setChecked([item.documentId], uncheckedIds.has(item.documentId))}
            onEdit={() => setEditedItem(item)}
          />
        )}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <ScreenScaffold
      title={strings.screenTitle}
      subtitle={items.length > 0 ? commonStrings.formatDocumentCount(items.length) : undefined}
      leading="close"
      actions={
        items.length >= MIN_SELECT_ALL_COUNT && (
          <Button
            label={areAllChecked ? commonStrings.selectNone : commonStrings.selectAll}
            variant="plain"
            isCompact
            onPress={toggleAllSuggestions}
            style={styles.headerButton}
          />
        )
      }
      footer={
        items.length > 0 && (
          <>
            {summary?.hasPendingDocuments && (
              <InlineAlert tone="info" title={strings.stillReadingMessage} />
            )}
            <Button
              label={checkedCount > 0 ? strings.formatUseTitles(checkedCount) : strings.keepTitles}
              icon={checkedCount > 0 ? 'check' : undefined}
              variant={checkedCount > 0 ? 'primary' : 'tinted'}
              isPending={isPending || isApplied}
              onPress={() => runAction(submitReview)}
            />
          </>
        )
      }
    >
      {renderContent()}
      {editedItem && (
        <LineEntrySheet
          title={strings.editTitle}
          label={documentFormStrings.title}
          submitLabel={commonStrings.done}
          discardMessage={strings.discardTitleMessage}
          initialText={editedItem.title}
          schema={documentInfoSchema.shape.title}
          maxCharacterCount={MAX_TITLE_LENGTH}
          onSubmit={async (title) => {
            if (title !== editedItem.title) setTitle(editedItem.documentId, title);
            return null;
          }}
          onClose={() => setEditedItem(null)}
        />
      )}
      {leaveGuard.isConfirming && (
        <DiscardChangesSheet
          message={strings.discardEditsMessage}
          onConfirm={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
  headerButton: { marginRight: 8 },
});
