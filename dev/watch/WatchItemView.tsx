import { type PointerEvent, type ReactNode, useRef, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import type { UpsertMessage } from '@/lib/features/watch/messages';

import { getScreenName, listItemScreens } from './itemScreens';
import styles from './watch.module.css';
import { WatchCodeView } from './WatchCodeView';
import { WatchMessageScreen } from './WatchMessageScreen';
import { WatchPageView } from './WatchPageView';
import { WatchRow } from './WatchRow';
import { WatchStatusBar } from './WatchStatusBar';
import { WatchTextView } from './WatchTextView';

const MIN_SWIPE_DISTANCE = 40;

interface WatchItemViewProps {
  item: UpsertMessage;
  onBack: () => void;
}

export function WatchItemView({ item, onBack }: WatchItemViewProps): ReactNode {
  const [screenIndex, setScreenIndex] = useState(0);
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const swipeStartX = useRef<number>(null);
  const screens = listItemScreens(item);
  const screen = screens[screenIndex];

  function showScreen(index: number): void {
    if (screens[index]) setScreenIndex(index);
    setIsContentsOpen(false);
  }

  function endSwipe({ clientX }: PointerEvent): void {
    const distance = clientX - (swipeStartX.current ?? clientX);
    swipeStartX.current = null;
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) showScreen(screenIndex - Math.sign(distance));
  }

  if (!screen) {
    return (
      <WatchMessageScreen
        title={item.title}
        onBack={onBack}
        icon="file-hidden"
        message="Nothing to show"
        detail="Choose pages, text or codes on your phone."
      />
    );
  }

  if (isContentsOpen) {
    return (
      <div className={styles.screen}>
        <WatchStatusBar title="Contents" onBack={() => setIsContentsOpen(false)} />
        <div className={styles.list}>
          {screens.map((entry, index) => (
            <WatchRow
              key={index}
              testId="watch-contents-entry"
              kind={entry.kind}
              title={getScreenName(entry)}
              onClick={() => showScreen(index)}
            />
          ))}
        </div>
      </div>
    );
  }

  const isOverPaper = screen.kind === 'code' || screen.kind === 'page';
  const title = screen.kind === 'notes' ? getScreenName(screen) : item.title;

  return (
    <>
      <div
        key={screenIndex}
        className={styles.screen}
        role="group"
        aria-label={getScreenName(screen)}
        onPointerDown={({ clientX }) => (swipeStartX.current = clientX)}
        onPointerUp={endSwipe}
      >
        <WatchStatusBar
          title={isOverPaper ? '' : title}
          onBack={onBack}
          isOverPaper={isOverPaper}
        />
        {screen.kind === 'code' && <WatchCodeView code={screen.code} />}
        {screen.kind === 'page' && (
          <>
            <WatchPageView page={screen.page} label={getScreenName(screen)} />
            <button
              className={styles.pagePill}
              aria-label={`Contents, page ${screen.position} of ${screen.pageCount}`}
              onClick={() => setIsContentsOpen(true)}
            >
              {screen.position} / {screen.pageCount}
            </button>
          </>
        )}
        {!isOverPaper && (
          <WatchTextView
            text={screen.text}
            offsetKey={`${item.itemId}/${item.revision}/${screen.kind}`}
          />
        )}
      </div>
      <div className={styles.swipeButtons}>
        <IconButton
          label="Previous screen"
          icon="chevron-left"
          isDisabled={screenIndex === 0}
          onPress={() => showScreen(screenIndex - 1)}
        />
        <IconButton
          label="Next screen"
          icon="chevron-right"
          isDisabled={screenIndex === screens.length - 1}
          onPress={() => showScreen(screenIndex + 1)}
        />
      </div>
    </>
  );
}
