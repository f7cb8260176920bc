import type { Dictionary } from '../dictionary';

export const shellStrings: Dictionary['shellStrings'] = {
  tagline: 'Tus papeles, de un vistazo',
  drawerFooter: 'Sin cuenta. Funciona sin conexión.',
  closeMenu: 'Cerrar el menú',
  library: 'Biblioteca',
  backToLibrary: 'Volver a la Biblioteca',
  crashTitle: 'Algo salió mal',
  crashMessage: 'Tus documentos están a salvo. Vuelve a la Biblioteca e inténtalo de nuevo.',
  notFoundTitle: 'No hay nada que mostrar',
  notFoundMessage: 'Ese enlace no lleva a ninguna parte de Wristfolio.',
  upgradeTitle: 'Actualizando tu biblioteca',
  upgradeMessage:
    'Solo ocurre una vez. Si sales ahora, no se pierde nada y empezará de nuevo la próxima vez.',
  newerDatabaseTitle: 'Actualiza Wristfolio',
  newerDatabaseMessage:
    'Tu biblioteca se guardó con una versión más reciente de la app. Actualiza para abrirla. No se eliminó nada.',
  openFailedTitle: 'No se puede abrir tu biblioteca',
  openFailedMessage:
    'No se eliminó nada. Vuelve a intentarlo o reinicia el teléfono si el problema continúa.',
};
