import { getLocales } from 'expo-localization';

import { initializeAppLocale } from '@/lib/i18n/locale';

// Hermes's default locale cannot select the language: it is `und` if the identifier of iOS has a
// keyword, such as the region in `de_DE@rg=chzzzz`.
initializeAppLocale(getLocales().map(({ languageTag }) => languageTag));
