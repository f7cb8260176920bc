import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { libraryStrings } from '@/lib/i18n/library';

export function SimilarMatchesHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <IconTile icon="text-search" color="primaryText" size={36} />
      <View style={styles.text}>
        <AppText role="heading" variant="rowTitle">
          {libraryStrings.similarMatches}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {libraryStrings.similarMatchesHint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 6, paddingBottom: 12 },
  text: { flex: 1 },
});
