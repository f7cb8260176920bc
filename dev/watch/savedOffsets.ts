import { type RefObject, type UIEvent, useLayoutEffect, useRef } from 'react';

/** The last screen index of each item, and the scroll offset of each screen. A reload clears it. */
export const savedOffsets = new Map<string, number>();

interface ScrollProps {
  ref: RefObject<HTMLDivElement | null>;
  onScroll: (event: UIEvent<HTMLDivElement>) => void;
}

/** Returns the props of an element that reopens at the scroll offset saved under `key`. */
export function useSavedScroll(key: string): ScrollProps {
  const ref = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    ref.current?.scrollTo({ top: savedOffsets.get(key) ?? 0 });
  }, [key]);

  return { ref, onScroll: ({ currentTarget }) => savedOffsets.set(key, currentTarget.scrollTop) };
}
