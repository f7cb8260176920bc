import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getCropInsets, insetCropEdge, type CropEdge } from '@/lib/features/drafts/cropGeometry';
import { captureStrings as strings } from '@/lib/i18n/capture';
import type { Rectangle, Size } from '@/lib/services/geometry';

const STEP_FRACTION = 0.05;
const EDGE_OPTIONS = (['top', 'bottom', 'left', 'right'] as const).map((edge) => ({
  value: edge,
  label: strings.cropEdges[edge],
}));

interface EdgeStepperProps {
  crop: Rectangle;
  imageSize: Size;
  onChange: (crop: Rectangle) => void;
}

/** Crops without dragging: choose an edge, then move it in steps. */
export function EdgeStepper({ crop, imageSize, onChange }: EdgeStepperProps): ReactNode {
  const [edge, setEdge] = useState<CropEdge>('top');

  function describeInset(rectangle: Rectangle): string {
    const percent = Math.round(getCropInsets(rectangle, imageSize)[edge] * 100);
    return strings.cropInset(strings.cropEdges[edge], percent);
  }

  function moveEdge(fraction: number): void {
    const movedCrop = insetCropEdge(crop, imageSize, edge, fraction);
    onChange(movedCrop);
    AccessibilityInfo.announceForAccessibility(describeInset(movedCrop));
  }

  return (
    <View style={styles.stepper}>
      <SegmentedControl
        label={strings.cropEdge}
        role="radio"
        options={EDGE_OPTIONS}
        value={edge}
        onChange={setEdge}
      />
      <View style={styles.row}>
        <IconButton
          label={strings.cropLess}
          icon="minus-circle-outline"
          color="primaryText"
          isDisabled={getCropInsets(crop, imageSize)[edge] === 0}
          onPress={() => moveEdge(-STEP_FRACTION)}
        />
        <AppText variant="control" style={styles.value}>
          {describeInset(crop)}
        </AppText>
        <IconButton
          label={strings.cropMore}
          icon="plus-circle-outline"
          color="primaryText"
          onPress={() => moveEdge(STEP_FRACTION)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  value: { flexShrink: 1, minWidth: 168, textAlign: 'center' },
});
