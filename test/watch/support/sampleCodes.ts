import fc from 'fast-check';

import { encodeCode } from '@/lib/features/codes/encodeCode';
import { getWatchCodeFormat } from '@/lib/features/watch/watchCodeFormat';

/** Returns the same pseudorandom bytes for the same `byteCount`. */
export function createBinaryPayload(byteCount: number) {
  const bytes = fc.uint8Array({ minLength: byteCount, maxLength: byteCount });
  return Buffer.from(fc.sample(fc.noBias(bytes), { seed: byteCount, numRuns: 1 })[0]);
}

/** Encodes `payload` with the phone's encoder, and returns the code as an upsert carries it. */
export async function createWatchCode(format, payload: string | Buffer) {
  const value = typeof payload === 'string' ? payload : '';
  const payloadBase64 = Buffer.from(payload).toString('base64');
  const moduleMatrix = await encodeCode({
    format,
    value,
    payloadBase64,
    symbologyIdentifier: null,
  });
  return { format: getWatchCodeFormat(format), value, label: format, moduleMatrix };
}

/** Returns `length` capital letters, which are the same for the same `seed`. */
export function createLetters(length: number, seed: number) {
  const letter = fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  return fc.sample(fc.noBias(letter), { seed, numRuns: length }).join('');
}
