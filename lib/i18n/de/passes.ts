import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const passStrings: Dictionary['passStrings'] = {
  upNext: 'Als Nächstes',
  labels: {
    passenger: 'Passagier',
    boarding: 'Boarding',
    departure: 'Abreise',
    doors: 'Einlass',
    start: 'Beginn',
    time: 'Uhrzeit',
    gate: 'Gate',
    row: 'Reihe',
    seat: 'Sitz',
  },
  formatRoute: (origin, destination) => `${origin} nach ${destination}`,
  formatGate: (gate) => `Gate ${gate}`,
  formatSeats: (firstSeat, otherCount) => `${firstSeat} +${formatNumber(otherCount)}`,
  formatShowLabel: (description) => `Karte zeigen: ${description}`,
  scanHint: 'An den Scanner halten',
  travelAsIssued: 'Gate und Zeiten wie ausgestellt. Sie werden nicht aktualisiert.',
  asIssued: 'Die Karte wird wie ausgestellt gezeigt und nicht aktualisiert.',
  voided: 'Der Aussteller hat diese Karte als ungültig markiert.',
  formatExpired: (date) => `Diese Karte ist am ${date} abgelaufen.`,
  previousPass: 'Vorherige Karte',
  nextPass: 'Nächste Karte',
  formatPassengerPosition: (passengerNumber, passengerCount) =>
    `Passagier ${formatNumber(passengerNumber)} von ${formatNumber(passengerCount)}`,
  formatPassPosition: (passNumber, passCount) =>
    `Karte ${formatNumber(passNumber)} von ${formatNumber(passCount)}`,
};
