import { formatCount } from '../format';

export const codeStrings = {
  formatBinaryData: (byteCount: number | null) =>
    byteCount === null ? 'Binary data' : `Binary data · ${formatCount(byteCount, 'byte', 'bytes')}`,
  formatWifiNetwork: (networkName: string) => `Wi-Fi · ${networkName}`,
  formatImageLabel: (formatName: string) => `${formatName} code`,
  formatAreaLabel: (formatName: string) => `${formatName} code, as it appears on the page`,
} as const;
