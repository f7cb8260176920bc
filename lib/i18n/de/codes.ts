import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const codeStrings: Dictionary['codeStrings'] = {
  formatBinaryData: (byteCount) =>
    byteCount === null
      ? 'Binärdaten'
      : formatPlural(byteCount, { one: 'Binärdaten · # Byte', other: 'Binärdaten · # Bytes' }),
  formatWifiNetwork: (networkName) => `WLAN · ${networkName}`,
  formatImageLabel: (formatName) => `Code im Format ${formatName}`,
  formatAreaLabel: (formatName) => `Code im Format ${formatName}, wie auf der Seite abgebildet`,
};
