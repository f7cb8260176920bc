import type { ReactNode } from 'react';

import { computeCodeLayout } from '@/lib/features/watch/codeLayout';
import { getCodePathData } from '@/lib/features/watch/codePath';
import type { WatchCode } from '@/lib/features/watch/messages';

import styles from './watch.module.css';

/** A 45 mm watch, in pixels. */
const SCREEN = { width: 396, height: 484 };
const MAX_FULL_SIZE_LABEL_LENGTH = 22;

export function WatchCodeView({ code }: { code: WatchCode }): ReactNode {
  const layout = computeCodeLayout(code, SCREEN);
  const path = getCodePathData(code, layout);

  return (
    <>
      <svg
        className={styles.code}
        viewBox={`0 0 ${SCREEN.width} ${SCREEN.height}`}
        role="img"
        aria-label={code.label}
        data-testid="watch-code"
      >
        <path d={path} />
      </svg>
      <span
        className={layout.labelPosition === 'below' ? styles.codeLabel : styles.sideCodeLabel}
        style={{ fontSize: code.label.length > MAX_FULL_SIZE_LABEL_LENGTH ? 12 : 15 }}
      >
        {code.label}
      </span>
    </>
  );
}
