import { type ReactNode, useLayoutEffect, useRef } from 'react';

import styles from './watch.module.css';

const scrollOffsets = new Map<string, number>();

interface WatchTextViewProps {
  text: string;
  /** Text that is shown again under the same key reopens where it was left. */
  offsetKey: string;
}

export function WatchTextView({ text, offsetKey }: WatchTextViewProps): ReactNode {
  const elementRef = useRef<HTMLParagraphElement>(null);

  useLayoutEffect(() => {
    elementRef.current?.scrollTo({ top: scrollOffsets.get(offsetKey) ?? 0 });
  }, [offsetKey]);

  return (
    <p
      ref={elementRef}
      className={styles.text}
      dir="auto"
      tabIndex={0}
      data-testid="watch-text"
      onScroll={({ currentTarget }) => scrollOffsets.set(offsetKey, currentTarget.scrollTop)}
    >
      {text}
    </p>
  );
}
