import { useRouter } from 'expo-router';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { openEditDraft } from '@/lib/store/draftThunks';

/** Returns a function that opens Page Review on a saved document. */
export function useEditPages(): (documentId: string) => void {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { runAction } = useAction();

  return (documentId) =>
    void runAction(async () => {
      const draftId = await dispatch(openEditDraft(documentId));
      router.navigate(getReviewRoute(draftId));
    });
}
