// expo-share-intent's native module crashes on a URL of this host that has no fragment.
const SHARE_URL_PATTERN = /^wristfolio:\/\/dataUrl=wristfolioShareKey\?nonce=[\w-]+#file$/;

/**
 * Returns true if `url` is the one with which the iOS share extension opens the app. It has no
 * route.
 */
export function isShareUrl(url: string): boolean {
  return SHARE_URL_PATTERN.test(url);
}
