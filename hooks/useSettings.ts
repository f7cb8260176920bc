import { DEFAULT_SETTINGS, type Settings } from '@/lib/features/settings/settings';
import { settingsApi } from '@/lib/store/settingsApi';

/** `AppRoot` loads the settings before the first frame, so there is no loading state. */
export function useSettings(): Settings {
  return settingsApi.useGetSettingsQuery().data ?? DEFAULT_SETTINGS;
}
