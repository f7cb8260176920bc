import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { restoreDocuments } from '@/lib/features/trash/trashActions';
import { trashStrings } from '@/lib/i18n/strings';

/** Returns the handler of Undo and Restore. It can be called after its component has unmounted. */
export function useRestoreDocuments(): (documentIds: readonly string[]) => void {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction } = useAction();

  return (documentIds) =>
    void runAction(async () => {
      await restoreDocuments(runtime, documentIds);
      runtime.haptics.play('success');
      showToast({ message: trashStrings.formatRestored(documentIds.length) });
    });
}
