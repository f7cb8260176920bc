import type { ReactNode } from 'react';

import type { CodeCaption } from '@/lib/features/watch/codeCaption';
import { computeCodeLayout } from '@/lib/features/watch/codeLayout';
import { getCodePathData } from '@/lib/features/watch/codePath';
import type { WatchCode } from '@/lib/features/watch/messages';

import styles from './watchItem.module.css';

/** A 45 mm watch, in pixels. */
const SCREEN = { width: 396, height: 484 };
const MAX_FULL_SIZE_LINE_LENGTH = 22;

interface WatchCodeViewProps {
  code: WatchCode;
  caption: CodeCaption;
}

export function WatchCodeView({ code, caption }: WatchCodeViewProps): ReactNode {
  const layout = computeCodeLayout(code, SCREEN, caption.detail !== '');
  const lines =
    layout.labelPosition === 'below' ? [caption.singleLine] : [caption.title, caption.detail];

  return (
    <>
      <svg
        className={styles.code}
        viewBox={`0 0 ${SCREEN.width} ${SCREEN.height}`}
        role="img"
        aria-label={caption.title}
        data-testid="watch-code"
      >
        <path d={getCodePathData(code, layout)} />
      </svg>
      <div className={layout.labelPosition === 'beside' ? styles.sideCaption : styles.caption}>
        {lines.map((line, index) => (
          <span
            key={index}
            dir="auto"
            className={line.length > MAX_FULL_SIZE_LINE_LENGTH ? styles.longLine : undefined}
          >
            {line}
          </span>
        ))}
      </div>
    </>
  );
}
