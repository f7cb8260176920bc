import { ToastContext, type Toast } from '@/context/ToastContext';

import { useRequiredContext } from './useRequiredContext';

export function useShowToast(): (toast: Toast | null) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
