import { useAction } from '@/hooks/useAction';

interface SheetSubmit {
  /** Runs `write`, then closes the sheet. After a failure it shows a toast, and the sheet stays. */
  submit: (write: () => Promise<void>) => void;
  isPending: boolean;
}

export function useSheetSubmit(onClose: () => void): SheetSubmit {
  const { runAction, isPending } = useAction();
  return { submit: (write) => void runAction(() => write().then(onClose)), isPending };
}
