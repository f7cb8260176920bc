import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const pageEditorStrings: Dictionary['pageEditorStrings'] = {
  formatEditPage: (pageNumber) => `Editar la página ${pageNumber}`,
  swipeHint: 'Desliza para ver más',
  pages: 'Páginas',
  rotate: 'Girar',
  crop: 'Recortar',
  filter: 'Filtro',

  findEdges: 'Buscar bordes',
  edgesFound: 'Bordes encontrados',
  noEdgesFound: 'No se encontraron bordes. Arrastra tú las esquinas.',
  wholePhoto: 'Foto entera',
  moveInSteps: 'Mover las esquinas con botones',
  cornerNames: ['Arriba izquierda', 'Arriba derecha', 'Abajo derecha', 'Abajo izquierda'],
  nextCornerHint: 'Elige la esquina siguiente',
  directions: {
    left: 'Mover a la izquierda',
    up: 'Mover hacia arriba',
    down: 'Mover hacia abajo',
    right: 'Mover a la derecha',
  },
  formatCornerPosition: (cornerName, leftPercent, topPercent) =>
    `${cornerName}: ${leftPercent} % desde la izquierda, ${topPercent} % desde arriba`,

  filterNames: {
    original: 'Original',
    clean: 'Nítido',
    gray: 'Gris',
    blackAndWhite: 'B/N',
  },
  formatApplyToAll: (count) =>
    formatPlural(count, { one: 'Aplicar a # página', other: 'Aplicar a las # páginas' }),
  formatAppliedToAll: (count) =>
    formatPlural(count, {
      one: '# página tiene este filtro',
      other: 'Las # páginas tienen este filtro',
    }),

  formatDeleteTitle: (pageNumber) => `¿Eliminar la página ${pageNumber}?`,
  deleteMessage: 'Hasta que guardes, puedes recuperarla con “Deshacer”, debajo de tus páginas.',
  discardMessage: 'Las páginas vuelven a quedar como estaban al abrir el editor.',
};
