import {
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';

import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const importStrings: Dictionary['importStrings'] = {
  files: 'Archivos',
  filesDescription: 'PDF, imagen o pase de Wallet',
  photos: 'Fotos',
  photosDescription: 'Elige una o varias imágenes',
  importing: 'Importando…',
  formatImportingPage: (pageNumber, count) => `Importando la página ${pageNumber} de ${count}`,
  formatImportingFile: (fileNumber, count) => `Importando el archivo ${fileNumber} de ${count}`,
  formatPreparingPage: (pageNumber) => `Preparando la página ${pageNumber}`,
  importPaused: 'Importación en pausa',
  importFailed: {
    title: 'La importación se detuvo',
    message: 'Wristfolio no pudo escribir en tu biblioteca. Vuelve a intentarlo.',
  },
  cancelImportTitle: '¿Descartar las páginas en espera?',
  cancelImportMessage: 'Se quitarán los escaneos y archivos que no hayan terminado de importarse.',
  keepWaitingPages: 'Conservarlas',
  importFinished: 'Importación terminada',
  formatCorrectedPhotos: (count) =>
    formatPlural(count, {
      one: 'Se enderezó y limpió # foto',
      other: 'Se enderezaron y limpiaron # fotos',
    }),
  interruptedCapture: {
    scan: 'Wristfolio se cerró durante el escaneo, así que no se añadió ninguna página. Vuelve a escanear.',
    photos: 'Wristfolio se cerró antes de añadir tus fotos. Vuelve a añadirlas.',
  },
  shareWaiting: 'Archivo recibido. Se abrirá cuando termines aquí.',
  failureTitles: {
    unreadable: 'No se puede abrir este archivo',
    tooLarge: 'Archivo demasiado grande',
    expired: 'No se pudo conservar este archivo',
    pass: 'No se puede abrir este pase',
  },
  formatFileFailure: {
    empty: (fileName) => `El archivo ${fileName} está vacío.`,
    unsupported: (fileName) =>
      `${fileName} no es un PDF, una imagen compatible ni un pase de Wallet.`,
    backup: (fileName) =>
      `${fileName} es una copia de seguridad. Para restaurarla, abre el menú, Ajustes y Copia de seguridad.`,
    password: (fileName) => `El archivo ${fileName} está protegido con contraseña.`,
    damaged: (fileName) => `El archivo ${fileName} está dañado o incompleto.`,
    undecodable: (fileName) =>
      `${fileName} es una imagen HEIC o AVIF que este dispositivo no puede leer.`,
    unsupportedTiff: (fileName) =>
      `${fileName} es una imagen TIFF que este dispositivo no puede leer. Guárdala primero como PDF o JPEG.`,
    unavailable: (fileName) => `No se pudo leer el archivo ${fileName}. Vuelve a elegirlo.`,
    storageFull: (fileName) =>
      `El archivo ${fileName} no cabe en este teléfono. Libera espacio y vuelve a añadirlo.`,
    expired: (fileName) =>
      `El archivo ${fileName} no se importó antes de cerrarse la app. Vuelve a añadirlo.`,
    invalidPass: (fileName) =>
      `${fileName} es un pase de Wallet cuyos datos faltan o están dañados.`,
    unsupportedPassCode: (fileName) =>
      `${fileName} es un pase de Wallet con un código que Wristfolio no puede mostrar.`,
    oversizedPass: (fileName) =>
      `${fileName} contiene imágenes o archivos demasiado grandes para un pase de Wallet.`,
    tooManyPasses: (fileName) => `${fileName} contiene más de ${MAX_PAGE_COUNT} pases de Wallet.`,
    tooManyBytes: (fileName) =>
      `${fileName} ocupa más de ${commonStrings.formatByteCount(MAX_FILE_BYTE_COUNT)}.`,
    tooManyPages: (fileName) => `${fileName} tiene más de ${MAX_PAGE_COUNT} páginas.`,
    tooManyPixels: (fileName) =>
      `${fileName} tiene más de ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapíxeles.`,
  },
  formatPassFailure: {
    password: (fileName, passNumber) =>
      `El pase ${passNumber} de ${fileName} está protegido con contraseña.`,
    damaged: (fileName, passNumber) =>
      `El pase ${passNumber} de ${fileName} está dañado o incompleto.`,
    invalidPass: (fileName, passNumber) =>
      `Los datos del pase ${passNumber} de ${fileName} faltan o están dañados.`,
    unsupportedPassCode: (fileName, passNumber) =>
      `El pase ${passNumber} de ${fileName} tiene un código que Wristfolio no puede mostrar.`,
    oversizedPass: (fileName, passNumber) =>
      `El pase ${passNumber} de ${fileName} contiene imágenes o archivos demasiado grandes para un pase de Wallet.`,
  },
  formatMoreFailures: (count) =>
    formatPlural(count, { one: 'Ver # archivo omitido más', other: 'Ver # archivos omitidos más' }),
};
