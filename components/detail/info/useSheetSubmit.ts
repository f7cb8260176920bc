import { useAction } from '@/hooks/useAction';

interface SheetSubmit {
  /** Runs `write`, then calls `onClose`. If `write` rejects, it shows a toast instead. */
  submitChange: (write: () => Promise<void>) => void;
  isPending: boolean;
}

export function useSheetSubmit(onClose: () => void): SheetSubmit {
  const { runAction, isPending } = useAction();
  return { submitChange: (write) => void runAction(() => write().then(onClose)), isPending };
}
