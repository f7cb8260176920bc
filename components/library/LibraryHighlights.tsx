import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UpNext } from '@/components/passes/UpNext';
import { DraftBanner } from '@/components/review/DraftBanner';
import { SuggestedTitlesBanner } from '@/components/titles/SuggestedTitlesBanner';

/**
 * What the Library shows above its documents outside a search. Each child renders null if it has
 * no content, and then takes no space.
 */
export function LibraryHighlights({ isUpNextShown }: { isUpNextShown: boolean }): ReactNode {
  return (
    <View style={styles.stack}>
      <DraftBanner />
      {isUpNextShown && <UpNext />}
      <SuggestedTitlesBanner />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 8 } });
