import { type PointerEvent, type ReactNode, useState } from 'react';

import type { WatchPage } from '@/lib/features/watch/messages';
import { clamp } from '@/lib/foundation/math/clamp';

import styles from './watch.module.css';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 3;
const ZOOM_PER_WHEEL_PIXEL = 0.004;

/** The mouse wheel stands in for the Digital Crown. */
export function WatchPageView({ page, label }: { page: WatchPage; label: string }): ReactNode {
  const [zoom, setZoom] = useState(1);
  // The point that stays fixed while zooming, in fractions of the screen.
  const [origin, setOrigin] = useState({ x: 0.5, y: 0.5 });

  function panPage({ buttons, currentTarget, movementX, movementY }: PointerEvent): void {
    if (buttons === 0 || zoom === 1) return;
    const { clientWidth, clientHeight } = currentTarget;
    setOrigin(({ x, y }) => ({
      x: clamp(x - movementX / (clientWidth * (zoom - 1)), 0, 1),
      y: clamp(y - movementY / (clientHeight * (zoom - 1)), 0, 1),
    }));
  }

  return (
    <div
      className={styles.page}
      onWheel={({ deltaY }) => setZoom(clamp(zoom - deltaY * ZOOM_PER_WHEEL_PIXEL, 1, MAX_ZOOM))}
      onDoubleClick={() => setZoom(zoom === 1 ? DOUBLE_TAP_ZOOM : 1)}
      // A drag on a zoomed page pans, so it must not start a swipe.
      onPointerDown={(event) => zoom > 1 && event.stopPropagation()}
      onPointerMove={panPage}
    >
      <img
        src={`data:image/jpeg;base64,${page.jpegBase64}`}
        alt={label}
        draggable={false}
        data-testid="watch-page"
        style={{ scale: String(zoom), transformOrigin: `${origin.x * 100}% ${origin.y * 100}%` }}
      />
    </div>
  );
}
