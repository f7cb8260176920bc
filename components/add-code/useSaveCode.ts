import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import { addTypedCode, createCodeDocument } from '@/lib/features/wallet/typedCodes';
import { addCodeStrings as strings } from '@/lib/i18n/strings';
import { getDocumentRoute, routes, type AddCodeParameters } from '@/lib/navigation/routes';

interface CodeSaver {
  /** Resolves with false if the document already has `code`. `info` is for a new document. */
  saveCode(code: EncodedCode, info: { title: string; hasDefaultTitle: boolean }): Promise<boolean>;
  isSaved: boolean;
}

/**
 * Saves a code to `documentId`, or as a new document if that is undefined. It navigates only after
 * `isSaved` has rendered, which disables the screen's discard confirmation.
 */
export function useSaveCode({ documentId, pageId }: AddCodeParameters): CodeSaver {
  const runtime = useRuntime();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const [savedDocumentId, setSavedDocumentId] = useState<string | null>(null);

  const leaveScreen = useEffectEvent((id: string) => {
    runtime.haptics.play('success');
    if (documentId === undefined) {
      router.dismissTo(routes.library);
      router.push(getDocumentRoute(id, { tab: 'codes' }));
    } else {
      showToast({ message: strings.added });
      goBack();
    }
  });

  useEffect(() => {
    if (savedDocumentId !== null) leaveScreen(savedDocumentId);
  }, [savedDocumentId]);

  return {
    async saveCode(code, info) {
      if (documentId === undefined) {
        setSavedDocumentId(await createCodeDocument(runtime, code, info));
        return true;
      }
      const isAdded = await addTypedCode(runtime, code, { documentId, pageId });
      if (isAdded) setSavedDocumentId(documentId);
      return isAdded;
    },
    isSaved: savedDocumentId !== null,
  };
}
