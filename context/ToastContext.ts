import { createContext } from 'react';

export interface Toast {
  message: string;
  /** Without a tone, the toast confirms an action. */
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Replaces the current toast. Null dismisses it. */
export const ToastContext = createContext<((toast: Toast | null) => void) | null>(null);
