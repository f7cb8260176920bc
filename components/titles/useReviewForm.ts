import { useMemo, useState } from 'react';

import type { Review } from '@/lib/features/titles/reviewSuggestions';
import type { TitleSuggestion } from '@/lib/features/titles/suggestionRows';

interface ReviewForm {
  /** The suggestions, each with its edited title if it has one. */
  items: TitleSuggestion[];
  review: Review;
  uncheckedIds: ReadonlySet<string>;
  hasEdits: boolean;
  setChecked: (documentIds: readonly string[], isChecked: boolean) => void;
  /** Also checks the checkbox of `documentId`. */
  setTitle: (documentId: string, title: string) => void;
}

/** Keeps the user's edits separate from `suggestions`, which grow while recognition runs. */
export function useReviewForm(suggestions: readonly TitleSuggestion[] | undefined): ReviewForm {
  const [uncheckedIds, setUncheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [editedTitles, setEditedTitles] = useState<ReadonlyMap<string, string>>(new Map());
  const items = useMemo(
    () =>
      (suggestions ?? []).map((suggestion) => {
        const title = editedTitles.get(suggestion.documentId);
        return title === undefined ? suggestion : { ...suggestion, title };
      }),
    [suggestions, editedTitles],
  );

  function setChecked(documentIds: readonly string[], isChecked: boolean): void {
    setUncheckedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of documentIds) {
        if (isChecked) nextIds.delete(id);
        else nextIds.add(id);
      }
      return nextIds;
    });
  }

  return {
    items,
    review: {
      titles: items.filter(({ documentId }) => !uncheckedIds.has(documentId)),
      dismissedIds: [...uncheckedIds],
    },
    uncheckedIds,
    hasEdits: editedTitles.size > 0,
    setChecked,
    setTitle(documentId, title) {
      setEditedTitles((previousTitles) => new Map(previousTitles).set(documentId, title));
      setChecked([documentId], true);
    },
  };
}
