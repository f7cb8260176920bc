import { useFocusEffect } from 'expo-router';
import {
  createContext,
  memo,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { shallowEqual } from 'react-redux';

import { useRuntime } from '@/hooks/useRuntime';
import type { DraftFile, DraftPage } from '@/lib/features/drafts/draft';

import { AddPagesTile } from './AddPagesTile';
import { DRAG_DELAY_MS, PageTile } from './PageTile';
import { PendingPhotoTile } from './PendingPhotoTile';

const ADD_PAGES_KEY = 'add-pages';
const MIN_COLUMN_COUNT = 3;
const MIN_WIDE_COLUMN_WIDTH = 140;
const GAP = 12;

type GridItem = DraftPage | DraftFile | typeof ADD_PAGES_KEY;

interface PageGridProps {
  pages: readonly DraftPage[];
  /** Shown after `pages`. */
  pendingPhoto: DraftFile | null;
  selectedIds: readonly string[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onToggle: (pageId: string) => void;
  onMove: (pageId: string, toIndex: number) => void;
  onEdit: (pageId: string) => void;
  onAddPages: () => void;
}

// The grid renders every item again if `renderItem` changes, so changing values use this context.
const GridContext = createContext<Pick<PageGridProps, 'pages' | 'selectedIds'>>({
  pages: [],
  selectedIds: [],
});

function GridTile(
  props: Omit<ComponentProps<typeof PageTile>, 'isLast' | 'isSelected'>,
): ReactNode {
  const { pages, selectedIds } = useContext(GridContext);
  const isLast = props.pageIndex === pages.length - 1;
  return <PageTile {...props} isLast={isLast} isSelected={selectedIds.includes(props.page.id)} />;
}

function getItemKey(item: GridItem): string {
  return item === ADD_PAGES_KEY ? item : item.id;
}

/**
 * Compares `pages` and `selectedIds` of `previous` and `next` by element: each imported page
 * creates new arrays, even before the grid mounts that page.
 */
function arePropsEqual(previous: PageGridProps, next: PageGridProps): boolean {
  const { pages, selectedIds } = next;
  return (
    shallowEqual(previous.pages, pages) &&
    shallowEqual(previous.selectedIds, selectedIds) &&
    shallowEqual({ ...previous, pages, selectedIds }, next)
  );
}

export const PageGrid = memo(function PageGrid({
  pages,
  pendingPhoto,
  selectedIds,
  scrollRef,
  onToggle,
  onMove,
  onEdit,
  onAddPages,
}: PageGridProps): ReactNode {
  const { haptics } = useRuntime();
  const { width } = useWindowDimensions();
  // New `data` resets the grid's order, so a drag keeps the items that it started with.
  const [itemsAtDragStart, setItemsAtDragStart] = useState<GridItem[] | null>(null);
  const items = useMemo<GridItem[]>(
    () => [...pages, ...(pendingPhoto ? [pendingPhoto] : []), ADD_PAGES_KEY],
    [pages, pendingPhoto],
  );
  const gridState = useMemo(() => ({ pages, selectedIds }), [pages, selectedIds]);
  const [mountCount, setMountCount] = useState(0);
  const hasDraggedRef = useRef(false);

  // On iOS, a dragged item freezes in its next drag after another screen has covered this one:
  // https://github.com/MatiPl01/react-native-sortables/issues/349
  useFocusEffect(
    useCallback(() => {
      if (hasDraggedRef.current) setMountCount((count) => count + 1);
      hasDraggedRef.current = false;
    }, []),
  );

  const renderItem = useCallback<SortableGridRenderItem<GridItem>>(
    ({ item, index }) => {
      if (item === ADD_PAGES_KEY) return <AddPagesTile onPress={onAddPages} />;
      if ('path' in item) return <PendingPhotoTile path={item.path} pageNumber={index + 1} />;
      return (
        <GridTile
          page={item}
          pageIndex={index}
          onToggle={onToggle}
          onMove={onMove}
          onEdit={onEdit}
        />
      );
    },
    [onToggle, onMove, onEdit, onAddPages],
  );

  return (
    <GridContext value={gridState}>
      <Sortable.Grid
        key={mountCount}
        data={itemsAtDragStart ?? items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        columns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_WIDE_COLUMN_WIDTH))}
        columnGap={GAP}
        rowGap={GAP}
        customHandle
        dragActivationDelay={DRAG_DELAY_MS}
        scrollableRef={scrollRef}
        inactiveItemOpacity={1}
        onDragStart={() => {
          hasDraggedRef.current = true;
          setItemsAtDragStart(items);
          haptics.play('drag');
        }}
        onOrderChange={() => haptics.play('selection')}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) onMove(key, toIndex);
          setItemsAtDragStart(null);
        }}
      />
    </GridContext>
  );
}, arePropsEqual);
