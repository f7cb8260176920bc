import type { Dictionary } from '../dictionary';

export const lockStrings: Dictionary['lockStrings'] = {
  settingLabel: 'Verrouillage de l’app',
  settingDescription: 'Demander votre visage, empreinte ou code',
  lockedTitle: 'Wristfolio est verrouillé',
  lockedMessage: 'Utilisez votre visage, votre empreinte ou votre code pour voir vos documents.',
  unlock: 'Déverrouiller',
  unlockPrompt: 'Déverrouiller Wristfolio',
  enablePrompt: 'Activer le verrouillage de l’app',
  disablePrompt: 'Désactiver le verrouillage de l’app',
  failed: 'Non reconnu. Réessayez.',
  unavailableTitle: 'Définissez d’abord un code de déverrouillage',
  unavailableMessage:
    'Le verrouillage de l’app utilise le code de votre téléphone. Ajoutez-en un dans les réglages du téléphone.',
};
