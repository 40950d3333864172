import type { ZodType } from 'zod';

import { ValueTooLargeError } from './errors';

/**
 * On iOS a value of up to 1,024 characters lives in a shared manifest, and a value that shrinks to that size
 * loses its file before the manifest is written. Longer values get their own atomically replaced file.
 */
const MIN_VALUE_LENGTH = 1025;

/** Android writes a value above about 2 MB but cannot read it back. */
const MAX_VALUE_BYTES = 1_000_000;

export function encodeValue(key: string, value: unknown): string {
  const text = JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) throw new ValueTooLargeError(key, byteCount, MAX_VALUE_BYTES);
  return text;
}

/** Returns the parsed value, or undefined when `text` is null, is not JSON or does not match `schema`. */
export function decodeValue<Value>(text: string | null, schema: ZodType<Value>): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
