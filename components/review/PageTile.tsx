import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/Icon';
import { PAGE_TILE_ASPECT_RATIO, SelectablePage } from '@/components/SelectablePage';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/drafts/draft';
import { captureStrings, commonStrings, pageEditorStrings } from '@/lib/i18n/strings';
import { RADIUS } from '@/lib/theme/metrics';

export const DRAG_DELAY_MS = 200;

const MOVE_EARLIER = { name: 'moveEarlier', label: captureStrings.moveEarlier };
const MOVE_LATER = { name: 'moveLater', label: captureStrings.moveLater };

interface PageTileProps {
  page: DraftPage;
  pageIndex: number;
  isLast: boolean;
  isSelected: boolean;
  onToggle: (pageId: string) => void;
  onMove: (pageId: string, toIndex: number) => void;
  onEdit: (pageId: string) => void;
}

export const PageTile = memo(function PageTile({
  page,
  pageIndex,
  isLast,
  isSelected,
  onToggle,
  onMove,
  onEdit,
}: PageTileProps): ReactNode {
  const palette = usePalette();

  function runMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    onMove(page.id, pageIndex + (nativeEvent.actionName === MOVE_EARLIER.name ? -1 : 1));
  }

  return (
    <Sortable.Handle>
      <Touchable
        testID="page-tile"
        label={commonStrings.formatPageNumber(pageIndex + 1)}
        role="checkbox"
        aria-checked={isSelected}
        accessibilityActions={[
          ...(pageIndex > 0 ? [MOVE_EARLIER] : []),
          ...(isLast ? [] : [MOVE_LATER]),
        ]}
        onAccessibilityAction={runMoveAction}
        onPress={() => onToggle(page.id)}
        // With a long-press handler, releasing a dragged page does not count as a press.
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => undefined}
      >
        <SelectablePage page={page} pageNumber={pageIndex + 1} isSelected={isSelected} />
      </Touchable>
      <View style={styles.overlay}>
        <Touchable
          label={pageEditorStrings.formatEditPage(pageIndex + 1)}
          onPress={() => onEdit(page.id)}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => undefined}
          style={styles.editButton}
        >
          <View style={[styles.pencil, { backgroundColor: palette.overlay }]}>
            <Icon name="pencil-outline" size={17} color="onFill" />
          </View>
        </Touchable>
      </View>
    </Sortable.Handle>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: PAGE_TILE_ASPECT_RATIO,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  editButton: { alignItems: 'center', justifyContent: 'center' },
  pencil: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
