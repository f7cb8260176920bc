import type { Dictionary } from '../dictionary';

export const walletStrings: Dictionary['walletStrings'] = {
  untitled: 'Pase',
  formatRoute: (origin, destination) => `${origin} → ${destination}`,
  formatExpiry: (date) => `Válido hasta el ${date}`,
  voided: 'El emisor anuló este pase',
  journeyAsIssued: 'Puerta y horas según la emisión. Wristfolio no actualiza este pase.',
  asIssued: 'Datos según la emisión. Wristfolio no actualiza este pase.',
};
