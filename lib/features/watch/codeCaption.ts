import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import { joinFields } from '@/lib/i18n/format';
import { formatGateAndTime, formatRoute } from '@/lib/i18n/watchCodes';

import type { WatchCode, WatchPass } from './messages';
import { getTextWidth } from './textRows';

// The Swift counterpart of this file is targets/watch/Core/CodeCaption.swift, which explains the
// rules.

const MAX_NAME_WIDTH = 16;
const LINEAR_NUMBER_PATTERN = /^(?=.*\d)[\dA-Za-z -]{4,24}$/;
const MATRIX_NUMBER_PATTERN = /^\d{4,24}$/;

type CaptionedCode = Pick<WatchCode, 'format' | 'value' | 'label'>;

export interface CodeCaption {
  title: string;
  detail: string;
  /** Replaces both lines under a dense code. */
  singleLine: string;
}

function isNameLong(name: string): boolean {
  return getTextWidth(name) > MAX_NAME_WIDTH;
}

function getPassSubject(pass: WatchPass): string {
  const subject = formatRoute(pass) ?? pass.title;
  if (!pass.seat || !isNameLong(subject)) return subject;
  const codePoints = [...subject].slice(0, MAX_NAME_WIDTH);
  while (getTextWidth(codePoints.join('')) >= MAX_NAME_WIDTH) codePoints.pop();
  return `${codePoints.join('')}…`;
}

function createPassCaption(pass: WatchPass, itemPasses: readonly WatchPass[]): CodeCaption {
  const passenger = pass.passenger ?? '';
  const firstName = passenger.split(' ').find(Boolean);
  const shortName = firstName ?? getPassSubject(pass);
  const name = firstName && !isNameLong(passenger) ? passenger : shortName;
  const gateAndTime = formatGateAndTime(pass);
  const hasSeveralRoutes = new Set(itemPasses.map(formatRoute).filter(Boolean)).size > 1;
  const isRouteShown = firstName && (hasSeveralRoutes || gateAndTime === '');
  return {
    title: joinFields([name, pass.seat]),
    detail: joinFields([gateAndTime, isRouteShown ? formatRoute(pass) : null]),
    singleLine: joinFields([shortName, pass.seat, pass.gate, pass.time]),
  };
}

function filterAlphanumerics(text: string): string {
  return text.replace(/[^\p{Alphabetic}\d]/gu, '');
}

function createLabelCaption({ label, value }: CaptionedCode, itemTitle: string): CodeCaption {
  const isRawLabel =
    label.startsWith('Binary data') ||
    filterAlphanumerics(value).startsWith(filterAlphanumerics(label));
  const title = isRawLabel ? itemTitle : label;
  return { title, detail: '', singleLine: title };
}

function isCardNumber({ format, value }: CaptionedCode): boolean {
  return (isLinearFormat(format) ? LINEAR_NUMBER_PATTERN : MATRIX_NUMBER_PATTERN).test(value);
}

/** `pass` is the leg of `code` that is shown, and `item.passes` has those of every code. */
export function createCodeCaption(
  code: CaptionedCode,
  pass: WatchPass | undefined,
  item: { title: string; passes: readonly WatchPass[] },
): CodeCaption {
  const caption = pass
    ? createPassCaption(pass, item.passes)
    : createLabelCaption(code, item.title);
  const isNumberShown = caption.detail === '' && caption.title !== code.value && isCardNumber(code);
  return isNumberShown ? { ...caption, detail: code.value } : caption;
}
