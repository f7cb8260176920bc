/** Returns the UTF-16BE code units of `text` in hexadecimal. */
export function encodeUtf16(text: string): string {
  return text
    .split('')
    .map((unit) => encodeUint16(unit.charCodeAt(0)))
    .join('');
}

export function encodeUint16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Returns `text` as a hexadecimal string, in which no character is PDF syntax. */
export function encodePdfString(text: string): string {
  return `<feff${encodeUtf16(text)}>`;
}

/** Rounds `values` to 3 decimals, because PDF has no exponent notation. */
export function formatNumbers(...values: number[]): string {
  return values.map((value) => Math.round(value * 1000) / 1000).join(' ');
}
