import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { IconButton } from '@/components/IconButton';
import { useHoldShares } from '@/components/import/useHoldShares';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { clamp } from '@/lib/foundation/math/clamp';
import type { PageImage } from '@/lib/features/pages/page';
import { commonStrings } from '@/lib/i18n/common';
import { detailStrings as strings } from '@/lib/i18n/detail';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';
import { useSuggestTitleQuery } from '@/lib/store/documentsApi';

import { CodesTab } from './codes/CodesTab';
import { DetailTabs, type DetailTab } from './DetailTabs';
import { DetailToolbar } from './DetailToolbar';
import { FavoriteButton } from './FavoriteButton';
import { InfoFormActions } from './info/InfoFormActions';
import { InfoTab } from './info/InfoTab';
import { useInfoForm } from './info/useInfoForm';
import { GoToPageSheet } from './pages/GoToPageSheet';
import { PageCarousel } from './pages/PageCarousel';
import { PageViewer } from './pages/PageViewer';
import { TextTab } from './text/TextTab';
import type { FindRequest } from './text/useFindInPages';
import { TitleSuggestion } from './TitleSuggestion';

interface DocumentDetailProps {
  document: LibraryDocument;
  pages: PageImage[];
  initialPageIndex: number;
  /** The Library's search query, to mark in the text. */
  searchQuery: string | undefined;
  onDelete: () => void;
}

function useCategoryName(categoryId: string | null): string {
  const { data: categories } = useListCategoriesQuery();
  return categories?.find(({ id }) => id === categoryId)?.name ?? commonStrings.uncategorized;
}

function useSuggestedTitle({ id, hasDefaultTitle }: LibraryDocument): string | null {
  const { title } = useSuggestTitleQuery(id, {
    skip: !hasDefaultTitle,
    selectFromResult: ({ data }) => ({ title: data ?? null }),
  });
  return hasDefaultTitle ? title : null;
}

export function DocumentDetail({
  document,
  pages,
  initialPageIndex,
  searchQuery,
  onDelete,
}: DocumentDetailProps): ReactNode {
  const navigation = useNavigation();
  const categoryName = useCategoryName(document.categoryId);
  const suggestedTitle = useSuggestedTitle(document);
  // With the keyboard open, a small screen has room for the tab's content only.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [tab, setTab] = useState<DetailTab>('text');
  const [chosenPageIndex, setPageIndex] = useState(initialPageIndex);
  const [findRequest, setFindRequest] = useState<FindRequest | null>(
    searchQuery ? { text: searchQuery, mode: 'words', startPageIndex: initialPageIndex } : null,
  );
  const [isCarouselShown, setIsCarouselShown] = useState(true);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [isGoToPageOpen, setIsGoToPageOpen] = useState(false);
  const [isSuggestionDismissed, setIsSuggestionDismissed] = useState(false);
  // Set while the user is asked whether to discard. `nextAction` is the navigation that waits.
  const [discardRequest, setDiscardRequest] = useState<{ nextAction?: NavigationAction } | null>(
    null,
  );
  const form = useInfoForm(document, () => setTab('info'));
  // Edit Pages can remove the chosen page.
  const pageIndex = clamp(chosenPageIndex, 0, pages.length - 1);
  const openViewer = useCallback(() => setIsViewerOpen(true), []);
  const openGoToPage = useCallback(() => setIsGoToPageOpen(true), []);

  useHoldShares(form.isDirty);
  usePreventRemove(isViewerOpen || form.isDirty, ({ data }) => {
    if (isViewerOpen) setIsViewerOpen(false);
    else setDiscardRequest({ nextAction: data.action });
  });

  function openFind(): void {
    setTab('text');
    setFindRequest({ text: '', mode: 'phrase', startPageIndex: pageIndex });
  }

  function discardChanges(): void {
    form.discardChanges();
    setDiscardRequest(null);
    if (discardRequest?.nextAction) navigation.dispatch(discardRequest.nextAction);
  }

  const isSuggestionShown =
    !isSuggestionDismissed && tab !== 'info' && findRequest?.mode !== 'phrase';

  return (
    <>
      <View aria-hidden={isViewerOpen} collapsable={false} style={styles.fill}>
        <ScreenScaffold
          title={document.title}
          subtitle={strings.subtitle(categoryName, document.pageCount)}
          leading="back"
          actions={
            <View style={styles.actions}>
              <IconButton label={strings.find} icon="magnify" onPress={openFind} />
              <FavoriteButton document={document} />
            </View>
          }
          footer={
            form.isDirty ? (
              <InfoFormActions form={form} onCancel={() => setDiscardRequest({})} />
            ) : (
              !isKeyboardVisible && <DetailToolbar document={document} onDelete={onDelete} />
            )
          }
        >
          {isCarouselShown && !isKeyboardVisible && pages.length > 0 && (
            <PageCarousel
              pages={pages}
              pageIndex={pageIndex}
              onPageChange={setPageIndex}
              onGoToPage={openGoToPage}
              onOpenViewer={openViewer}
            />
          )}
          {!isKeyboardVisible && (
            <DetailTabs
              documentId={document.id}
              tab={tab}
              onChange={setTab}
              isCarouselShown={isCarouselShown}
              onToggleCarousel={() => setIsCarouselShown(!isCarouselShown)}
            />
          )}
          {suggestedTitle !== null && isSuggestionShown && (
            <TitleSuggestion
              documentId={document.id}
              title={suggestedTitle}
              onDismiss={() => setIsSuggestionDismissed(true)}
            />
          )}
          {tab === 'text' && (
            <TextTab
              documentId={document.id}
              pageIndex={pageIndex}
              onPageChange={setPageIndex}
              findRequest={findRequest}
              onFindRequestChange={setFindRequest}
            />
          )}
          {tab === 'codes' && <CodesTab document={document} pages={pages} />}
          {tab === 'info' && (
            <InfoTab document={document} control={form.control} titleSuggestion={suggestedTitle} />
          )}
        </ScreenScaffold>
      </View>
      {isViewerOpen && (
        <PageViewer
          title={document.title}
          pages={pages}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          onGoToPage={openGoToPage}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
      {isGoToPageOpen && (
        <GoToPageSheet
          pages={pages}
          pageIndex={pageIndex}
          onSelect={(index) => {
            setPageIndex(index);
            setIsGoToPageOpen(false);
          }}
          onClose={() => setIsGoToPageOpen(false)}
        />
      )}
      {discardRequest && (
        <ConfirmationSheet
          title={commonStrings.discardChangesTitle}
          message={strings.discardMessage}
          icon="pencil-off-outline"
          confirmLabel={commonStrings.discard}
          cancelLabel={commonStrings.keepEditing}
          onConfirm={discardChanges}
          onCancel={() => setDiscardRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, actions: { flexDirection: 'row' } });
