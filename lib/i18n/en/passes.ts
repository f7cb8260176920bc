import { formatNumber } from '../format';

export const passStrings = {
  upNext: 'Up next',
  labels: {
    passenger: 'Passenger',
    boarding: 'Boards',
    departure: 'Departs',
    doors: 'Doors',
    start: 'Starts',
    time: 'Time',
    gate: 'Gate',
    row: 'Row',
    seat: 'Seat',
  },
  formatRoute: (origin: string, destination: string) => `${origin} to ${destination}`,
  formatGate: (gate: string) => `Gate ${gate}`,
  formatSeats: (firstSeat: string, otherCount: number) =>
    `${firstSeat} +${formatNumber(otherCount)}`,
  formatShowLabel: (description: string) => `Show pass: ${description}`,
  scanHint: 'Hold it up to the scanner',
  travelAsIssued: 'Gate and times are as issued. They aren’t updated.',
  asIssued: 'This pass is shown as issued. It isn’t updated.',
  voided: 'Its issuer marked this pass as no longer valid.',
  formatExpired: (date: string) => `This pass expired on ${date}.`,
  previousPass: 'Previous pass',
  nextPass: 'Next pass',
  formatPassengerPosition: (passengerNumber: number, passengerCount: number) =>
    `Passenger ${formatNumber(passengerNumber)} of ${formatNumber(passengerCount)}`,
  formatPassPosition: (passNumber: number, passCount: number) =>
    `Pass ${formatNumber(passNumber)} of ${formatNumber(passCount)}`,
};
