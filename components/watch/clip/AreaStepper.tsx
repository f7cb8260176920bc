import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { FULL_PAGE_AREA } from '@/lib/features/watch/clip';
import { moveEdge, type AreaEdge } from '@/lib/features/watch/clipArea';
import { clipStrings as strings, pageEditorStrings } from '@/lib/i18n/strings';
import type { Rectangle } from '@/lib/services/geometry';

const NEXT_EDGES = { top: 'bottom', bottom: 'left', left: 'right', right: 'top' } as const;
const VERTICAL_MOVES = [
  { name: 'up', direction: -1 },
  { name: 'down', direction: 1 },
] as const;
const HORIZONTAL_MOVES = [
  { name: 'left', direction: -1 },
  { name: 'right', direction: 1 },
] as const;

interface AreaStepperProps {
  area: Rectangle | null;
  paragraphCount: number;
  /** The index of the last selected paragraph, or -1. */
  paragraphIndex: number;
  onSelectParagraph: (paragraphIndex: number) => void;
  onChange: (area: Rectangle) => void;
}

/**
 * Changes `area` without a gesture: two buttons step `paragraphIndex`, one selects an edge, and two
 * move that edge.
 */
export function AreaStepper({
  area,
  paragraphCount,
  paragraphIndex,
  onSelectParagraph,
  onChange,
}: AreaStepperProps): ReactNode {
  const [edge, setEdge] = useState<AreaEdge>('top');
  const moves = edge === 'top' || edge === 'bottom' ? VERTICAL_MOVES : HORIZONTAL_MOVES;

  return (
    <View style={styles.stepper}>
      <IconButton
        label={strings.previousParagraph}
        icon="format-pilcrow-arrow-left"
        color="primaryText"
        isDisabled={paragraphIndex <= 0}
        onPress={() => onSelectParagraph(paragraphIndex - 1)}
      />
      <IconButton
        label={strings.nextParagraph}
        icon="format-pilcrow-arrow-right"
        color="primaryText"
        isDisabled={paragraphIndex >= paragraphCount - 1}
        onPress={() => onSelectParagraph(paragraphIndex + 1)}
      />
      <Button
        label={strings.edgeNames[edge]}
        accessibilityLabel={strings.formatEdgeLabel(strings.edgeNames[edge])}
        variant="outlined"
        isCompact
        onPress={() => setEdge(NEXT_EDGES[edge])}
        style={styles.edgeButton}
      />
      {moves.map(({ name, direction }) => (
        <IconButton
          key={direction}
          label={pageEditorStrings.directions[name]}
          icon={`arrow-${name}`}
          color="primaryText"
          onPress={() => onChange(moveEdge(area ?? FULL_PAGE_AREA, edge, direction))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingBottom: 6 },
  edgeButton: { flex: 1, marginHorizontal: 4 },
});
