import type { ShownField } from './passFields';

// A name is a field's key or label in lowercase, without accents, separators or a suffix such as
// "number". The patterns match whole names, so "Gate closes" and "Seat class" stay other fields.
const ROLE_PATTERNS = {
  passenger:
    /^(passenger|passagier|passager|pasajero|passeggero|travell?er|reisender|pax|full)?(name)?$/,
  gate: /^(departure|boarding)?(gate|flugsteig|porte|puerta|porta)$/,
  seat: /^(seat|sitz|sitzplatz|platz|siege|asiento|posto|stoel)$/,
  vehicle: /^(flight|flug|vol|vuelo|volo|vlucht|train|zug|tren|treno)$/,
  boarding: /^(boards?|boarding|embarque|embarquement|imbarco)(time|date|zeit|begins|starts|at)*$/,
  departure: /^(departs?|departure|abfahrt|abflug|salida|partenza|vertrek)(time|date|zeit)*$/,
  start:
    /^(event|show|travel|flight)?(starts?|begins?|beginn|date|datum|fecha|time|zeit|hora|heure|when)+$/,
};

const SUFFIX_PATTERN = /(number|nummer|num|no|nr|field|label)$/;

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(SUFFIX_PATTERN, '');
}

/** Lists the fields whose key or label names `role`. */
export function listFieldsWithRole(
  fields: readonly ShownField[],
  role: keyof typeof ROLE_PATTERNS,
): ShownField[] {
  return fields.filter(({ key, label }) =>
    [key, label].map(normalizeName).some((name) => name && ROLE_PATTERNS[role].test(name)),
  );
}
