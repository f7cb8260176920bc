import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UpNext } from '@/components/passes/UpNext';
import { DraftBanner } from '@/components/review/DraftBanner';
import { SuggestedTitlesBanner } from '@/components/titles/SuggestedTitlesBanner';

/**
 * The banners above the list outside a search, with Up next if `isUpNextShown`. A child without
 * content renders null, so it adds no gap.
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
