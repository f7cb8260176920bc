import { imageDimensionsFromData } from 'image-dimensions';

import type { EncodedCode } from '@/lib/features/codes/createCode';
import { ImportError } from '@/lib/features/drafts/importError';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { listPassFields } from '@/lib/i18n/passes';

import { decodeText } from './characterSets';
import { describePass } from './describePass';
import { chooseLanguageDirectory, parseStrings } from './localization';
import { readPassCode } from './passCode';
import {
  getFrontText,
  getPassText,
  type PassText,
  type FormattedField,
  type Translations,
} from './passFields';
import { parsePassJson } from './passJson';
import type { PassFiles } from './walletArchive';

/** The content of the page of one pass. */
export interface PassContent {
  pass: WalletPass;
  text: PassText;
  code: EncodedCode | null;
  /** The text under the code, or `''`. */
  codeCaption: string;
  images: Record<'logo' | 'strip' | 'thumbnail', Uint8Array | null>;
}

const MAX_TEXT_BYTE_COUNT = 1e6;
const MAX_IMAGE_BYTE_COUNT = 10e6;
// A decoded image of this size takes 100 MB.
const MAX_IMAGE_PIXEL_COUNT = 25e6;
const IMAGE_SCALE_SUFFIXES = ['@3x', '@2x', ''];

async function readTranslations(
  files: PassFiles,
  languageTags: readonly string[],
): Promise<Translations> {
  const names = files.names.filter((name) => name.endsWith('pass.strings'));
  const name = `${chooseLanguageDirectory(names, languageTags)}pass.strings`;
  if (!names.includes(name)) return new Map();
  return parseStrings(decodeText(await files.read(name, MAX_TEXT_BYTE_COUNT)));
}

/**
 * Returns the highest-scale variant of `baseName`, preferring `languageDirectory`. Returns null if
 * there is none, or if it is not an image.
 */
async function readImage(
  files: PassFiles,
  languageDirectory: string,
  baseName: string,
): Promise<Uint8Array | null> {
  const name = [languageDirectory, '']
    .flatMap((directory) =>
      IMAGE_SCALE_SUFFIXES.map((scale) => `${directory}${baseName}${scale}.png`),
    )
    .find((candidate) => files.names.includes(candidate));
  if (!name) return null;
  const bytes = await files.read(name, MAX_IMAGE_BYTE_COUNT);
  const size = imageDimensionsFromData(bytes);
  if (!size) return null;
  if (size.width * size.height > MAX_IMAGE_PIXEL_COUNT) throw new ImportError('oversizedPass');
  return bytes;
}

/**
 * If `text` has no front field, as in a pass with only semantic tags or a code, fills the front
 * from `pass`.
 */
function fillEmptyFront(text: PassText, pass: WalletPass): PassText {
  const { headerFields, primaryFields, secondaryFields, auxiliaryFields } = text;
  if ([headerFields, primaryFields, secondaryFields, auxiliaryFields].flat().length > 0)
    return text;
  const createField = (value: string, label = ''): FormattedField => ({
    key: '',
    label,
    value,
    date: null,
    time: null,
  });
  const { heading, route, title } = pass;
  const titles = route ? [route.origin, route.destination] : [title];
  const issuer = text.logoText || text.organization;
  const createTitleFields = (values: (string | null)[]): FormattedField[] =>
    values.flatMap((value) => (value && value !== issuer ? createField(value) : []));
  return {
    ...text,
    headerFields: createTitleFields([heading]),
    primaryFields: createTitleFields(titles),
    secondaryFields: listPassFields(pass).map(({ label, value }) => createField(value, label)),
  };
}

/**
 * Reads the pass in `files` in the language of `locale`. Its signature is not verified, so an
 * expired certificate is accepted.
 */
export async function readPass(
  { clock, locale }: Dependencies<'clock' | 'locale'>,
  files: PassFiles,
): Promise<PassContent> {
  const json = parsePassJson(decodeText(await files.read('pass.json', MAX_TEXT_BYTE_COUNT)));
  const languageTags = locale.listLanguageTags();
  const languageDirectory = chooseLanguageDirectory(files.names, languageTags);
  const images = {
    logo: await readImage(files, languageDirectory, 'logo'),
    strip: await readImage(files, languageDirectory, 'strip'),
    thumbnail: await readImage(files, languageDirectory, 'thumbnail'),
  };
  const translations = await readTranslations(files, languageTags);
  const text = getPassText(json, translations);
  const { code = null, altText } = (await readPassCode(json)) ?? {};
  const pass = describePass(json, text, code?.value ?? '', clock.getTime());
  return {
    pass,
    text: fillEmptyFront(text, pass),
    code,
    codeCaption: getFrontText(altText, translations),
    images,
  };
}
