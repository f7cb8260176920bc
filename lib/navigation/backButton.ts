import { BackHandler, Platform } from 'react-native';

/**
 * Calls `listener` in place of the default action of Android's back button. Only the latest
 * subscription is called. Returns the unsubscribe function.
 */
export function subscribeToBackButton(listener: () => void): () => void {
  if (Platform.OS !== 'android') return () => undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
