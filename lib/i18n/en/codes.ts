import { formatPlural } from './plural';

export const codeStrings = {
  formatBinaryData: (byteCount: number | null) =>
    byteCount === null
      ? 'Binary data'
      : formatPlural(byteCount, { one: 'Binary data · # byte', other: 'Binary data · # bytes' }),
  formatWifiNetwork: (networkName: string) => `Wi-Fi · ${networkName}`,
  formatImageLabel: (formatName: string) => `${formatName} code`,
  formatAreaLabel: (formatName: string) => `${formatName} code, as it appears on the page`,
};
