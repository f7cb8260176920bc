import { type PointerEvent, type ReactNode, useRef, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import type { UpsertMessage } from '@/lib/features/watch/messages';

import { findOpeningIndex, listItemScreens } from './core/itemScreens';
import { watchStrings } from './core/watchStrings';
import { savedOffsets } from './savedOffsets';
import { useWatchTime } from './useWatchTime';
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
  isFromWidget: boolean;
  onBack: () => void;
}

export function WatchItemView({ item, isFromWidget, onBack }: WatchItemViewProps): ReactNode {
  const now = useWatchTime();
  const itemKey = `${item.itemId}/${item.revision}`;
  const [screenIndex, setScreenIndex] = useState(() =>
    findOpeningIndex(item, now, { lastIndex: savedOffsets.get(itemKey), isFromWidget }),
  );
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const swipeStartX = useRef<number>(null);
  const screens = listItemScreens(item, now);
  const screen = screens[screenIndex];

  function showScreen(index: number): void {
    if (!screens[index]) return;
    savedOffsets.set(itemKey, index);
    setScreenIndex(index);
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
        message={watchStrings.emptyItemTitle}
        detail={watchStrings.emptyItemDetail}
      />
    );
  }

  if (isContentsOpen) {
    return (
      <div className={styles.screen}>
        <WatchStatusBar title={watchStrings.contents} onBack={() => setIsContentsOpen(false)} />
        <div className={styles.list}>
          {screens.map((entry, index) => (
            <WatchRow
              key={index}
              testId="watch-contents-entry"
              kind={entry.kind}
              title={entry.name}
              detail={entry.kind === 'code' ? entry.title : undefined}
              onClick={() => showScreen(index)}
            />
          ))}
        </div>
      </div>
    );
  }

  const { content } = screen;
  const offsetKey = `${itemKey}/${screenIndex}`;

  return (
    <>
      <div
        key={screenIndex}
        className={styles.screen}
        role="group"
        aria-label={screen.name}
        onPointerDown={({ clientX }) => (swipeStartX.current = clientX)}
        onPointerUp={endSwipe}
      >
        <WatchStatusBar title={screen.title} onBack={onBack} isOnWhite={content.kind === 'code'} />
        {content.kind === 'code' && <WatchCodeView code={content.code} caption={content.caption} />}
        {content.kind === 'picture' && (
          <WatchPageView
            tiles={content.tiles}
            name={screen.name}
            offsetKey={offsetKey}
            onShowContents={screens.length > 1 ? () => setIsContentsOpen(true) : undefined}
          />
        )}
        {content.kind === 'text' && <WatchTextView text={content.text} offsetKey={offsetKey} />}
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
