import type { Dictionary } from '../dictionary';

export const lockStrings: Dictionary['lockStrings'] = {
  settingLabel: 'App-Sperre',
  settingDescription: 'Gesicht, Fingerabdruck oder Code abfragen',
  lockedTitle: 'Wristfolio ist gesperrt',
  lockedMessage: 'Entsperre mit Gesicht, Fingerabdruck oder Code, um deine Dokumente zu sehen.',
  unlock: 'Entsperren',
  unlockPrompt: 'Wristfolio entsperren',
  enablePrompt: 'App-Sperre aktivieren',
  disablePrompt: 'App-Sperre deaktivieren',
  failed: 'Nicht erkannt. Versuche es erneut.',
  unavailableTitle: 'Lege zuerst einen Gerätecode fest',
  unavailableMessage:
    'Die App-Sperre verwendet den Code deines Smartphones. Lege in dessen Einstellungen einen fest.',
};
