import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { getSourceIndex, type CornerIndex } from '@/lib/features/drafts/cornerMoves';
import { isValidQuadrilateral } from '@/lib/features/pages/pageCorners';
import { getRotatedSize, getSourceSize } from '@/lib/features/pages/pageGeometry';
import { getImageCorners } from '@/lib/foundation/math/quadrilateral';
import { pageEditorStrings as strings } from '@/lib/i18n/strings';
import type { Quadrilateral } from '@/lib/services/geometry';
import { RADIUS } from '@/lib/theme/metrics';

import { CornerFrame } from './CornerFrame';
import { CornerStepper } from './CornerStepper';
import { ToolLayout, type ToolProps } from './ToolLayout';

function useHasButtonIcons(): boolean {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  return !isLargeText && !isNarrowScreen;
}

export function CropTool({ onEdit, ...layoutProps }: ToolProps): ReactNode {
  const { page } = layoutProps;
  const palette = usePalette();
  const hasIcons = useHasButtonIcons();
  // Counted clockwise from the top left of the screen. Null while the stepper is hidden.
  const [screenCornerIndex, setScreenCornerIndex] = useState<CornerIndex | null>(null);
  const isStepping = screenCornerIndex !== null;
  const corners = page.corners ?? getImageCorners(getSourceSize(page));

  function setCorners(newCorners: Quadrilateral | null): void {
    onEdit({ type: 'setCorners', pageId: page.id, corners: newCorners });
  }

  return (
    <ToolLayout
      {...layoutProps}
      backgroundColor="canvas"
      imageSize={getRotatedSize(page)}
      renderImage={(scale, canvasSize) => (
        <CornerFrame
          key={page.id}
          page={page}
          corners={corners}
          selectedIndex={isStepping ? getSourceIndex(screenCornerIndex, page.rotation) : null}
          scale={scale}
          canvasSize={canvasSize}
          onChange={setCorners}
        />
      )}
    >
      {isStepping && (
        <CornerStepper
          page={page}
          corners={corners}
          screenCornerIndex={screenCornerIndex}
          onSelect={setScreenCornerIndex}
          onChange={setCorners}
        />
      )}
      <View style={styles.buttons}>
        <FindEdgesButton key={page.id} page={page} onFound={setCorners} />
        <Button
          label={strings.wholePhoto}
          icon={hasIcons ? 'crop-free' : undefined}
          variant="tinted"
          isCompact
          isDisabled={page.corners === null}
          onPress={() => setCorners(null)}
          style={styles.button}
        />
        <Touchable
          label={strings.moveInSteps}
          aria-expanded={isStepping}
          onPress={() => setScreenCornerIndex(isStepping ? null : 0)}
          style={[styles.toggle, isStepping && { backgroundColor: palette.primaryFill }]}
        >
          <Icon name="arrow-all" size={24} color={isStepping ? 'onFill' : 'textSecondary'} />
        </Touchable>
      </View>
    </ToolLayout>
  );
}

interface FindEdgesButtonProps extends Pick<ToolProps, 'page'> {
  /** Not called after the button unmounts. */
  onFound: (corners: Quadrilateral) => void;
}

function FindEdgesButton({ page, onFound }: FindEdgesButtonProps): ReactNode {
  const { cornerDetector, fileStore } = useRuntime();
  const showToast = useShowToast();
  const hasIcons = useHasButtonIcons();
  const { runAction, isPending } = useAction();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function findEdges(): Promise<void> {
    const size = getSourceSize(page);
    const detection = await cornerDetector.detectCorners(fileStore.getUri(page.sourcePath), size);
    if (!isMountedRef.current) return;
    if (!detection || !isValidQuadrilateral(detection.corners, size)) {
      return showToast({ message: strings.noEdgesFound, tone: 'error' });
    }
    onFound(detection.corners);
    AccessibilityInfo.announceForAccessibility(strings.edgesFound);
  }

  return (
    <Button
      label={strings.findEdges}
      icon={hasIcons ? 'auto-fix' : undefined}
      variant="tinted"
      isCompact
      isPending={isPending}
      onPress={() => void runAction(findEdges)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  toggle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
