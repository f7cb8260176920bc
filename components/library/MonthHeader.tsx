import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Month, MonthSummary } from '@/lib/features/library/totals';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';
import { formatMonth, formatSums } from '@/lib/i18n/values';

interface MonthHeaderProps {
  month: Month;
  summary: MonthSummary | undefined;
}

function formatSummary({ documentCount, totals }: MonthSummary): string {
  const countLabel = commonStrings.formatDocumentCount(documentCount);
  return totals.length > 0 ? `${countLabel} · ${formatSums(totals)}` : countLabel;
}

export function MonthHeader({ month, summary }: MonthHeaderProps): ReactNode {
  return (
    <View testID="month-header" style={styles.header}>
      <AppText role="heading" variant="header" style={styles.title}>
        {month === null ? libraryStrings.noDate : formatMonth(month)}
      </AppText>
      {summary && (
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.summary}>
          {formatSummary(summary)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingTop: 4,
    paddingBottom: 8,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  summary: { flexShrink: 1 },
});
