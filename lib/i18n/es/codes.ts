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
  formatImageLabel: (formatName) => `Código ${formatName}`,
  formatAreaLabel: (formatName) => `Código ${formatName}, tal como aparece en la página`,
};
