import { getItemSummary, getScreenName, listItemScreens } from '@/dev/watch/itemScreens';
import { createWatchStore } from '@/dev/watch/watchStore';

/** Gives the simulated watch's store the interface of `createSwiftWatch`. */
export function createTypeScriptWatch() {
  let store = createWatchStore();

  return {
    receiveFile: async (bytes, metadata) => store.receiveFile(bytes, metadata),
    receiveUserInfo: async (json) => store.receiveUserInfo(json),
    receiveApplicationContext: async (json) => store.receiveApplicationContext(json),
    getInventory: async () => store.getInventory(),
    listShownItems: async () =>
      store.listItems().map((item) => ({
        itemId: item.itemId,
        title: item.title,
        summary: getItemSummary(item),
        screenNames: listItemScreens(item).map(getScreenName),
        pagesBase64: item.pages.map((page) => page.jpegBase64),
        text: item.text ?? '',
        notes: item.notes ?? '',
        codes: item.codes ?? [],
      })),
    setStorageFull: (value) => store.setStorageFull(value),
    async restart() {
      store = createWatchStore(JSON.parse(JSON.stringify(store.getSnapshot())));
    },
  };
}
