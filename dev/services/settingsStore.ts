import type { SettingsStore } from '@/lib/services/settingsStore';

// Prevents `clear` from deleting the preview's other keys.
const KEY_PREFIX = 'settings:';

export const settingsStore: SettingsStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  async clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX)) localStorage.removeItem(key);
    }
  },
};
