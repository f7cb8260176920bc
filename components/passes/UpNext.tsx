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
// Leaves the edge of the next card in view.
const NEXT_CARD_MARGIN = 12;

/** The passes of the coming week. It must be inside the Library's gutter, which it bleeds over. */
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
