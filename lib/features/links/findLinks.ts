import { find } from 'linkifyjs';

export interface TextLink {
  start: number;
  end: number;
  /** The link's target, with `https://` added where the text has no scheme. */
  value: string;
}

// Recognized text often loses a space after a full stop, and "fin.de" is a valid host name. A link
// therefore needs a scheme, "www.", a path or a generic top-level domain.
const INTENDED_LINK_PATTERN = /^[a-z]+:|^www\.|\/|\.(com|org|net|gov|edu)(\.[a-z]{2})?$/i;

/** Finds links of any scheme, without trailing punctuation. `parseWebUrl` tells which can open. */
export function findLinks(text: string): TextLink[] {
  return find(text, 'url', { defaultProtocol: 'https' })
    .filter((link) => INTENDED_LINK_PATTERN.test(link.value))
    .map(({ start, end, href }) => ({ start, end, value: href }));
}
