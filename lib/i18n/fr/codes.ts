import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const codeStrings: Dictionary['codeStrings'] = {
  formatBinaryData: (byteCount) =>
    byteCount === null
      ? 'Données binaires'
      : formatPlural(byteCount, {
          one: 'Données binaires · # octet',
          other: 'Données binaires · # octets',
        }),
  formatWifiNetwork: (networkName) => `Wi-Fi · ${networkName}`,
  formatImageLabel: (formatName) => `Code au format ${formatName}`,
  formatAreaLabel: (formatName) => `Code au format ${formatName}, tel qu’il figure sur la page`,
};
