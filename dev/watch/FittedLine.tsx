import { type ReactNode, use, useLayoutEffect, useRef } from 'react';

import { ScreenSizeContext } from './ScreenSizeContext';
import styles from './watch.module.css';

const MIN_SCALE_FACTOR = 0.7;

interface FittedLineProps {
  text: string;
  className?: string;
}

/** Shrinks `text` to fit one line before it truncates it, like SwiftUI's `minimumScaleFactor`. */
export function FittedLine({ text, className = '' }: FittedLineProps): ReactNode {
  const ref = useRef<HTMLSpanElement>(null);
  const screenSize = use(ScreenSizeContext);

  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    element.style.fontSize = '';
    const { clientWidth, scrollWidth } = element;
    if (scrollWidth <= clientWidth) return;
    const scaleFactor = Math.max(clientWidth / scrollWidth, MIN_SCALE_FACTOR);
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    element.style.fontSize = `${Math.floor(fontSize * scaleFactor)}px`;
  }, [text, screenSize]);

  return (
    <span ref={ref} className={`${styles.fittedLine} ${className}`} dir="auto">
      {text}
    </span>
  );
}
