import { type ReactNode, use } from 'react';

import type { CodeCaption } from '@/lib/features/watch/codeCaption';
import { computeCodeLayout } from '@/lib/features/watch/codeLayout';
import { getCodePathData } from '@/lib/features/watch/codePath';
import type { WatchCode } from '@/lib/features/watch/messages';

import { FittedLine } from './FittedLine';
import { ScreenSizeContext } from './ScreenSizeContext';
import styles from './watchItem.module.css';

interface WatchCodeViewProps {
  code: WatchCode;
  caption: CodeCaption;
}

export function WatchCodeView({ code, caption }: WatchCodeViewProps): ReactNode {
  const screenSize = use(ScreenSizeContext);
  const layout = computeCodeLayout(code, screenSize, caption.detail !== '');
  const lines =
    layout.labelPosition === 'below' ? [caption.singleLine] : [caption.title, caption.detail];

  return (
    <>
      <svg
        className={styles.code}
        viewBox={`0 0 ${screenSize.width} ${screenSize.height}`}
        role="img"
        aria-label={caption.title}
        data-testid="watch-code"
      >
        <path d={getCodePathData(code, layout)} />
      </svg>
      <div className={layout.labelPosition === 'beside' ? styles.sideCaption : styles.caption}>
        {lines.map((line, index) => (
          <FittedLine key={index} text={line} />
        ))}
      </div>
    </>
  );
}
