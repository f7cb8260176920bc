import { createContext } from 'react';

export interface Toast {
  message: string;
  /** If undefined, the toast is a success confirmation. */
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Replaces the current toast. Null dismisses it. */
export const ToastContext = createContext<((toast: Toast | null) => void) | null>(null);
