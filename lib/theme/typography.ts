import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

import { IconSet } from './iconSet';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...IconSet.font };

export const TEXT_STYLES = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 44, lineHeight: 52 },
  figure: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 21, lineHeight: 28 },
  header: { fontFamily: 'Inter_700Bold', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  control: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  controlStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Headers and footers do not scroll, so a larger scale would leave no height for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Limits the text above the Library's list, so that the list starts on the first screen. */
export const MAX_LIST_HEADER_FONT_SCALE = 1.5;
