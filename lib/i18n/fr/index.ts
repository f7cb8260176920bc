import { addCodeStrings } from './addCode';
import { backupStrings } from './backup';
import { captureStrings } from './capture';
import { categoryStrings } from './categories';
import { clipStrings } from './clips';
import { codeCardStrings } from './codeCards';
import { codeStrings } from './codes';
import { commonStrings } from './common';
import { detailStrings } from './detail';
import { documentDetailsStrings } from './documentDetails';
import { documentFormStrings } from './documentForm';
import { importStrings } from './import';
import { libraryStrings } from './library';
import { lockStrings } from './lock';
import { pageEditorStrings } from './pageEditor';
import { passStrings } from './passes';
import { recoveryStrings } from './recovery';
import { reminderStrings } from './reminders';
import { settingsStrings } from './settings';
import { sharingStrings } from './sharing';
import { shellStrings } from './shell';
import { splitMergeStrings } from './splitMerge';
import { titleStrings } from './titles';
import { trashStrings } from './trash';
import { walletStrings } from './wallet';
import { watchStrings } from './watch';
import type { Dictionary } from '../dictionary';

export const frenchDictionary: Dictionary = {
  addCodeStrings,
  backupStrings,
  captureStrings,
  categoryStrings,
  clipStrings,
  codeCardStrings,
  codeStrings,
  commonStrings,
  detailStrings,
  documentDetailsStrings,
  documentFormStrings,
  importStrings,
  libraryStrings,
  lockStrings,
  pageEditorStrings,
  passStrings,
  recoveryStrings,
  reminderStrings,
  settingsStrings,
  sharingStrings,
  shellStrings,
  splitMergeStrings,
  titleStrings,
  trashStrings,
  walletStrings,
  watchStrings,
};
