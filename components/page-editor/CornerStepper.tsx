import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import {
  getSourceIndex,
  moveCorner,
  unrotateVector,
  type CornerIndex,
} from '@/lib/features/drafts/cornerMoves';
import type { PageImage } from '@/lib/features/pages/page';
import { createPointMapping, getUneditedPage } from '@/lib/features/pages/pageBounds';
import { getSourceSize } from '@/lib/features/pages/pageGeometry';
import { pageEditorStrings as strings } from '@/lib/i18n/strings';
import type { Point, Quadrilateral } from '@/lib/services/geometry';
import { RADIUS } from '@/lib/theme/metrics';

// One step, as a fraction of the image's width or height.
const STEP_FRACTION = 0.02;
const DIRECTIONS = [
  { name: 'left', vector: { x: -1, y: 0 } },
  { name: 'up', vector: { x: 0, y: -1 } },
  { name: 'down', vector: { x: 0, y: 1 } },
  { name: 'right', vector: { x: 1, y: 0 } },
] as const;

interface CornerStepperProps {
  page: PageImage;
  corners: Quadrilateral;
  /** The corner to move, counted clockwise from the top left of the screen. */
  screenCornerIndex: CornerIndex;
  onSelect: (screenCornerIndex: CornerIndex) => void;
  onChange: (corners: Quadrilateral) => void;
}

/**
 * Moves one of `corners` without dragging: one button cycles `screenCornerIndex`, and four move that
 * corner by `STEP_FRACTION`.
 */
export function CornerStepper({
  page,
  corners,
  screenCornerIndex,
  onSelect,
  onChange,
}: CornerStepperProps): ReactNode {
  const palette = usePalette();
  const size = getSourceSize(page);

  function announcePosition(newCorners: Quadrilateral, index: CornerIndex): void {
    const corner = newCorners[getSourceIndex(index, page.rotation)];
    const mapToScreen = createPointMapping(getUneditedPage(page), { ...page, corners: null });
    const { x, y } = mapToScreen({ x: corner.x / size.width, y: corner.y / size.height });
    AccessibilityInfo.announceForAccessibility(
      strings.formatCornerPosition(
        strings.cornerNames[index],
        Math.round(100 * x),
        Math.round(100 * y),
      ),
    );
  }

  function selectNextCorner(): void {
    const nextIndex = ((screenCornerIndex + 1) % 4) as CornerIndex;
    onSelect(nextIndex);
    announcePosition(corners, nextIndex);
  }

  function stepCorner(direction: Point): void {
    const { x, y } = unrotateVector(direction, page.rotation);
    const offset = { x: x * STEP_FRACTION * size.width, y: y * STEP_FRACTION * size.height };
    const newCorners = moveCorner(
      corners,
      getSourceIndex(screenCornerIndex, page.rotation),
      offset,
      size,
    );
    onChange(newCorners);
    announcePosition(newCorners, screenCornerIndex);
  }

  return (
    <View style={styles.stepper}>
      <Touchable
        label={strings.cornerNames[screenCornerIndex]}
        accessibilityHint={strings.nextCornerHint}
        onPress={selectNextCorner}
        style={[styles.cornerButton, { borderColor: palette.border }]}
      >
        <AppText variant="controlStrong" style={styles.cornerName}>
          {strings.cornerNames[screenCornerIndex]}
        </AppText>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </Touchable>
      {DIRECTIONS.map(({ name, vector }) => (
        <IconButton
          key={name}
          label={strings.directions[name]}
          icon={`arrow-${name}`}
          color="primaryText"
          onPress={() => stepCorner(vector)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  cornerButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  cornerName: { flex: 1 },
});
