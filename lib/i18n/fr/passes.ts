import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const passStrings: Dictionary['passStrings'] = {
  upNext: 'À venir',
  labels: {
    passenger: 'Passager',
    boarding: 'Embarq.',
    departure: 'Départ',
    doors: 'Ouverture',
    start: 'Début',
    time: 'Heure',
    gate: 'Porte',
    row: 'Rang',
    seat: 'Siège',
  },
  formatRoute: (origin, destination) => `${origin} vers ${destination}`,
  formatGate: (gate) => `Porte ${gate}`,
  formatSeats: (firstSeat, otherCount) => `${firstSeat} +${formatNumber(otherCount)}`,
  formatShowLabel: (description) => `Afficher la carte : ${description}`,
  scanHint: 'Présentez le code au lecteur',
  travelAsIssued: 'La porte et les horaires sont ceux de l’émission. Ils ne sont pas actualisés.',
  asIssued: 'Cette carte est affichée telle qu’émise. Elle n’est pas actualisée.',
  voided: 'L’émetteur a indiqué que cette carte n’est plus valable.',
  formatExpired: (date) => `Cette carte a expiré le ${date}.`,
  previousPass: 'Carte précédente',
  nextPass: 'Carte suivante',
  formatPassengerPosition: (passengerNumber, passengerCount) =>
    `Passager ${formatNumber(passengerNumber)} sur ${formatNumber(passengerCount)}`,
  formatPassPosition: (passNumber, passCount) =>
    `Carte ${formatNumber(passNumber)} sur ${formatNumber(passCount)}`,
};
