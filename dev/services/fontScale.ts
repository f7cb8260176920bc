import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports 1. This listener precedes those of the app's components.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Makes `useWindowDimensions` report `scale` as `fontScale`. It does not resize any text. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
