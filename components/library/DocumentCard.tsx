import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PagePicture } from '@/components/PagePicture';
import { Touchable } from '@/components/Touchable';
import { WatchBadge } from '@/components/watch/WatchBadge';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import {
  isRecognizing,
  type RecognitionSummary,
} from '@/lib/features/recognition/recognitionStatus';
import type { Snippet } from '@/lib/features/search/snippets';
import { commonStrings } from '@/lib/i18n/common';
import { formatDay } from '@/lib/i18n/format';
import { libraryStrings } from '@/lib/i18n/library';
import { useGetRecognitionSummaryQuery } from '@/lib/store/documentsApi';
import { useGetWatchItemStatusQuery } from '@/lib/store/watchApi';
import { getCategoryColor } from '@/lib/theme/categoryColor';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

import { HighlightedText } from './HighlightedText';

export type CardAction = 'open' | 'showActions' | 'toggleFavorite';

interface DocumentCardProps {
  item: LibraryItem;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onAction: (action: CardAction, item: LibraryItem) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: libraryStrings.moreActions }];
const RECOGNIZING_BADGE: BadgeProps = {
  label: commonStrings.recognizing,
  color: 'textSecondary',
  icon: 'text-recognition',
};
const RECOGNITION_FAILED_BADGE: BadgeProps = {
  label: libraryStrings.recognitionFailed,
  color: 'danger',
  icon: 'alert-circle-outline',
};

/** Each read creates new item objects, so they are compared by content. */
function arePropsEqual(previous: DocumentCardProps, next: DocumentCardProps): boolean {
  return copyWithStructuralSharing(previous, next) === previous;
}

function formatSnippetSource({ source }: Snippet): string {
  switch (source.kind) {
    case 'text':
      return commonStrings.pageNumber(source.pageNumber);
    case 'code':
      return libraryStrings.formatCodeSource(source.pageNumber);
    case 'notes':
      return commonStrings.notes;
  }
}

function getRecognitionBadge(summary: RecognitionSummary | undefined): BadgeProps | null {
  if (!summary) return null;
  if (isRecognizing(summary)) return RECOGNIZING_BADGE;
  const hasFailed = summary.ocrStatus === 'failed' || summary.codeScanStatus === 'failed';
  return hasFailed ? RECOGNITION_FAILED_BADGE : null;
}

export const DocumentCard = memo(function DocumentCard({
  item,
  isSelected,
  onAction,
}: DocumentCardProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  // Large text fits fewer words on a line, and the highlighted match must stay visible.
  const lineCount = Math.max(2, Math.round(2 * useWindowDimensions().fontScale));
  const { clock } = useRuntime();
  const { id, title, isFavorite, snippet } = item;
  const { recognitionBadge } = useGetRecognitionSummaryQuery(id, {
    selectFromResult: ({ currentData }) => ({ recognitionBadge: getRecognitionBadge(currentData) }),
  });
  const { watchStatus } = useGetWatchItemStatusQuery(id, {
    selectFromResult: ({ currentData }) => ({ watchStatus: currentData ?? null }),
  });

  const isSelecting = isSelected !== undefined;
  const categoryName = item.categoryName ?? commonStrings.uncategorized;
  const details = [
    commonStrings.pageCount(item.pageCount),
    formatDay(item.createdAt, clock.getTime()),
  ];
  const labelParts = [
    title,
    ...details,
    snippet && `${formatSnippetSource(snippet)} ${snippet.text}`,
    categoryName,
    isFavorite && libraryStrings.favorite,
    watchStatus && libraryStrings.watchStatuses[watchStatus],
    recognitionBadge?.label,
  ];

  return (
    <Card
      style={[
        styles.card,
        isSelected && { borderColor: palette.primaryText, backgroundColor: palette.primaryTint },
      ]}
    >
      <Touchable
        testID="document-card"
        label={labelParts.filter(Boolean).join(', ')}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onAction('showActions', item)}
        onPress={() => onAction('open', item)}
        onLongPress={() => onAction('showActions', item)}
        style={[styles.target, snippet && styles.resultTarget]}
      >
        {!isLargeText && (
          <PagePicture
            page={item.firstPage}
            variant="thumbnail"
            contentFit="cover"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={lineCount}>
            <HighlightedText text={title} matches={item.titleMatches} />
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {details.join(' · ')}
          </AppText>
          {snippet && (
            <AppText variant="secondary" numberOfLines={lineCount}>
              <AppText variant="secondaryStrong">{formatSnippetSource(snippet)}</AppText>{' '}
              <HighlightedText text={snippet.text} matches={snippet.matches} />
            </AppText>
          )}
          <View style={styles.badges}>
            <Badge label={categoryName} color={getCategoryColor(item.categoryColorIndex)} />
            <WatchBadge documentId={id} />
            {recognitionBadge && <Badge {...recognitionBadge} />}
          </View>
        </View>
      </Touchable>
      {/* A sibling of the card's button: screen readers cannot reach a control inside another. */}
      <View style={[styles.accessory, snippet && styles.resultAccessory]}>
        {isSelecting ? (
          <View style={styles.checkMark}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={24}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            />
          </View>
        ) : (
          <IconButton
            label={
              isFavorite
                ? libraryStrings.unfavoriteDocument(title)
                : libraryStrings.favoriteDocument(title)
            }
            icon={isFavorite ? 'star' : 'star-outline'}
            color={isFavorite ? 'favorite' : 'textSecondary'}
            onPress={() => onAction('toggleFavorite', item)}
          />
        )}
      </View>
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    paddingRight: MIN_TOUCH_SIZE + 6,
  },
  resultTarget: { alignItems: 'flex-start' },
  thumbnail: { width: 58, height: 80 },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
  accessory: {
    position: 'absolute',
    top: 0,
    right: 8,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  resultAccessory: { justifyContent: 'flex-start' },
  checkMark: { padding: 10, pointerEvents: 'none' },
});
