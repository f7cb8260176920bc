import type { PreviewControls } from '@/dev/PreviewBridge';

/** Returns the controls of the app that runs in the workbench's iframe. */
export function getAppControls(): PreviewControls {
  const controls = window.frames[0]?.preview;
  if (!controls) throw new Error('The app has not launched yet');
  return controls;
}
