import { imageDimensionsFromData } from 'image-dimensions';

import type { EncodedCode } from '@/lib/features/codes/createCode';
import { FileRefusedError } from '@/lib/features/drafts/refusal';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { decodeText } from './characterSets';
import { describePass } from './describePass';
import { chooseLanguageDirectory, parseStrings } from './localization';
import { readPassCode } from './passCode';
import { getFrontText, getPassText, type PassText, type Translations } from './passFields';
import { parsePassJson } from './passJson';
import type { PassFiles } from './walletArchive';

/** All that the page of a pass shows. */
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

/** Returns the sharpest variant of the image, or null if there is none or it is not an image. */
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
  if (size.width * size.height > MAX_IMAGE_PIXEL_COUNT) throw new FileRefusedError('oversizedPass');
  return bytes;
}

/** Reads a pass in the phone's language. Its signature is not checked, so an expired one opens too. */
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
  return {
    pass: describePass(json, text, code?.value ?? '', clock.getTime()),
    text,
    code,
    codeCaption: getFrontText(altText, translations),
    images,
  };
}
