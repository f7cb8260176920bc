import {
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';

import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const importStrings: Dictionary['importStrings'] = {
  files: 'Fichiers',
  filesDescription: 'PDF, image ou carte Wallet',
  photos: 'Photos',
  photosDescription: 'Choisir une ou plusieurs images',
  importing: 'Importation…',
  formatImportingPage: (pageNumber, count) => `Importation de la page ${pageNumber} sur ${count}`,
  formatImportingFile: (fileNumber, count) => `Importation du fichier ${fileNumber} sur ${count}`,
  formatPreparingPage: (pageNumber) => `Préparation de la page ${pageNumber}`,
  importPaused: 'Importation en pause',
  importFailed: {
    title: 'L’importation s’est arrêtée',
    message: 'Wristfolio n’a pas pu écrire dans votre bibliothèque. Veuillez réessayer.',
  },
  cancelImportTitle: 'Abandonner les pages en attente ?',
  cancelImportMessage:
    'Les scans et les fichiers dont l’importation n’est pas terminée seront retirés.',
  keepWaitingPages: 'Les garder',
  importFinished: 'Importation terminée',
  formatCorrectedPhotos: (count) =>
    formatPlural(count, {
      one: '# photo a été redressée et nettoyée',
      other: '# photos ont été redressées et nettoyées',
    }),
  interruptedCapture: {
    scan: 'Wristfolio a été fermé pendant le scan : aucune page n’a été ajoutée. Veuillez recommencer.',
    photos: 'Wristfolio a été fermé avant l’ajout de vos photos. Veuillez les ajouter de nouveau.',
  },
  shareWaiting: 'Fichier reçu. Il s’ouvrira quand vous aurez terminé ici.',
  failureTitles: {
    unreadable: 'Impossible d’ouvrir ce fichier',
    tooLarge: 'Fichier trop volumineux',
    expired: 'Ce fichier n’a pas pu être conservé',
    pass: 'Impossible d’ouvrir cette carte',
  },
  formatFileFailure: {
    empty: (fileName) => `Le fichier ${fileName} est vide.`,
    unsupported: (fileName) =>
      `${fileName} n’est ni un PDF, ni une image prise en charge, ni une carte Wallet.`,
    backup: (fileName) =>
      `${fileName} est une sauvegarde. Pour la restaurer, ouvrez le menu, puis Réglages et Sauvegarde.`,
    password: (fileName) => `Le fichier ${fileName} est protégé par un mot de passe.`,
    damaged: (fileName) => `Le fichier ${fileName} est endommagé ou incomplet.`,
    undecodable: (fileName) =>
      `${fileName} est une image HEIC ou AVIF que cet appareil ne peut pas lire.`,
    unsupportedTiff: (fileName) =>
      `${fileName} est une image TIFF que cet appareil ne peut pas lire. Enregistrez-la d’abord en PDF ou en JPEG.`,
    unavailable: (fileName) =>
      `Le fichier ${fileName} n’a pas pu être lu. Choisissez-le de nouveau.`,
    storageFull: (fileName) =>
      `Le fichier ${fileName} ne tient pas sur ce téléphone. Libérez de l’espace et ajoutez-le de nouveau.`,
    expired: (fileName) =>
      `Le fichier ${fileName} n’a pas été importé avant la fermeture de l’app. Ajoutez-le de nouveau.`,
    invalidPass: (fileName) =>
      `${fileName} est une carte Wallet dont les informations sont manquantes ou endommagées.`,
    unsupportedPassCode: (fileName) =>
      `${fileName} est une carte Wallet dont Wristfolio ne peut pas afficher le code.`,
    oversizedPass: (fileName) =>
      `${fileName} contient des images ou des fichiers trop volumineux pour une carte Wallet.`,
    tooManyPasses: (fileName) => `${fileName} contient plus de ${MAX_PAGE_COUNT} cartes Wallet.`,
    tooManyBytes: (fileName) =>
      `${fileName} dépasse ${commonStrings.formatByteCount(MAX_FILE_BYTE_COUNT)}.`,
    tooManyPages: (fileName) => `${fileName} compte plus de ${MAX_PAGE_COUNT} pages.`,
    tooManyPixels: (fileName) => `${fileName} dépasse ${MAX_IMAGE_PIXEL_COUNT / 1e6} mégapixels.`,
  },
  formatPassFailure: {
    password: (fileName, passNumber) =>
      `La carte ${passNumber} du fichier ${fileName} est protégée par un mot de passe.`,
    damaged: (fileName, passNumber) =>
      `La carte ${passNumber} du fichier ${fileName} est endommagée ou incomplète.`,
    invalidPass: (fileName, passNumber) =>
      `Les informations de la carte ${passNumber} du fichier ${fileName} sont manquantes ou endommagées.`,
    unsupportedPassCode: (fileName, passNumber) =>
      `Wristfolio ne peut pas afficher le code de la carte ${passNumber} du fichier ${fileName}.`,
    oversizedPass: (fileName, passNumber) =>
      `La carte ${passNumber} du fichier ${fileName} contient des images ou des fichiers trop volumineux pour une carte Wallet.`,
  },
  formatMoreFailures: (count) =>
    formatPlural(count, {
      one: 'Voir # autre fichier ignoré',
      other: 'Voir # autres fichiers ignorés',
    }),
};
