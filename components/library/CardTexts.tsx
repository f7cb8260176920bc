import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

import { HighlightedText } from './HighlightedText';
import type { CardContent } from './useCardContent';

export interface CardBodyProps {
  item: LibraryItem;
  content: CardContent;
}

/** Scales `baseLineCount` by the font scale, so that truncation does not hide a highlighted match. */
function useLineCount(baseLineCount: number): number {
  return Math.round(baseLineCount * Math.max(1, useWindowDimensions().fontScale));
}

export function CardTitle({ item }: Pick<CardBodyProps, 'item'>): ReactNode {
  return (
    <AppText variant="rowTitle" numberOfLines={useLineCount(2)}>
      <HighlightedText text={item.title} matches={item.titleMatches} />
    </AppText>
  );
}

/** Shows the date and `suffix`, then the amount. The date is highlighted if `item.isDateMatch`. */
export function CardDateAndAmount({
  item,
  content: { dateLabel, amountLabel },
  suffix,
  amountVariant,
}: CardBodyProps & { suffix?: string; amountVariant: TextVariant }): ReactNode {
  const matches = item.isDateMatch ? [{ start: 0, end: dateLabel.length }] : [];
  return (
    <View style={styles.dateAndAmount}>
      <AppText variant="secondary" color="textSecondary" style={styles.date}>
        <HighlightedText text={dateLabel} matches={matches} />
        {suffix}
      </AppText>
      {amountLabel !== null && (
        <AppText variant={amountVariant} style={styles.amount}>
          {amountLabel}
        </AppText>
      )}
    </View>
  );
}

export function CardSnippet({
  item: { snippet },
  content,
  baseLineCount,
}: CardBodyProps & { baseLineCount: number }): ReactNode {
  const lineCount = useLineCount(baseLineCount);
  if (!snippet) return null;
  return (
    <AppText variant="secondary" numberOfLines={lineCount}>
      <AppText variant="secondaryStrong">{content.snippetSourceLabel}</AppText>{' '}
      <HighlightedText text={snippet.text} matches={snippet.matches} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  dateAndAmount: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  date: { flexGrow: 1, flexShrink: 1 },
  // Uses the date's line height, so that the card keeps its height when an amount is extracted.
  amount: { flexShrink: 1, lineHeight: TEXT_STYLES.secondary.lineHeight },
});
