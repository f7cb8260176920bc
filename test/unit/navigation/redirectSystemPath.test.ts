import { redirectSystemPath } from '@/lib/navigation/redirectSystemPath';

const SHARE_URL = 'wristfolio://dataUrl=wristfolioShareKey?nonce=1B9D6BCD-BBFD#file';

it.each([
  [{ path: SHARE_URL, initial: true }, '/'],
  [{ path: SHARE_URL, initial: false }, null],
  [{ path: 'wristfolio://settings', initial: false }, 'wristfolio://settings'],
])('redirects %o to %s', (link, expectedPath) => {
  expect(redirectSystemPath(link)).toBe(expectedPath);
});
