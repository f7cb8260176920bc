import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { useDeferShares } from '@/components/import/useDeferShares';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { getCenterX, getCenterY } from '@/lib/features/recognition/lineGeometry';
import type { Clip, ClipKind } from '@/lib/features/watch/clip';
import { clipStrings as strings } from '@/lib/i18n/strings';
import type { Rectangle, Size } from '@/lib/services/geometry';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { AreaStepper } from './AreaStepper';
import { ClipCanvas } from './ClipCanvas';
import { ClipOptions } from './ClipOptions';
import { ClipToolbar } from './ClipToolbar';
import { useClipSelection } from './useClipSelection';
import { getZoomScales, FULL_PAGE_VIEWPORT } from './viewport';

interface ClipEditorProps {
  documentId: string;
  pages: readonly PageImage[];
  initialPage: PageImage;
  submitButton: { label: string; icon: IconName; isPending?: boolean };
  /** Returns the error message that prevents submitting `clip`, or null. */
  findError?: (clip: Clip) => string | null;
  onSubmit: (clip: Clip) => void;
  onClose: () => void;
}

/** A full-screen editor that selects one area of one of `pages`, and passes it to `onSubmit`. */
export function ClipEditor({
  documentId,
  pages,
  initialPage,
  submitButton,
  findError,
  onSubmit,
  onClose,
}: ClipEditorProps): ReactNode {
  const palette = usePalette();
  const [pageId, setPageId] = useState(initialPage.id);
  const [kind, setKind] = useState<ClipKind>('text');
  const [viewport, setViewport] = useState(FULL_PAGE_VIEWPORT);
  const [canvasSize, setCanvasSize] = useState<Size>();
  const [isMoveToolOn, setIsMoveToolOn] = useState(false);
  const [isStepperShown, setIsStepperShown] = useState(false);
  const page = pages.find(({ id }) => id === pageId) ?? initialPage;
  const pageNumber = pages.indexOf(page) + 1;
  const selection = useClipSelection(documentId, page, kind);
  const { clip, area, text, paragraphAreas } = selection;
  const error = (clip && findError?.(clip)) ?? null;
  const isZoomed = viewport.scale > 1;
  const isMoving = isZoomed && isMoveToolOn;
  const nextScale = getZoomScales(page).find((scale) => scale > viewport.scale) ?? 1;
  useDeferShares(area !== null);
  useAnnouncement(error ?? (area && (text || strings.formatArea(area))));

  function showArea(shownArea: Rectangle | null | undefined, scale: number): void {
    const center = shownArea && { x: getCenterX(shownArea), y: getCenterY(shownArea) };
    setViewport({ scale, center: center ?? viewport.center });
  }

  function showPage(pageIndex: number): void {
    setPageId(pages[pageIndex]?.id ?? pageId);
    setViewport(FULL_PAGE_VIEWPORT);
  }

  function stepToParagraph(paragraphIndex: number): void {
    selection.selectParagraph(paragraphIndex);
    showArea(paragraphAreas[paragraphIndex], viewport.scale);
  }

  const footer = (
    <>
      <ClipOptions
        page={page}
        clip={clip}
        text={text}
        kind={clip?.kind ?? kind}
        note={error ?? strings.notes[selection.status]}
        isError={error !== null}
        onKindChange={setKind}
      />
      <Button
        {...submitButton}
        isDisabled={!clip || error !== null}
        onPress={() => clip && onSubmit(clip)}
      />
    </>
  );

  return (
    <ScreenScaffold
      title={strings.title}
      subtitle={isMoving ? strings.formatMoveHint(pageNumber) : strings.formatHint(pageNumber)}
      leading="close"
      onLeadingPress={onClose}
      footer={footer}
    >
      <View
        testID="clip-canvas"
        onLayout={({ nativeEvent: { layout } }) =>
          setCanvasSize({ width: layout.width, height: layout.height })
        }
        style={[styles.canvas, { backgroundColor: palette.canvas }]}
      >
        {canvasSize && (
          <ClipCanvas
            page={page}
            size={canvasSize}
            viewport={viewport}
            area={selection.sentArea}
            isMoving={isMoving}
            onTap={selection.selectParagraphAt}
            onDraw={selection.selectArea}
            onViewportChange={setViewport}
          />
        )}
      </View>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <ClipToolbar
          pages={pages}
          pageIndex={pageNumber - 1}
          isAtMaxZoom={nextScale === 1}
          moveToggle={isZoomed ? { isOn: isMoveToolOn, onChange: setIsMoveToolOn } : null}
          stepperToggle={{ isOn: isStepperShown, onChange: setIsStepperShown }}
          onPageChange={showPage}
          onZoom={() => showArea(area, nextScale)}
        />
        {isStepperShown && (
          <AreaStepper
            area={area}
            paragraphCount={paragraphAreas.length}
            paragraphIndex={selection.paragraphIndex}
            onSelectParagraph={stepToParagraph}
            onChange={selection.selectArea}
          />
        )}
      </MaxFontScaleContext>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
