import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '@/assets/icons/glyphMap.json';

/**
 * The Material Design Icons that the app uses. The full font and its glyph map would add 1.5 MB.
 * To add an icon, run `npm run icons -- <name>`.
 */
export const IconSet = createIconSet(
  glyphMap,
  'wristfolio-icons',
  require('@/assets/icons/icons.ttf'),
);
