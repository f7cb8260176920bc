import type { Dictionary } from '../dictionary';

export const codeCardStrings: Dictionary['codeCardStrings'] = {
  open: 'Abrir',
  show: 'Mostrar',
  enlarge: 'Ampliar el código',
  copyPassword: 'Copiar contraseña',
  formatRawValue: (value) => `Valor original: ${value}`,
  formatAddOn: (digits) => `Suplemento ${digits}`,
  wifiNetwork: 'Red wifi',
  notRedrawn:
    'Este código no se puede reproducir con exactitud, así que se muestra como aparece en la página.',
  noCodesTitle: 'No se encontraron códigos',
  noCodesMessage:
    'Si una página tiene un código QR o de barras, recórtala más cerca de él en “Editar páginas”, o escríbelo.',
  title: 'Código',
  formatScanHint: (formatName) => `${formatName} · Acércalo al lector`,
  previousCode: 'Código anterior',
  nextCode: 'Código siguiente',
  formatPosition: (codeNumber, codeCount) => `Código ${codeNumber} de ${codeCount}`,
  notFoundTitle: 'No se encontró el código',
  notFoundMessage: 'Puede que su página se haya modificado o eliminado.',
};
