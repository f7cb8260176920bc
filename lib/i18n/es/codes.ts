import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const codeStrings: Dictionary['codeStrings'] = {
  formatBinaryData: (byteCount) =>
    byteCount === null
      ? 'Datos binarios'
      : formatPlural(byteCount, {
          one: 'Datos binarios · # byte',
          other: 'Datos binarios · # bytes',
        }),
  formatWifiNetwork: (networkName) => `Wifi · ${networkName}`,
  formatImageLabel: (formatName) => `Código en formato ${formatName}`,
  formatAreaLabel: (formatName) => `Código en formato ${formatName}, tal como aparece en la página`,
};
