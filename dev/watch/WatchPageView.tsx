import { type MouseEvent, type PointerEvent, type ReactNode, useState } from 'react';
import { flushSync } from 'react-dom';

import type { Tiles } from '@/lib/features/watch/itemContent';

import { watchStrings } from './core/watchStrings';
import { useSavedScroll } from './savedOffsets';
import styles from './watchItem.module.css';

const MAX_ZOOM = 3;

interface WatchPageViewProps {
  tiles: Tiles;
  name: string;
  offsetKey: string;
  /** Is absent if the item has no other screen. */
  onShowContents?: () => void;
}

/** Stacks `tiles`. The mouse wheel scrolls them in place of the Digital Crown. */
export function WatchPageView(props: WatchPageViewProps): ReactNode {
  const { tiles, name, offsetKey, onShowContents } = props;
  const [zoom, setZoom] = useState(1);
  const scrollProps = useSavedScroll(offsetKey);

  /** Advances `zoom`, and keeps the point at `clientX` and `clientY` under the pointer. */
  function changeZoom({ currentTarget: element, clientX, clientY }: MouseEvent): void {
    const nextZoom = (zoom % MAX_ZOOM) + 1;
    const { left, top } = element.getBoundingClientRect();
    const scaleOffset = (offset: number, pointerOffset: number): number =>
      ((offset + pointerOffset) * nextZoom) / zoom - pointerOffset;
    const x = scaleOffset(element.scrollLeft, clientX - left);
    const y = scaleOffset(element.scrollTop, clientY - top);
    flushSync(() => setZoom(nextZoom));
    element.scrollTo(x, y);
  }

  function panPage({ buttons, currentTarget, movementX, movementY }: PointerEvent): void {
    if (buttons !== 0) currentTarget.scrollBy(-movementX, -movementY);
  }

  return (
    <div
      {...scrollProps}
      className={styles.page}
      tabIndex={0}
      onDoubleClick={changeZoom}
      // A drag on a zoomed page pans, so it must not start a swipe.
      onPointerDown={(event) => zoom > 1 && event.stopPropagation()}
      onPointerMove={panPage}
    >
      <div
        role="img"
        aria-label={name}
        data-testid="watch-page"
        style={{ width: `${zoom * 100}%` }}
      >
        {tiles.map(({ jpegBase64, w, h }, index) => (
          <img
            key={index}
            src={`data:image/jpeg;base64,${jpegBase64}`}
            alt=""
            draggable={false}
            style={{ aspectRatio: w / h }}
          />
        ))}
      </div>
      {onShowContents && zoom === 1 && (
        <button className={styles.contentsButton} onClick={onShowContents}>
          {watchStrings.contents}
        </button>
      )}
    </div>
  );
}
