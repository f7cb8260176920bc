import { type ReactNode, useMemo } from 'react';

import { listTextBlocks } from './core/textBlocks';
import { useSavedScroll } from './savedOffsets';
import styles from './watchItem.module.css';

interface WatchTextViewProps {
  text: string;
  offsetKey: string;
}

export function WatchTextView({ text, offsetKey }: WatchTextViewProps): ReactNode {
  const blocks = useMemo(() => listTextBlocks(text), [text]);
  const scrollProps = useSavedScroll(offsetKey);

  return (
    <div {...scrollProps} className={styles.text} tabIndex={0} data-testid="watch-text">
      {blocks.map((block) => (
        <p
          key={block.id}
          className={block.kind === 'pageHeading' ? styles.pageHeading : undefined}
          dir="auto"
        >
          {block.marker && <span className={styles.marker}>{block.marker} </span>}
          {block.text}
        </p>
      ))}
    </div>
  );
}
