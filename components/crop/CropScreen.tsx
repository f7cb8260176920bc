import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/review/DiscardGuard';
import { MissingDraftScreen } from '@/components/review/MissingDraftScreen';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useDraftSession } from '@/hooks/useDraftSession';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch } from '@/hooks/useStore';
import { getFullCrop, normalizeCrop } from '@/lib/features/drafts/cropGeometry';
import type { DraftPage } from '@/lib/features/drafts/draft';
import { cropPage } from '@/lib/features/pages/pageBounds';
import { getEditKey, getRotatedSize, rotateRectangle } from '@/lib/features/pages/pageGeometry';
import { getBoundingBox } from '@/lib/foundation/math/quadrilateral';
import { captureStrings } from '@/lib/i18n/capture';
import { commonStrings } from '@/lib/i18n/common';
import { editDraft } from '@/lib/store/draftThunks';

import { CropCanvas } from './CropCanvas';
import { EdgeStepper } from './EdgeStepper';

export function CropScreen(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  const draft = useDraftSession()?.draft;
  const page = draft?.pages.find(({ id }) => id === pageId);
  if (!draft || !page) return <MissingDraftScreen />;
  return <CropEditor draftId={draft.id} page={page} pageNumber={draft.pages.indexOf(page) + 1} />;
}

interface CropEditorProps {
  draftId: string;
  page: DraftPage;
  pageNumber: number;
}

function CropEditor({ draftId, page, pageNumber }: CropEditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const goBack = useEffectEvent(useGoBack());
  const imageSize = getRotatedSize(page);
  const [crop, setCrop] = useState(
    page.corners ? rotateRectangle(page, getBoundingBox(page.corners)) : getFullCrop(imageSize),
  );
  const [isApplied, setIsApplied] = useState(false);
  const { corners } = cropPage({ ...page, corners: null }, crop);
  const isChanged = getEditKey({ ...page, corners }) !== getEditKey(page);

  // After the render that disables the guard.
  useEffect(() => {
    if (isApplied) goBack();
  }, [isApplied]);

  function applyCrop(): void {
    setIsApplied(true);
    void dispatch(editDraft(draftId, { type: 'setCorners', pageId: page.id, corners }));
  }

  return (
    <ScreenScaffold
      title={captureStrings.cropTitle(pageNumber)}
      leading="close"
      footer={
        <>
          <EdgeStepper crop={crop} imageSize={imageSize} onChange={setCrop} />
          <View style={styles.buttons}>
            <Button
              label={captureStrings.reset}
              icon="restore"
              variant="outlined"
              isDisabled={normalizeCrop(crop, imageSize) === null}
              onPress={() => setCrop(getFullCrop(imageSize))}
              style={styles.button}
            />
            <Button
              label={commonStrings.done}
              icon="check"
              isPending={isApplied}
              onPress={applyCrop}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      <CropCanvas page={page} crop={crop} onChange={setCrop} />
      <DiscardGuard
        isEnabled={isChanged && !isApplied}
        title={captureStrings.discardCropTitle}
        message={captureStrings.discardCropMessage}
      />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 12 },
  button: { flex: 1 },
});
