import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DiscardChangesSheet } from '@/components/DiscardChangesSheet';
import { IconButton } from '@/components/IconButton';
import { useDeferShares } from '@/components/import/useDeferShares';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { WatchStatusBanner } from '@/components/watch/WatchStatusBanner';
import type { LibraryDocument } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import type { FindQuery } from '@/lib/features/reading/findInPages';
import { commonStrings, detailStrings as strings } from '@/lib/i18n/strings';
import type { DetailParameters, DetailTab } from '@/lib/navigation/routes';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';
import { useGetStoredSuggestionQuery } from '@/lib/store/titlesApi';

import { CodesTab } from './codes/CodesTab';
import { DetailTabs } from './DetailTabs';
import { DetailToolbar } from './DetailToolbar';
import { FavoriteButton } from './FavoriteButton';
import { InfoFormActions } from './info/InfoFormActions';
import { InfoTab } from './info/InfoTab';
import { useInfoForm } from './info/useInfoForm';
import { GoToPageSheet } from './pages/GoToPageSheet';
import { PageCarousel } from './pages/PageCarousel';
import { PageStrip } from './pages/PageStrip';
import { PageViewer } from './pages/PageViewer';
import { FindBar } from './text/FindBar';
import { TextTab } from './text/TextTab';
import { TitleSuggestion } from './TitleSuggestion';
import { useFind } from './useFind';
import { useReadingPosition } from './useReadingPosition';

interface DocumentDetailProps {
  document: LibraryDocument;
  pages: PageImage[];
  /** Read only at mount. */
  parameters: DetailParameters;
  /** Read only at mount, so that the tab does not change when recognition finishes. */
  isMainlyCodes: boolean;
  onDelete: () => void;
}

function useCategoryName(categoryId: string | null): string {
  const { data: categories } = useListCategoriesQuery();
  return categories?.find(({ id }) => id === categoryId)?.name ?? commonStrings.uncategorized;
}

function getInitialTab({ tab, pageId }: DetailParameters, isMainlyCodes: boolean): DetailTab {
  return tab ?? (isMainlyCodes && pageId === undefined ? 'codes' : 'text');
}

/**
 * Returns null unless `tab` is `text`: for a search result that matched a code or a note, `query`
 * must not change the current page.
 */
function getInitialQuery({ query, match }: DetailParameters, tab: DetailTab): FindQuery | null {
  return query && tab === 'text'
    ? { text: query, mode: match === 'similar' ? 'similar' : 'words' }
    : null;
}

