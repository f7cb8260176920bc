import { parseWebUrl } from '@/lib/features/links/parseWebUrl';

import { parseBoardingPass, type BoardingPass } from './boardingPass';
import { getPayloadBytes, isBinaryValue, type CodeContent } from './payload';

export type CodeDescription =
  | ({ kind: 'boardingPass' } & BoardingPass)
  | { kind: 'wifi'; networkName: string; password: string | null }
  | { kind: 'link'; url: string; host: string }
  | { kind: 'unsupportedLink' }
  | { kind: 'binary'; byteCount: number | null }
  | { kind: 'text' };

// "BEGIN:VCARD" and "Seat:14A" are syntactically URIs, so a scheme without "//" must be listed.
const OTHER_SCHEME_PATTERN =
  /^\s*(?!https?:)([a-z][a-z\d+.-]*:\/\/|(javascript|vbscript|data|blob|about|file|intent|tel|sms|smsto|mailto|geo|facetime|bitcoin):\S)/i;

const WIFI_PREFIX_PATTERN = /^WIFI:/i;
// A backslash escapes the character after it.
const WIFI_FIELD_PATTERN = /([A-Z\d]+):((?:\\.|[^\\;])*)/gi;

function describeWifi(value: string): CodeDescription | null {
  if (!WIFI_PREFIX_PATTERN.test(value)) return null;
  const fields = new Map(
    Array.from(
      value.replace(WIFI_PREFIX_PATTERN, '').matchAll(WIFI_FIELD_PATTERN),
      ([, name = '', text = '']) => [
        name.toUpperCase(),
        text.replace(/^"(.*)"$/, '$1').replace(/\\(.)/g, '$1'),
      ],
    ),
  );
  const networkName = fields.get('S');
  return networkName ? { kind: 'wifi', networkName, password: fields.get('P') || null } : null;
}

/** `referenceTime`, preferably the document's creation time, determines a boarding pass's year. */
export function describeCode(code: CodeContent, referenceTime = Date.now()): CodeDescription {
  const { value } = code;
  // Checked first, because a boarding pass can end in a binary signature.
  const boardingPass = parseBoardingPass(value, referenceTime);
  if (boardingPass) return { kind: 'boardingPass', ...boardingPass };
  if (isBinaryValue(value)) {
    return { kind: 'binary', byteCount: getPayloadBytes(code)?.length ?? null };
  }

  const url = parseWebUrl(value);
  if (url) return { kind: 'link', url, host: new URL(url).host };
  if (OTHER_SCHEME_PATTERN.test(value)) return { kind: 'unsupportedLink' };
  return describeWifi(value) ?? { kind: 'text' };
}
