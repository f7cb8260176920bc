import { getSettings, type Settings } from '@/lib/features/settings/settings';
import { getUsedByteCount } from '@/lib/features/storage/storageUsage';

import { libraryApi } from './libraryApi';

export const settingsApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({
      query: () => getSettings,
      providesTags: ['Settings'],
    }),
    getUsedByteCount: build.query<number, void>({
      query: () => getUsedByteCount,
      // Measuring visits every file, so it runs when Settings opens and not after each change.
      keepUnusedDataFor: 0,
    }),
  }),
});
