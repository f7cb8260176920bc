import { useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DocumentInfoFields } from '@/components/document-form/DocumentInfoFields';
import { MissingDraftScreen } from '@/components/review/MissingDraftScreen';
import { SaveFailureAlert } from '@/components/review/SaveFailureAlert';
import { UnstoredEditAlert } from '@/components/review/UnstoredEditAlert';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { ScrollingContent } from '@/components/ScrollingContent';
import { useDraftSession } from '@/hooks/useDraftSession';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { getFileTitle } from '@/lib/features/drafts/draftTitles';
import { saveDraft, saveSeparateDocuments } from '@/lib/features/drafts/saveDraft';
import { planSeparateDocuments } from '@/lib/features/drafts/separateDocuments';
import { captureStrings, commonStrings } from '@/lib/i18n/strings';
import { getDocumentRoute, routes } from '@/lib/navigation/routes';
import { canSaveDraft } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';
import { editDraft } from '@/lib/store/draftThunks';

import { PageStack } from './PageStack';
import { SaveModeOptions } from './SaveModeOptions';
import { useDraftInfoForm } from './useDraftInfoForm';

export function DocumentInfoScreen(): ReactNode {
  const session = useDraftSession();
  const isNewDocument = session?.draft.documentId === null;
  return isNewDocument ? <DocumentInfoForm session={session} /> : <MissingDraftScreen />;
}

function DocumentInfoForm({ session }: { session: DraftSession }): ReactNode {
  const { draft } = session;
  const router = useRouter();
  const showToast = useShowToast();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const { usesFileNames } = draft.saveMode;
  const plans = planSeparateDocuments(
    draft,
    usesFileNames,
    usesFileNames ? undefined : draft.info?.title,
  );
  // Deleting pages can reduce `plans` to one document, which hides the switch.
  const isSeparate = draft.saveMode.isSeparate && plans.length > 1;
  const hasTitleField = !(isSeparate && usesFileNames);
  const { control, handleSubmit } = useDraftInfoForm(draft, hasTitleField);

  // A back navigation during the save would open Page Review for a draft that no longer exists.
  usePreventRemove(session.status === 'saving', () => undefined);

  const { runSave, failure } = useSaveDraft<string[]>(draft.id, (documentIds) => {
    const [documentId] = documentIds;
    router.dismissTo(routes.library);
    if (documentId && documentIds.length === 1) router.push(getDocumentRoute(documentId));
    else showToast({ message: captureStrings.formatDocumentsSaved(documentIds.length) });
  });

  function saveWithInfo(info: DocumentInfo): Promise<void> {
    return runSave(async (runtime, currentDraft) =>
      isSeparate
        ? saveSeparateDocuments(runtime, currentDraft, info, usesFileNames)
        : [await saveDraft(runtime, currentDraft, info)],
    );
  }

  return (
    <ScreenScaffold
      title={captureStrings.infoTitle}
      leading="back"
      footer={
        <>
          {failure ? (
            <SaveFailureAlert error={failure.error} session={session} />
          ) : (
            <UnstoredEditAlert session={session} />
          )}
          <Button
            label={commonStrings.save}
            icon="check"
            isDisabled={!canSaveDraft(session)}
            isPending={session.status !== 'open'}
            onPress={() => void handleSubmit(saveWithInfo)()}
          />
        </>
      }
    >
      <ScrollingContent>
        {!isLargeText && <PageStack pages={draft.pages} />}
        {plans.length > 1 && (
          <SaveModeOptions
            plans={plans}
            draft={draft}
            onChange={(saveMode) =>
              void dispatch(editDraft(draft.id, { type: 'setSaveMode', saveMode }))
            }
          />
        )}
        <DocumentInfoFields
          control={control}
          titleSuggestion={getFileTitle(draft, draft.pages)}
          hasTitleField={hasTitleField}
        />
      </ScrollingContent>
    </ScreenScaffold>
  );
}
