import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Scroll offsets are rounded to pixels. Without this inset, the previous row could stay visible. */
export const ROW_INSET = 1;
const OFFSET_TOLERANCE = 1.5;
const SCROLL_IDLE_TIMEOUT_MS = 150;

/** The point of a row that is kept at the list's top edge. */
interface Pin {
  rowIndex: number;
  offsetInRow: number;
  /** The scroll offset at which the list last reached this pin, or null if it has not. */
  reachedOffset: number | null;
}

interface PinnedScroll<Row> {
  /** Scrolls to `offsetInRow` of `rowIndex`, and keeps that position until the user scrolls. */
  pinRow: (rowIndex: number, offsetInRow?: number) => void;
  listProps: Pick<FlashListProps<Row>, 'onScroll' | 'onScrollBeginDrag' | 'onCommitLayoutEffect'>;
}

function getPinOffset<Row>(list: FlashListRef<Row>, { rowIndex, offsetInRow }: Pin): number {
  const { y = 0, height = 0 } = list.getLayout(rowIndex) ?? {};
  const maxOffset = list.getChildContainerDimensions().height - list.getWindowSize().height;
  return Math.max(0, Math.min(y + offsetInRow, y + height - ROW_INSET, maxOffset));
}

/**
 * Keeps the top row of `listRef` at its position unless the user is scrolling, and calls
 * `onUserScroll` with that row's index for a scroll that no layout change caused. FlashList's
 * `scrollToIndex` scrolls once, to an estimate, and its offset correction is wrong when several
 * rows grow in one frame.
 */
export function usePinnedScroll<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  onUserScroll: (rowIndex: number) => void,
): PinnedScroll<Row> {
  const pinRef = useRef<Pin | null>(null);
  const scrollOffsetRef = useRef(0);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Returns the offset of `pin` if a layout change has moved it within `list`, otherwise null. */
  function getCorrectedOffset(list: FlashListRef<Row>, pin: Pin): number | null {
    const offset = getPinOffset(list, pin);
    if (isAtOffset(offset)) pin.reachedOffset = offset;
    return pin.reachedOffset === offset ? null : offset;
  }

  function isAtOffset(offset: number): boolean {
    return Math.abs(scrollOffsetRef.current - offset) <= OFFSET_TOLERANCE;
  }

  // By the next frame, FlashList's own offset correction has run and cannot add to this one.
  function scheduleAlignment(): void {
    if (!pinRef.current) return;
    requestAnimationFrame(() => {
      const list = listRef.current;
      const pin = pinRef.current;
      if (!list || !pin) return;
      const offset = getCorrectedOffset(list, pin);
      if (offset !== null) list.scrollToOffset({ offset, animated: false });
    });
  }

  function pinRow(rowIndex: number, offsetInRow = 0): void {
    const viewOffset = Math.max(offsetInRow, rowIndex > 0 ? ROW_INSET : 0);
    clearTimeout(idleTimerRef.current);
    pinRef.current = { rowIndex, offsetInRow: viewOffset, reachedOffset: null };
    void listRef.current?.scrollToIndex({ index: rowIndex, viewOffset, animated: false });
    scheduleAlignment();
  }

  function pinTopRow(): void {
    const list = listRef.current;
    if (!list) return;
    const rowIndex = Math.max(0, list.getFirstVisibleIndex());
    const offsetInRow = scrollOffsetRef.current - (list.getLayout(rowIndex)?.y ?? 0);
    const pin: Pin = { rowIndex, offsetInRow, reachedOffset: null };
    pinRef.current = { ...pin, reachedOffset: getPinOffset(list, pin) };
    onUserScroll(rowIndex);
  }

  function releasePin(): void {
    pinRef.current = null;
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(pinTopRow, SCROLL_IDLE_TIMEOUT_MS);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    const pin = pinRef.current;
    if (!list) return;
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    if (pin && getCorrectedOffset(list, pin) !== null) return scheduleAlignment();
    if (pin && isAtOffset(getPinOffset(list, pin))) return;
    releasePin();
    onUserScroll(Math.max(0, list.getFirstVisibleIndex()));
  }

  return {
    pinRow,
    listProps: {
      onScroll: handleScroll,
      onScrollBeginDrag: releasePin,
      onCommitLayoutEffect: scheduleAlignment,
    },
  };
}
