import type { Dictionary } from '../dictionary';

export const walletStrings: Dictionary['walletStrings'] = {
  untitled: 'Carte',
  formatRoute: (origin, destination) => `${origin} → ${destination}`,
  formatExpiry: (date) => `Valable jusqu’au ${date}`,
  voided: 'L’émetteur a annulé cette carte',
  journeyAsIssued: 'Porte et horaires tels qu’émis. Wristfolio n’actualise pas cette carte.',
  asIssued: 'Informations telles qu’émises. Wristfolio n’actualise pas cette carte.',
};
