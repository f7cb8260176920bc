import type { Dictionary } from '../dictionary';

export const walletStrings: Dictionary['walletStrings'] = {
  untitled: 'Karte',
  formatRoute: (origin, destination) => `${origin} → ${destination}`,
  formatExpiry: (date) => `Gültig bis ${date}`,
  voided: 'Vom Aussteller als ungültig markiert',
  journeyAsIssued: 'Gate und Zeiten wie ausgestellt. Wristfolio aktualisiert diese Karte nicht.',
  asIssued: 'Angaben wie ausgestellt. Wristfolio aktualisiert diese Karte nicht.',
};
