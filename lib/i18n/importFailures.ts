import type { ImportFailure, ImportFailureCause } from '@/lib/features/drafts/draft';

import { commonStrings, importStrings } from './strings';

const { failureTitles, formatFileFailure, formatPassFailure } = importStrings;

function getFailureTitle(cause: ImportFailureCause): string {
  switch (cause) {
    case 'storageFull':
      return commonStrings.storageFull.title;
    case 'expired':
      return failureTitles.expired;
    case 'tooManyBytes':
    case 'tooManyPages':
    case 'tooManyPixels':
      return failureTitles.tooLarge;
    default:
      return failureTitles.unreadable;
  }
}

function isPassFailureCause(cause: ImportFailureCause): cause is keyof typeof formatPassFailure {
  return cause in formatPassFailure;
}

/** With `passNumber`, describes that pass of the bundle `fileName`. Otherwise describes the file. */
export function describeImportFailure({ fileName, cause, passNumber }: ImportFailure): {
  title: string;
  message: string;
} {
  if (passNumber !== undefined && isPassFailureCause(cause)) {
    return { title: failureTitles.pass, message: formatPassFailure[cause](fileName, passNumber) };
  }
  return { title: getFailureTitle(cause), message: formatFileFailure[cause](fileName) };
}
