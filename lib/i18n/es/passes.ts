import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const passStrings: Dictionary['passStrings'] = {
  upNext: 'A continuación',
  labels: {
    passenger: 'Pasajero',
    boarding: 'Embarque',
    departure: 'Salida',
    doors: 'Apertura',
    start: 'Inicio',
    time: 'Hora',
    gate: 'Puerta',
    row: 'Fila',
    seat: 'Asiento',
  },
  formatRoute: (origin, destination) => `${origin} a ${destination}`,
  formatGate: (gate) => `Puerta ${gate}`,
  formatSeats: (firstSeat, otherCount) => `${firstSeat} +${formatNumber(otherCount)}`,
  formatShowLabel: (description) => `Mostrar pase: ${description}`,
  scanHint: 'Acércalo al lector',
  travelAsIssued: 'La puerta y las horas son las de la emisión. No se actualizan.',
  asIssued: 'Este pase se muestra tal como se emitió. No se actualiza.',
  voided: 'El emisor marcó este pase como no válido.',
  formatExpired: (date) => `Este pase venció el ${date}.`,
  previousPass: 'Pase anterior',
  nextPass: 'Pase siguiente',
  formatPassengerPosition: (passengerNumber, passengerCount) =>
    `Pasajero ${formatNumber(passengerNumber)} de ${formatNumber(passengerCount)}`,
  formatPassPosition: (passNumber, passCount) =>
    `Pase ${formatNumber(passNumber)} de ${formatNumber(passCount)}`,
};
