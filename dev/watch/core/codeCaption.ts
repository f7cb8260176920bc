import type { WatchCode, WatchPass } from '@/lib/features/watch/messages';

import { formatGateAndTime, formatRoute } from './itemEvents';
import { joinFields } from './watchStrings';

// The Swift twin of this file is targets/watch/Core/CodeCaption.swift, which explains the rules.

const MAX_PASSENGER_LENGTH = 16;

export interface CodeCaption {
  title: string;
  detail: string;
  /** Replaces both lines under a dense code. */
  singleLine: string;
}

export function createPassCaption(pass: WatchPass, hasSeveralRoutes: boolean): CodeCaption {
  const firstName = pass.passenger?.split(' ').find(Boolean);
  const isNameLong = [...(pass.passenger ?? '')].length > MAX_PASSENGER_LENGTH;
  const name = (isNameLong ? firstName : pass.passenger) ?? pass.title;
  const gateAndTime = formatGateAndTime(pass);
  const isRouteShown = (hasSeveralRoutes || gateAndTime === '') && formatRoute(pass) !== name;
  return {
    title: joinFields([name, pass.seat]),
    detail: joinFields([isRouteShown ? formatRoute(pass) : null, gateAndTime]),
    singleLine: joinFields([firstName ?? name, pass.seat, pass.gate, pass.time]),
  };
}

function keepAlphanumerics(text: string): string {
  return text.replace(/[^\p{Alphabetic}\d]/gu, '');
}

/** Shows the `label` of a code that is no pass, or `itemTitle` in place of a raw payload. */
export function createLabelCaption({ label, value }: WatchCode, itemTitle: string): CodeCaption {
  const isRawLabel =
    label.startsWith('Binary data') ||
    keepAlphanumerics(value).startsWith(keepAlphanumerics(label));
  const title = isRawLabel ? itemTitle : label;
  return { title, detail: '', singleLine: title };
}
