import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const watchStrings: Dictionary['watchStrings'] = {
  status: { pending: 'Pendiente', sent: 'Enviado', failed: 'Error', empty: 'Vacío' },
  badge: { pending: 'Pendiente', sent: 'En el reloj', failed: 'Error', empty: 'Vacío' },
  formatStatusLabel: (status, detail) => `Estado en el reloj: ${status}. ${detail}`,
  notices: {
    awaitingCodes: 'Esperando a que se encuentren sus códigos.',
    empty: 'Este elemento quedó vacío. Elige qué enviar en su lugar.',
    codesDeleted: 'Ya no tiene código. El que enviaste ya no está en el documento.',
  },
  outdatedCopy: 'Tu reloj no conservará la copia anterior, que tiene contenido que quitaste.',
  syncErrors: {
    timeout: 'El reloj no respondió. Abre Wristfolio en tu reloj.',
    transferFailed: 'La transferencia se interrumpió.',
    storageFull: 'El reloj no tiene espacio. Quita un elemento o libera espacio en él.',
    writeFailed: 'El reloj no pudo guardarlo.',
    malformed: 'Llegó dañado.',
    unsupportedVersion: 'Actualiza Wristfolio en tu reloj.',
    tooLarge: 'Quita páginas o elige “Compacta”',
    itemOverBudget: 'Quita páginas o elige “Compacta”',
    totalOverBudget: 'Quita otro elemento de tu reloj para hacer espacio',
    phoneStorageFull: 'Tu teléfono no tiene espacio suficiente para prepararlo.',
    payloadFailed: 'No se pudo preparar una página. Vuelve a intentarlo u omítela.',
  },
  contents: {
    formatClipCount: (count) => formatPlural(count, { one: '# recorte', other: '# recortes' }),
    text: 'texto',
    notes: 'notas',
    formatCodeCount: (count) => formatPlural(count, { one: '# código', other: '# códigos' }),
    titleOnly: 'Solo el título',
  },
  formatUsage: (byteCount, maxByteCount) =>
    `${commonStrings.formatByteCount(byteCount)} de ${commonStrings.formatByteCount(maxByteCount)}`,

  pairAdvice:
    '“Enviar” guarda tu selección para más tarde. Irá a tu Apple Watch cuando enlaces uno.',
  appleWatchOnly: 'La app del reloj es para Apple Watch con un iPhone.',
  installAdvice:
    'Instala Wristfolio desde la app Watch de tu iPhone. Lo que envíes esperará hasta entonces.',

  previewTitle: 'Así se verá',
  previewMessages: {
    clip: 'Los recortes van primero. Funciona sin tu teléfono.',
    code: 'Se abre en el código. Funciona sin tu teléfono.',
    denseCode: 'Este código es demasiado denso para leerse bien desde un reloj.',
    page: 'Se ajusta al ancho y se desplaza. Funciona sin tu teléfono.',
    text: 'Se abre en el texto. Funciona sin tu teléfono.',
    empty: 'Marca lo que quieres en tu muñeca o añade un recorte.',
  },
  formatNextDate: (date) =>
    `Sube al principio de tu reloj la semana anterior a su fecha (${date}).`,
  formatCodesHeader: (selectedCount, codeCount) =>
    `Códigos · ${formatNumber(selectedCount)} de ${formatNumber(codeCount)}`,
  formatMoreCodes: (count) => `${formatNumber(count)} más`,
  pin: 'Fijar arriba',
  pinned: 'Fijado',
  unpin: 'Desfijar',
  formatPagesHeader: (selectedCount, pageCount) =>
    `Páginas · ${formatNumber(selectedCount)} de ${formatNumber(pageCount)}`,
  selectAllCodes: 'Marcar todos los códigos',
  selectNoCodes: 'Desmarcar todos los códigos',
  range: 'Intervalo',
  rangeTitle: 'Intervalo de páginas',
  rangeFirst: 'Desde la página',
  rangeLast: 'Hasta la página',
  rangeSelect: 'Seleccionar estas páginas',
  rangeAdd: 'Añadir a la selección',
  rangeReversed: 'No puede ser anterior a la primera página.',
  formatPageOutOfRange: (pageCount) => `Escribe una página de 1 a ${formatNumber(pageCount)}.`,
  imageQuality: 'Calidad de imagen',
  extractedText: 'Texto extraído',
  textScopes: { wholeDocument: 'Todo el documento', selectedPages: 'Solo las páginas marcadas' },
  formatTextDescription: (scope, detail) => `${scope} · ${detail}`,
  followsAddedPages: 'Las páginas y los códigos que añadas después también se envían.',
  textRecognizing: 'Reconociendo… El reloj lo recibirá cuando esté listo.',
  textFailed: 'No se pudo reconocer el texto',
  formatTextLength: (count) =>
    formatPlural(count, { one: '# carácter', many: '# de caracteres', other: '# caracteres' }),
  formatTextCut: (maxCount, count) =>
    `Acortado a ${formatNumber(maxCount)} caracteres de ${formatNumber(count)}`,
  formatCodeName: (formatName, pageNumber) => `${formatName} · Página ${pageNumber}`,
  codeTooDense: 'Demasiado denso para el reloj',
  codeTooDenseAdvice: 'Puede que no se lea desde tu muñeca. Ten tu teléfono a mano.',
  formatSendPageInstead: (pageNumber) => `Enviar la página ${pageNumber} en su lugar`,
  formatCodeNotRedrawable: (formatName) =>
    `Su código (${formatName}) no se puede reproducir en el reloj.`,
  codes: 'Códigos',
  lookingForCodes: 'Buscando códigos',
  formatFindingProgress: (finishedCount, pageCount) =>
    formatPlural(finishedCount, {
      one: `# página revisada de ${formatNumber(pageCount)}`,
      other: `# páginas revisadas de ${formatNumber(pageCount)}`,
    }),
  codeScanFailed: 'No se pudieron buscar códigos en algunas páginas',
  sizeMeter: 'Tamaño en el reloj',
  formatFreeSpace: (byteCount) =>
    `Espacio libre para el reloj: ${commonStrings.formatByteCount(byteCount)}`,
  formatOtherItemsUsage: (byteCount, maxByteCount) =>
    `Tus otros elementos del reloj ocupan ${commonStrings.formatByteCount(byteCount)} de ${commonStrings.formatByteCount(maxByteCount)}.`,
  send: 'Enviar',
  sendWithoutWaiting: 'Enviar sin esperar',
  sending: 'Enviando a tu reloj',
  sendingAfterCodes: 'Irá a tu reloj cuando se encuentren sus códigos',
  savedForLater: 'Selección guardada para más tarde',
  toolbarAction: 'Reloj',
  formatSendingCount: (count) =>
    formatPlural(count, {
      one: 'Enviando # documento a tu reloj',
      other: 'Enviando # documentos a tu reloj',
    }),
  formatTooManyDocuments: (maxCount) =>
    `Selecciona hasta ${formatNumber(maxCount)} documentos para enviar a tu reloj`,
  formatAddedCount: (addedCount, documentCount) =>
    formatPlural(addedCount, {
      one: `# de ${formatNumber(documentCount)} añadido para el reloj`,
      other: `# de ${formatNumber(documentCount)} añadidos para el reloj`,
    }),
  sendOutcomes: {
    totalOverBudget: 'No se envió. Quita otro elemento de tu reloj para hacer espacio.',
    itemOverBudget: 'No se envió. Es demasiado grande: elige qué enviar.',
    needsSelection: 'No se envió. Es largo: elige sus páginas o un recorte.',
    stillScanning:
      'No se envió. Es largo y aún se está leyendo. Inténtalo en un momento o elige sus páginas.',
    awaitingCodes: 'Aún se está leyendo. Se enviará cuando se encuentren sus códigos.',
    hasItem: 'Ya está en la lista “En el reloj”. Se conserva lo que elegiste.',
  },
  removeFromWatch: 'Quitar del reloj',
  removing: 'Quitando de tu reloj',
  removedUnsent: 'Se quitó de la lista “En el reloj”',
  formatWaitingRemovals: (count) =>
    formatPlural(count, { one: 'Falta quitar # elemento', other: 'Falta quitar # elementos' }),
  removalAdvice:
    'Puede que tu reloj aún muestre lo que quitaste. Abre Wristfolio en él para terminar.',
  removalAdviceWithoutWatch: 'Terminará la próxima vez que se conecte Wristfolio en tu reloj.',

  linkTitles: {
    unknown: 'Apple Watch',
    notPaired: 'Ningún reloj enlazado',
    appNotInstalled: 'App del reloj no instalada',
    paired: 'Reloj enlazado',
    reachable: 'Reloj conectado',
  },
  linkAdvice: {
    notPaired: 'Tus elementos irán a tu Apple Watch cuando enlaces uno.',
    appNotInstalled: 'Instala Wristfolio desde la app Watch de tu iPhone.',
  },
  pendingAdvice: 'Abre Wristfolio en tu reloj para acelerar los envíos pendientes.',
  formatUsed: (byteCount, maxByteCount) =>
    `${commonStrings.formatByteCount(byteCount)} de ${commonStrings.formatByteCount(maxByteCount)} en uso`,
  formatItemCount: (count) => formatPlural(count, { one: '# elemento', other: '# elementos' }),
  formatStatusCounts: (sentCount, pendingCount, failedCount) =>
    `Enviados: ${sentCount}, pendientes: ${pendingCount}, con error: ${failedCount}`,
  emptyTitle: 'Aún no hay nada en tu reloj',
  emptyTitleWhileRemoving: 'No hay elementos para el reloj',
  emptyMessage:
    'Abre un documento y elige “Enviar al reloj” para llevar sus páginas, texto o códigos en la muñeca.',
  emptyMessageOnAndroid:
    'Para usar un reloj, crea una copia de tu biblioteca en Ajustes y restáurala en un iPhone.',
  openLibrary: 'Ir a la Biblioteca',
  remove: 'Quitar',
  change: 'Cambiar',
  changeSelection: 'Cambiar lo que se envía',
  openDocument: 'Abrir documento',
  formatLastSent: (dateTime) => `Último envío: ${dateTime}`,
  formatActionsLabel: (title) => `Más acciones para ${title}`,
  formatChangeLabel: (title) => `Cambiar ${title}`,
  formatRetryLabel: (title) => `Reintentar: ${title}`,
  formatRemoveLabel: (title) => `Quitar ${title}`,
};
