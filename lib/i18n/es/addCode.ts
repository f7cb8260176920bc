import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const addCodeStrings: Dictionary['addCodeStrings'] = {
  title: 'Añadir un código',
  importDescription: 'Escribe el número de una tarjeta o entrada',
  valueLabel: 'Número o texto',
  valuePlaceholder: 'Como figura bajo el código',
  emptyPicture: 'El código aparece aquí al escribir',
  valueRequired: 'Escribe el número o el texto del código.',
  valueTooLong: 'Es demasiado largo para un código.',
  duplicate: 'Este documento ya tiene este código.',
  keepSeparators: 'Mantener espacios y guiones',
  keepSeparatorsDescription: 'La mayoría de las tarjetas los omiten en el código',
  formatLabel: 'Formato',
  formatHint: 'Como el de tu tarjeta',
  formatFailedCheck: (formatName) =>
    `El último dígito no corresponde a ${formatName}. Si ese es el formato de tu tarjeta, revisa el número.`,
  formatDefaultTitle: (time) => `Código ${formatDateTime(time)}`,
  discardMessage: 'El código que escribiste no está guardado.',
  added: 'Código añadido',
  remove: 'Quitar',
  removeLabel: 'Quitar este código',
  removeTitle: '¿Quitar este código?',
  removeMessages: {
    code: 'Tú escribiste este código. Las páginas del documento no cambian.',
    page: 'También se quita la página que lo muestra.',
    document: 'Es todo lo que contiene este documento, así que el documento pasa a “Eliminados”.',
  },
  removed: 'Se quitó el código',
};
