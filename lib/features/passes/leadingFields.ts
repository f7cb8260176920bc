import type { PassField } from './pass';

interface FieldLimits {
  maxFieldCount: number;
  /** The total for all fields. Each counts as the longer of its label and its value. */
  maxCharacterCount: number;
}

// A longer field would take a row of its own.
const MAX_FIELD_LENGTH = 16;

/** Selects the first of `fields`, and each later one that still fits the limits. */
export function selectLeadingFields(
  fields: readonly PassField[],
  { maxFieldCount, maxCharacterCount }: FieldLimits,
): PassField[] {
  const leadingFields: PassField[] = [];
  let characterCount = 0;
  for (const field of fields) {
    const fieldLength = Math.max(field.label.length, field.value.length);
    const isWithinLimits =
      fieldLength <= MAX_FIELD_LENGTH && characterCount + fieldLength <= maxCharacterCount;
    if (!isWithinLimits && leadingFields.length > 0) continue;
    leadingFields.push(field);
    characterCount += fieldLength;
  }
  return leadingFields.slice(0, maxFieldCount);
}
