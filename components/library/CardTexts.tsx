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

/** Large text fits fewer words on a line, and a highlighted match must stay visible. */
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

/** The date, highlighted if the search matched it, with `suffix`, and the amount at the far end. */
export function CardDateAndAmount({
  item,
  content: { date, amount },
  suffix,
  amountVariant,
}: CardBodyProps & { suffix?: string; amountVariant: TextVariant }): ReactNode {
  const matches = item.isDateMatch ? [{ start: 0, end: date.length }] : [];
  return (
    <View style={styles.dateAndAmount}>
      <AppText variant="secondary" color="textSecondary" style={styles.date}>
        <HighlightedText text={date} matches={matches} />
        {suffix}
      </AppText>
      {amount !== null && (
        <AppText variant={amountVariant} style={styles.amount}>
          {amount}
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
      <AppText variant="secondaryStrong">{content.snippetSource}</AppText>{' '}
      <HighlightedText text={snippet.text} matches={snippet.matches} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  dateAndAmount: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  date: { flexGrow: 1, flexShrink: 1 },
  // The date's line height, so that a card does not grow when its amount has been read.
  amount: { flexShrink: 1, lineHeight: TEXT_STYLES.secondary.lineHeight },
});
