import type { Dictionary } from '../dictionary';

export const codeCardStrings: Dictionary['codeCardStrings'] = {
  open: 'Öffnen',
  show: 'Zeigen',
  enlarge: 'Code vergrößern',
  copyPassword: 'Passwort kopieren',
  formatRawValue: (value) => `Rohwert: ${value}`,
  formatAddOn: (digits) => `Zusatzcode ${digits}`,
  wifiNetwork: 'WLAN',
  notRedrawn:
    'Dieser Code lässt sich nicht exakt nachzeichnen und wird daher wie auf der Seite gezeigt.',
  noCodesTitle: 'Keine Codes gefunden',
  noCodesMessage:
    'Hat eine Seite einen QR-Code oder Barcode, schneide sie in „Seiten bearbeiten“ enger zu oder gib ihn ein.',
  title: 'Code',
  formatScanHint: (formatName) => `${formatName} · An den Scanner halten`,
  previousCode: 'Vorheriger Code',
  nextCode: 'Nächster Code',
  formatPosition: (codeNumber, codeCount) => `Code ${codeNumber} von ${codeCount}`,
  notFoundTitle: 'Code nicht gefunden',
  notFoundMessage: 'Seine Seite wurde vielleicht geändert oder gelöscht.',
};
