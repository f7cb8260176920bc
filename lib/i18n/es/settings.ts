import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const settingsStrings: Dictionary['settingsStrings'] = {
  documents: 'Documentos',
  storageUsed: 'Espacio usado',
  watchSection: 'Reloj',
  syncQuality: 'Calidad de imagen',
  syncQualityDescription: 'Compacta: más páginas, menos nítidas',
  qualityNames: { standard: 'Estándar', compact: 'Compacta' },
  generalSection: 'General',
  appearance: 'Aspecto',
  appearanceNames: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  formatLastBackup: (time) =>
    time === null ? 'Última copia: nunca' : `Última copia creada el ${formatDateTime(time)}`,
  privacySection: 'Privacidad',
  diagnostics: 'Compartir diagnósticos',
  diagnosticsDescription: 'Nunca incluye tus documentos',
  iosPrivacyNote:
    'Wristfolio no envía tus documentos a ninguna parte. La copia de seguridad de tu iPhone, en iCloud o en un equipo, sí los incluye.',
  androidPrivacyNote:
    'Wristfolio no envía tus documentos a ninguna parte, y quedan fuera de la copia de seguridad de Android. El escáner y el reconocimiento de texto de Google pueden enviar datos de uso a Google, pero no tus páginas.',
  deleteAllData: 'Eliminar todos los datos',
  deleteAllTitle: '¿Eliminar todos los datos?',
  deleteAllMessage:
    'Se eliminarán todos los documentos, categorías y ajustes de este teléfono, y todo lo enviado a tu reloj. Esto no se puede deshacer.',
  deleteAllDone: 'Se eliminaron todos los datos',
  aboutSection: 'Información',
  version: 'Versión',
  licenses: 'Licencias',
  licensesIntroduction:
    'Wristfolio usa este software de código abierto. Toca un elemento para leer su licencia.',
};
