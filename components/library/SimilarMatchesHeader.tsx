import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { libraryStrings } from '@/lib/i18n/strings';

export function SimilarMatchesHeader(): ReactNode {
  // With large text, the hint would push the first match off a small screen.
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <IconTile icon="text-search" color="primaryText" size={36} />
      <View style={styles.text}>
        <AppText role="heading" variant="rowTitle">
          {libraryStrings.similarMatches}
        </AppText>
        {!isLargeText && (
          <AppText variant="secondary" color="textSecondary">
            {libraryStrings.similarMatchesHint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 6, paddingBottom: 12 },
  text: { flex: 1 },
});
