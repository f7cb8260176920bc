import type { Dictionary } from '../dictionary';

export const codeCardStrings: Dictionary['codeCardStrings'] = {
  open: 'Ouvrir',
  show: 'Afficher',
  enlarge: 'Agrandir le code',
  copyPassword: 'Copier le mot de passe',
  formatRawValue: (value) => `Valeur brute : ${value}`,
  formatAddOn: (digits) => `Complément ${digits}`,
  wifiNetwork: 'Réseau Wi-Fi',
  notRedrawn:
    'Ce code ne peut pas être redessiné à l’identique : il est affiché tel qu’il figure sur la page.',
  noCodesTitle: 'Aucun code trouvé',
  noCodesMessage:
    'Si une page contient un code QR ou un code-barres, recadrez-la de plus près dans « Modifier les pages », ou saisissez-le.',
  title: 'Code',
  formatScanHint: (formatName) => `${formatName} · Présentez-le au lecteur`,
  previousCode: 'Code précédent',
  nextCode: 'Code suivant',
  formatPosition: (codeNumber, codeCount) => `Code ${codeNumber} sur ${codeCount}`,
  notFoundTitle: 'Code introuvable',
  notFoundMessage: 'Sa page a peut-être été modifiée ou supprimée.',
};
