import type { PassField } from './pass';

interface FieldLimits {
  maxFieldCount: number;
  /** For the fields together, side by side. Each counts as the longer of its label and its value. */
  maxCharacterCount: number;
}

/** Selects the first of `fields`, and each later one that still fits the limits. */
export function selectLeadingFields(
  fields: readonly PassField[],
  { maxFieldCount, maxCharacterCount }: FieldLimits,
): PassField[] {
  const leadingFields: PassField[] = [];
  let characterCount = 0;
  for (const field of fields) {
    const fieldLength = Math.max(field.label.length, field.value.length);
    if (leadingFields.length > 0 && characterCount + fieldLength > maxCharacterCount) continue;
    leadingFields.push(field);
    characterCount += fieldLength;
  }
  return leadingFields.slice(0, maxFieldCount);
}
