import type { ReactNode } from 'react';

/** Mounted beside the navigator, and only while the app is unlocked. */
export function ImportListener(): ReactNode {
  return null;
}
