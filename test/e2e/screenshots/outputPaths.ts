import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
export const CONTACT_SHEET_DIRECTORY_NAME = 'contact-sheets';

/** `variantName` is a size with a theme or a text scale, such as `390x844-dark`. */
export function getScreenshotPath(variantName: string, stateName: string) {
  return path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`);
}
