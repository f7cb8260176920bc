import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const codeStrings: Dictionary['codeStrings'] = {
  formatBinaryData: (byteCount) =>
    byteCount === null
      ? 'Binärdaten'
      : formatPlural(byteCount, { one: 'Binärdaten · # Byte', other: 'Binärdaten · # Bytes' }),
  formatWifiNetwork: (networkName) => `WLAN · ${networkName}`,
  formatImageLabel: (formatName) => `${formatName}-Code`,
  formatAreaLabel: (formatName) => `${formatName}-Code, wie auf der Seite abgebildet`,
};
