import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAppDispatch } from '@/hooks/useStore';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import type { Draft } from '@/lib/features/drafts/draft';
import { getDefaultInfo } from '@/lib/features/drafts/draftTitles';
import { editDraft } from '@/lib/store/draftThunks';

/**
 * Creates a form that writes each change to `draft.info`, so that it persists across navigation and
 * restarts. The title is validated only if `hasTitleField`.
 */
export function useDraftInfoForm(
  draft: Draft,
  hasTitleField: boolean,
): UseFormReturn<DocumentInfo> {
  const dispatch = useAppDispatch();
  const defaultInfo = getDefaultInfo(draft);
  const validateInfo = zodResolver(documentInfoSchema);
  const form = useForm<DocumentInfo>({
    defaultValues: { ...defaultInfo, ...draft.info },
    // An invalid title must not block saving while its field is hidden.
    resolver: (info, context, options) =>
      validateInfo(hasTitleField ? info : { ...info, title: defaultInfo.title }, context, options),
    mode: 'onChange',
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The form mutates `values`, and the store freezes what it receives.
        callback: ({ values }) =>
          void dispatch(editDraft(draft.id, { type: 'setInfo', info: { ...values } })),
      }),
    [subscribe, dispatch, draft.id],
  );

  return form;
}
