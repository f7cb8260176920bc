import { getSettings, type Settings } from '@/lib/features/settings/settings';
import { getUsedByteCount } from '@/lib/features/storage/storageUsage';

import { createQueryFn, libraryApi } from './libraryApi';

export const settingsApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(getSettings),
      providesTags: ['Settings'],
    }),
    getUsedByteCount: build.query<number, void>({
      queryFn: createQueryFn(getUsedByteCount),
      // The query reads the size of every file, so it runs when Settings opens and has no tags.
      keepUnusedDataFor: 0,
    }),
  }),
});
