import { createContext } from 'react';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);
