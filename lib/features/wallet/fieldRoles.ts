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

type FieldRole = keyof typeof ROLE_PATTERNS;

const SUFFIX_PATTERN = /(number|nummer|num|no|nr|field|label)$/;
// A label with one of these names a deadline, or a place or a group that is no gate.
const OTHER_MEANING_PATTERN =
  /clos|ends|schlie|schluss|cierr|ferm|chiu|sluit|terminal|platform|gleis|zone|group|grup/;

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(SUFFIX_PATTERN, '');
}

function findRole(name: string): FieldRole | undefined {
  const roles = Object.keys(ROLE_PATTERNS) as FieldRole[];
  return name === '' ? undefined : roles.find((role) => ROLE_PATTERNS[role].test(name));
}

/** Issuers reuse a template's key for another value, so the label that the user reads comes first. */
function getFieldRole({ key, label }: ShownField): FieldRole | undefined {
  const labelName = normalizeName(label);
  if (OTHER_MEANING_PATTERN.test(labelName)) return undefined;
  const labelRole = findRole(labelName);
  const keyRole = findRole(normalizeName(key));
  // "Date" or "Time" alone does not say of what.
  return labelRole === 'start' ? (keyRole ?? labelRole) : (labelRole ?? keyRole);
}

export function listFieldsWithRole(fields: readonly ShownField[], role: FieldRole): ShownField[] {
  return fields.filter((field) => getFieldRole(field) === role);
}

/** True if the label of `field` says more than its role does, as "Doors open" does for a start. */
export function hasSpecificLabel({ label }: ShownField): boolean {
  return label !== '' && findRole(normalizeName(label)) === undefined;
}
