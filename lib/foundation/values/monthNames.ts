/** Each month's English, German, Spanish and French names, in lowercase and without accents. */
export const MONTH_NAMES: readonly (readonly string[])[] = [
  ['january', 'januar', 'janner', 'enero', 'janvier', 'janv', 'jan', 'ene'],
  ['february', 'februar', 'febrero', 'fevrier', 'febr', 'fevr', 'feb', 'fev'],
  ['march', 'marz', 'maerz', 'marzo', 'mars', 'mar', 'mrz'],
  ['april', 'abril', 'avril', 'apr', 'abr', 'avr'],
  ['may', 'mai', 'mayo'],
  ['june', 'juni', 'junio', 'juin', 'jun'],
  ['july', 'juli', 'julio', 'juillet', 'juil', 'jul'],
  ['august', 'agosto', 'aout', 'aug', 'ago'],
  ['september', 'septiembre', 'setiembre', 'septembre', 'sept', 'sep'],
  ['october', 'oktober', 'octubre', 'octobre', 'oct', 'okt'],
  ['november', 'noviembre', 'novembre', 'nov'],
  ['december', 'dezember', 'diciembre', 'decembre', 'dec', 'dez', 'dic'],
];

const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) => names.map((name) => [name, index + 1] as const)),
);

/** Returns the month from 1 to 12, or null if `foldedWord` is not in `MONTH_NAMES`. */
export function parseMonthName(foldedWord: string): number | null {
  return MONTHS_BY_NAME.get(foldedWord) ?? null;
}
