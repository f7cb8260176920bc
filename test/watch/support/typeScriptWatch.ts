import { findWidgetItem, orderItems } from '@/dev/watch/core/itemOrder';
import { findOpeningIndex, listItemScreens } from '@/dev/watch/core/itemScreens';
import { createWatchStore } from '@/dev/watch/watchStore';

import { MONDAY_MORNING } from './phoneMessages';

/** Returns the fields of StoreDriver's `ShownItem` for `item` at `now`. */
function describeItem({ item, card }, now) {
  const screens = listItemScreens(item, now);
  return {
    itemId: item.itemId,
    title: item.title,
    card,
    firstScreenKind: screens[0]?.kind,
    screenNames: screens.map(({ name }) => name),
    screens: screens.map(({ title, content }) => ({
      title,
      caption: content.caption,
      tilesBase64: content.tiles?.map((tile) => tile.jpegBase64),
      text: content.text,
    })),
    openingIndex: findOpeningIndex(item, now, {}),
    reopeningIndex: findOpeningIndex(item, now, { lastIndex: screens.length - 1 }),
    widgetOpeningIndex: findOpeningIndex(item, now, { isFromWidget: true }),
    text: item.text ?? '',
    notes: item.notes ?? '',
    codes: item.codes ?? [],
  };
}

/** Gives the simulated watch's store the interface of `createSwiftWatch`. */
export function createTypeScriptWatch() {
  let store = createWatchStore();

  return {
    receiveFile: async (bytes, metadata) => store.receiveFile(bytes, metadata),
    receiveUserInfo: async (json) => store.receiveUserInfo(json),
    receiveApplicationContext: async (json) => store.receiveApplicationContext(json),
    getInventory: async () => store.getInventory(),
    listShownItems: async (now = MONDAY_MORNING) =>
      orderItems(store.listItems(), now).map((listedItem) => describeItem(listedItem, now)),
    findWidgetItem: async (now = MONDAY_MORNING) => findWidgetItem(store.listItems(), now),
    setStorageFull: (value) => store.setStorageFull(value),
    async restart() {
      store = createWatchStore(JSON.parse(JSON.stringify(store.getSnapshot())));
    },
  };
}
