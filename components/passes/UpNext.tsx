import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { useToday } from '@/hooks/useToday';
import { passStrings } from '@/lib/i18n/strings';
import { useListUpNextQuery } from '@/lib/store/passesApi';
import { GUTTER } from '@/lib/theme/metrics';

import { UpNextCard } from './UpNextCard';

const CARD_GAP = 10;
const MAX_CARD_WIDTH = 304;
// Keeps the edge of the next card visible.
const NEXT_CARD_MARGIN = 12;

/**
 * Shows the passes of the coming week. Its parent must have a horizontal padding of `GUTTER`, which
 * its negative margin cancels.
 */
export function UpNext(): ReactNode {
  const today = useToday();
  const { data: groups = [] } = useListUpNextQuery(today);
  const fullWidth = useWindowDimensions().width - 2 * GUTTER;
  if (groups.length === 0) return null;
  const cardWidth =
    groups.length === 1 ? fullWidth : Math.min(MAX_CARD_WIDTH, fullWidth - NEXT_CARD_MARGIN);

  return (
    <View>
      <SectionHeader label={passStrings.upNext} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {groups.map((group) => (
          <UpNextCard key={group[0].id} group={group} today={today} width={cardWidth} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -GUTTER },
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
