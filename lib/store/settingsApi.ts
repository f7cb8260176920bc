import { getSettings, type Settings } from '@/lib/features/settings/settings';

import { libraryApi } from './libraryApi';

export const settingsApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({
      query: () => getSettings,
      providesTags: ['Settings'],
    }),
  }),
});