export function DocumentDetail({
  document,
  pages,
  parameters,
  isMainlyCodes,
  onDelete,
}: DocumentDetailProps): ReactNode {
  const navigation = useNavigation();
  const categoryName = useCategoryName(document.categoryId);
  const { data: suggestion } = useGetStoredSuggestionQuery(document.id);
  const suggestedTitle = document.hasDefaultTitle ? (suggestion?.title ?? null) : null;
  // While the keyboard is visible, a small screen fits only the tab's content.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [tab, setTab] = useState(getInitialTab(parameters, isMainlyCodes));
  // A search result keeps the carousel, which shows the page that matched.
  const [hasPageStrip] = useState(isMainlyCodes && tab === 'codes' && !parameters.pageId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const position = useReadingPosition(pages, parameters.pageId, isViewerOpen);
  const { pageIndex, goToPage } = position;
  const [findQuery, setFindQuery] = useState(getInitialQuery(parameters, tab));
  const find = useFind(document.id, findQuery, position);
  // The carousel would move a matched note of the Info tab out of the viewport.
  const [isCarouselShown, setIsCarouselShown] = useState(tab !== 'info' && !hasPageStrip);
  const [isGoToPageOpen, setIsGoToPageOpen] = useState(false);
  // Set while the discard confirmation is open. `nextAction` is the blocked navigation, if any.
  const [discardRequest, setDiscardRequest] = useState<{ nextAction?: NavigationAction } | null>(
    null,
  );
  const form = useInfoForm(document, () => setTab('info'));
  const openViewer = useCallback(() => setIsViewerOpen(true), []);
  const openGoToPage = useCallback(() => setIsGoToPageOpen(true), []);
  const showCarousel = useCallback(() => setIsCarouselShown(true), []);
  const viewPage = useCallback(
    (index: number) => {
      goToPage(index);
      setIsViewerOpen(true);
    },
    [goToPage],
  );

  useDeferShares(form.isDirty);
  usePreventRemove(isViewerOpen || form.isDirty, ({ data }) => {
    if (isViewerOpen) setIsViewerOpen(false);
    else setDiscardRequest({ nextAction: data.action });
  });

  function openFind(): void {
    setTab('text');
    setFindQuery({ text: '', mode: 'phrase' });
  }

  function discardChanges(): void {
    form.discardChanges();
    setDiscardRequest(null);
    if (discardRequest?.nextAction) navigation.dispatch(discardRequest.nextAction);
  }

  // A query from the Library can match only the title, and then has no `activeMatch`.
  const isFindBarShown =
    tab === 'text' && (findQuery?.mode === 'phrase' || Boolean(find?.activeMatch));
  const isSuggestionShown = !suggestion?.isDismissed && tab !== 'info' && !isFindBarShown;
  const isStripShown = hasPageStrip && !isCarouselShown;

  return (
    <>
      <View aria-hidden={isViewerOpen} collapsable={false} style={styles.fill}>
        <ScreenScaffold
          title={document.title}
          subtitle={strings.formatSubtitle(categoryName, document.pageCount)}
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
              documentId={document.id}
              match={find?.activeMatch}
              pages={pages}
              pageIndex={pageIndex}
              onPageChange={goToPage}
              onGoToPage={openGoToPage}
              onOpenViewer={openViewer}
            />
          )}
          {isStripShown && !isKeyboardVisible && (
            <PageStrip pages={pages} onOpenPage={viewPage} onExpand={showCarousel} />
          )}
          {!isKeyboardVisible && (
            <DetailTabs
              documentId={document.id}
              tab={tab}
              onChange={setTab}
              isCarouselShown={isCarouselShown}
              onToggleCarousel={isStripShown ? null : () => setIsCarouselShown(!isCarouselShown)}
            />
          )}
          {!isKeyboardVisible && !isFindBarShown && <WatchStatusBanner documentId={document.id} />}
          {suggestedTitle !== null && isSuggestionShown && (
            <TitleSuggestion documentId={document.id} title={suggestedTitle} />
          )}
          {findQuery && isFindBarShown && (
            <FindBar
              query={findQuery.text}
              find={find}
              onChangeQuery={(text) => setFindQuery({ text, mode: 'phrase' })}
              onClose={() => setFindQuery(null)}
            />
          )}
          {tab === 'text' && <TextTab documentId={document.id} position={position} find={find} />}
          {tab === 'codes' && (
            <CodesTab
              documentId={document.id}
              pageIndex={pageIndex}
              pages={pages}
              initialCodeId={parameters.codeId}
            />
          )}
          {tab === 'info' && (
            <InfoTab document={document} control={form.control} titleSuggestion={suggestedTitle} />
          )}
        </ScreenScaffold>
      </View>
      {isViewerOpen && (
        <PageViewer
          document={document}
          find={find}
          pages={pages}
          pageIndex={pageIndex}
          onPageChange={goToPage}
          onGoToPage={openGoToPage}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
      {isGoToPageOpen && (
        <GoToPageSheet
          pages={pages}
          pageIndex={pageIndex}
          onSelect={(index) => {
            goToPage(index);
            setIsGoToPageOpen(false);
          }}
          onClose={() => setIsGoToPageOpen(false)}
        />
      )}
      {discardRequest && (
        <DiscardChangesSheet
          message={strings.discardMessage}
          onConfirm={discardChanges}
          onCancel={() => setDiscardRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, actions: { flexDirection: 'row' } });
