import { usePathname, useRouter } from 'expo-router';

import type { ImportSource } from '@/lib/features/import/addIncomingFiles';
import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { routes } from '@/lib/navigation/routes';
import type { IncomingFile } from '@/lib/services/fileStore';
import { addFiles, openNewDraft } from '@/lib/store/importThunks';

import { useAppDispatch } from './useStore';

/**
 * Returns a function that imports files into the draft `draftId`, or into a new draft, and shows
 * that draft's Page Review. It removes the Scan screen from the stack.
 */
export function useAddPages(
  draftId?: string,
): (files: readonly IncomingFile[], source: ImportSource) => void {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const isOnScanScreen = usePathname() === routes.scan;

  return (files, source) => {
    const targetId = draftId ?? dispatch(openNewDraft());
    void dispatch(addFiles(targetId, files, source));

    if (draftId !== undefined) {
      if (isOnScanScreen) router.back();
    } else if (isOnScanScreen) {
      router.replace(getReviewRoute(targetId));
    } else {
      router.push(getReviewRoute(targetId));
    }
  };
}
