import { memo, type ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { SelectablePage } from '@/components/SelectablePage';
import { Touchable } from '@/components/Touchable';
import type { DraftPage } from '@/lib/features/drafts/draft';
import { captureStrings } from '@/lib/i18n/capture';
import { commonStrings } from '@/lib/i18n/common';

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
}

export const PageTile = memo(function PageTile({
  page,
  pageIndex,
  isLast,
  isSelected,
  onToggle,
  onMove,
}: PageTileProps): ReactNode {
  function runMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    onMove(page.id, pageIndex + (nativeEvent.actionName === MOVE_EARLIER.name ? -1 : 1));
  }

  return (
    <Sortable.Handle>
      <Touchable
        testID="page-tile"
        label={commonStrings.pageNumber(pageIndex + 1)}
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
    </Sortable.Handle>
  );
});
