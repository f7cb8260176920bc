import type { Dictionary } from '../dictionary';
import { formatNumber, formatPercent } from '../format';

export const clipStrings: Dictionary['clipStrings'] = {
  title: 'Recorte para el reloj',
  formatHint: (pageNumber) => `Pág. ${pageNumber} · Toca o traza un recuadro`,
  formatMoveHint: (pageNumber) => `Página ${pageNumber} · Arrastra para moverla`,
  formatName: (clipNumber) => `Recorte ${formatNumber(clipNumber)}`,
  showAs: 'Mostrar como',
  kinds: { text: 'Texto', picture: 'Imagen' },
  notes: {
    noArea: 'Elige una parte de la página.',
    ready: 'Aparece primero en tu reloj.',
    wholeLines: 'El texto incluye líneas enteras; la imagen, solo tu recuadro.',
    noText: 'Ahí no hay texto, así que se envía como imagen.',
    recognizing: 'Se envía como imagen hasta que se lea la página.',
  },
  send: 'Enviar al reloj',
  add: 'Añadir recorte',

  zoomIn: 'Ampliar',
  zoomOut: 'Mostrar toda la página',
  movePage: 'Arrastrar para mover la página',
  selectWithButtons: 'Seleccionar con botones',
  previousParagraph: 'Párrafo anterior',
  nextParagraph: 'Párrafo siguiente',
  edgeNames: { top: 'Arriba', right: 'Derecha', bottom: 'Abajo', left: 'Izquierda' },
  formatEdgeLabel: (edgeName) => `${edgeName}, Elegir el borde siguiente`,
  formatArea: ({ x, y, width, height }) =>
    `Del ${formatPercent(x)} al ${formatPercent(x + width)} en horizontal y del ${formatPercent(y)} al ${formatPercent(y + height)} en vertical`,

  addClip: 'Recorte',
  formatHeader: (clipCount) => `Recortes · ${formatNumber(clipCount)}`,
  formatRowLabel: (clipNumber, pageNumber) =>
    `Recorte ${formatNumber(clipNumber)} · Página ${pageNumber}`,
  formatRemoveLabel: (clipNumber) => `Quitar el recorte ${formatNumber(clipNumber)}`,
};
