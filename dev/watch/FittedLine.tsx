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
    let fontSize = parseFloat(getComputedStyle(element).fontSize);
    const minFontSize = Math.ceil(fontSize * MIN_SCALE_FACTOR);
    // Hinting makes the width nonlinear in the font size, so each size is measured.
    while (element.scrollWidth > element.clientWidth && fontSize > minFontSize) {
      fontSize -= 1;
      element.style.fontSize = `${fontSize}px`;
    }
  }, [text, screenSize]);

  return (
    <span ref={ref} className={`${styles.fittedLine} ${className}`} dir="auto">
      {text}
    </span>
  );
}
