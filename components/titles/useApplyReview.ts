import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { applyReview, undoReview, type Review } from '@/lib/features/titles/reviewSuggestions';
import { commonStrings, titleStrings } from '@/lib/i18n/strings';

/** Returns a function that applies a review, and confirms it in a toast with Undo. */
export function useApplyReview(): (review: Review) => Promise<void> {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction } = useAction();

  return async (review) => {
    const appliedReview = await applyReview(runtime, review);
    showToast({
      message:
        review.titles.length > 0
          ? titleStrings.formatRenamed(appliedReview.titles.length)
          : titleStrings.formatDismissed(review.dismissedIds.length),
      action: {
        label: commonStrings.undo,
        onPress: () => void runAction(() => undoReview(runtime, appliedReview)),
      },
    });
  };
}
