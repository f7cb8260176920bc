import type { FormattedField } from './passFields';

// A name is a field's key or label in lowercase, without accents, separators or a suffix such as
// "number". The patterns are anchored, so "Gate closes" and "Seat class" have no role.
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
// A label that matches names a deadline, a terminal, a platform or a boarding group, and has no
// role.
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

/**
 * Returns the role of `label`, or else of `key`: issuers reuse a template's key for other values.
 */
function getFieldRole({ key, label }: FormattedField): FieldRole | undefined {
  const labelName = normalizeName(label);
  if (OTHER_MEANING_PATTERN.test(labelName)) return undefined;
  const labelRole = findRole(labelName);
  const keyRole = findRole(normalizeName(key));
  // A generic label such as "Date" or "Time" is less specific than the key.
  return labelRole === 'start' ? (keyRole ?? labelRole) : (labelRole ?? keyRole);
}

export function listFieldsWithRole(
  fields: readonly FormattedField[],
  role: FieldRole,
): FormattedField[] {
  return fields.filter((field) => getFieldRole(field) === role);
}

/**
 * True if `label` is neither empty nor the name of a role, such as "Doors open" on a start time.
 */
export function hasSpecificLabel({ label }: FormattedField): boolean {
  return label !== '' && findRole(normalizeName(label)) === undefined;
}
