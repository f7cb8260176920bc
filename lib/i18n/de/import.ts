import {
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';

import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const importStrings: Dictionary['importStrings'] = {
  files: 'Dateien',
  filesDescription: 'PDF, Bild oder Wallet-Karte',
  photos: 'Fotos',
  photosDescription: 'Ein oder mehrere Bilder wählen',
  importing: 'Import läuft …',
  formatImportingPage: (pageNumber, count) => `Seite ${pageNumber} von ${count} wird importiert`,
  formatImportingFile: (fileNumber, count) => `Datei ${fileNumber} von ${count} wird importiert`,
  formatPreparingPage: (pageNumber) => `Seite ${pageNumber} wird vorbereitet`,
  importPaused: 'Import angehalten',
  importFailed: {
    title: 'Der Import wurde gestoppt',
    message: 'Wristfolio konnte nicht in deine Bibliothek schreiben. Bitte versuche es erneut.',
  },
  cancelImportTitle: 'Wartende Seiten verwerfen?',
  cancelImportMessage: 'Scans und Dateien, die noch nicht fertig importiert sind, werden entfernt.',
  keepWaitingPages: 'Behalten',
  importFinished: 'Import abgeschlossen',
  formatCorrectedPhotos: (count) =>
    formatPlural(count, {
      one: '# Foto wurde begradigt und optimiert',
      other: '# Fotos wurden begradigt und optimiert',
    }),
  interruptedCapture: {
    scan: 'Wristfolio wurde beim Scannen beendet, daher wurden keine Seiten hinzugefügt. Bitte scanne erneut.',
    photos:
      'Wristfolio wurde beendet, bevor deine Fotos hinzugefügt waren. Bitte füge sie erneut hinzu.',
  },
  shareWaiting: 'Datei empfangen. Sie öffnet sich, wenn du hier fertig bist.',
  failureTitles: {
    unreadable: 'Diese Datei lässt sich nicht öffnen',
    tooLarge: 'Datei zu groß',
    expired: 'Diese Datei ist nicht mehr verfügbar',
    pass: 'Diese Karte lässt sich nicht öffnen',
  },
  formatFileFailure: {
    empty: (fileName) => `${fileName} ist leer.`,
    unsupported: (fileName) =>
      `${fileName} ist weder ein PDF noch ein unterstütztes Bild noch eine Wallet-Karte.`,
    backup: (fileName) =>
      `${fileName} ist ein Backup. Wiederherstellen geht im Menü unter „Einstellungen“ und „Backups“.`,
    password: (fileName) => `${fileName} ist durch ein Passwort geschützt.`,
    damaged: (fileName) => `${fileName} ist beschädigt oder unvollständig.`,
    undecodable: (fileName) =>
      `${fileName} ist ein HEIC- oder AVIF-Bild, das dieses Gerät nicht lesen kann.`,
    unsupportedTiff: (fileName) =>
      `${fileName} ist ein TIFF-Bild, das dieses Gerät nicht lesen kann. Sichere es zuerst als PDF oder JPEG.`,
    unavailable: (fileName) =>
      `${fileName} konnte nicht gelesen werden. Wähle die Datei erneut aus.`,
    storageFull: (fileName) =>
      `${fileName} passt nicht auf dieses Smartphone. Gib Speicher frei und füge die Datei erneut hinzu.`,
    expired: (fileName) =>
      `${fileName} wurde nicht importiert, bevor die App beendet wurde. Füge die Datei erneut hinzu.`,
    invalidPass: (fileName) =>
      `${fileName} ist eine Wallet-Karte, deren Angaben fehlen oder beschädigt sind.`,
    unsupportedPassCode: (fileName) =>
      `${fileName} ist eine Wallet-Karte mit einem Code, den Wristfolio nicht darstellen kann.`,
    oversizedPass: (fileName) =>
      `${fileName} enthält Bilder oder Dateien, die für eine Wallet-Karte zu groß sind.`,
    tooManyPasses: (fileName) => `${fileName} enthält mehr als ${MAX_PAGE_COUNT} Wallet-Karten.`,
    tooManyBytes: (fileName) =>
      `${fileName} ist größer als ${commonStrings.formatByteCount(MAX_FILE_BYTE_COUNT)}.`,
    tooManyPages: (fileName) => `${fileName} hat mehr als ${MAX_PAGE_COUNT} Seiten.`,
    tooManyPixels: (fileName) =>
      `${fileName} hat mehr als ${MAX_IMAGE_PIXEL_COUNT / 1e6} Megapixel.`,
  },
  formatPassFailure: {
    password: (fileName, passNumber) =>
      `Karte ${passNumber} in ${fileName} ist durch ein Passwort geschützt.`,
    damaged: (fileName, passNumber) =>
      `Karte ${passNumber} in ${fileName} ist beschädigt oder unvollständig.`,
    invalidPass: (fileName, passNumber) =>
      `Die Angaben von Karte ${passNumber} in ${fileName} fehlen oder sind beschädigt.`,
    unsupportedPassCode: (fileName, passNumber) =>
      `Karte ${passNumber} in ${fileName} hat einen Code, den Wristfolio nicht darstellen kann.`,
    oversizedPass: (fileName, passNumber) =>
      `Karte ${passNumber} in ${fileName} enthält Bilder oder Dateien, die für eine Wallet-Karte zu groß sind.`,
  },
  formatMoreFailures: (count) =>
    formatPlural(count, {
      one: '# weitere Datei anzeigen',
      other: '# weitere Dateien anzeigen',
    }),
};
