import type { WalletPass } from '@/lib/features/pages/walletPass';
import { clamp } from '@/lib/foundation/math/clamp';
import { getContrastRatio, listChannels } from '@/lib/foundation/math/contrast';

import type { PassJson } from './passJson';

// WCAG AA for text of any size.
const MIN_CONTRAST_RATIO = 4.5;
const WHITE = '#ffffff';
const BLACK = '#000000';

const HEX_PATTERN = /^#?([\da-f]{3}|[\da-f]{6})$/;
const RGB_PATTERN = /^rgba?\s*\(([\d.]+)[,\s]+([\d.]+)[,\s]+([\d.]+)(?:[,\s]+([\d.]+))?\s*\)$/;

/**
 * Parses `text` as `rgb()`, `rgba()` or hexadecimal digits. A translucent color is blended with
 * `backdrop`.
 */
function parseColor(text: string | undefined, backdrop: string): string | null {
  const color = (text ?? '').trim().toLowerCase().replace(/\(\s+/, '(');
  const digits = HEX_PATTERN.exec(color)?.[1];
  if (digits) return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;

  const match = RGB_PATTERN.exec(color);
  if (!match) return null;
  const alpha = clamp(Number(match[4] ?? 1), 0, 1);
  const channels = listChannels(backdrop).map((backdropChannel, index) =>
    Math.round(alpha * clamp(Number(match[index + 1]), 0, 255) + (1 - alpha) * backdropChannel),
  );
  if (channels.some(Number.isNaN)) return null;
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/**
 * Returns the colors of `json`, or null if it has no background. A text color below
 * `MIN_CONTRAST_RATIO` is replaced: the foreground by white or black, and the label by the
 * foreground.
 */
export function getPassColors(
  json: Pick<PassJson, 'backgroundColor' | 'foregroundColor' | 'labelColor'>,
): WalletPass['colors'] {
  const background = parseColor(json.backgroundColor, WHITE);
  if (!background) return null;
  const isReadable = (color: string): boolean =>
    getContrastRatio(color, background) >= MIN_CONTRAST_RATIO;
  // Either white or black reaches `MIN_CONTRAST_RATIO` on any background.
  const fallbackColor = isReadable(WHITE) ? WHITE : BLACK;
  const issuerColor = parseColor(json.foregroundColor, background) ?? fallbackColor;
  const foreground = isReadable(issuerColor) ? issuerColor : fallbackColor;
  const label = parseColor(json.labelColor, background) ?? foreground;
  return { background, foreground, label: isReadable(label) ? label : foreground };
}
