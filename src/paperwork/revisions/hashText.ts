const KEY_LENGTH = 9;
export const CONTENT_HASH_LENGTH = 5;

/** Returns the last `length` base-36 digits of cyrb53, a public-domain hash that is not cryptographic. */
function hashText(text: string, length: number): string {
  let low = 0xdeadbeef;
  let high = 0x41c6ce57;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 2654435761);
    high = Math.imul(high ^ code, 1597334677);
  }
  low = Math.imul(low ^ (low >>> 16), 2246822507) ^ Math.imul(high ^ (high >>> 13), 3266489909);
  high = Math.imul(high ^ (high >>> 16), 2246822507) ^ Math.imul(low ^ (low >>> 13), 3266489909);
  const hash = 2 ** 32 * (high & 0x1fffff) + (low >>> 0);
  return (hash % 36 ** length).toString(36).padStart(length, '0');
}

/** Shortens an identifier for the revision log. It is longer than a content hash, since all keys must differ. */
export function hashKey(key: string): string {
  return hashText(key, KEY_LENGTH);
}

/** The result is compared only with the previous hash of the same value. */
export function hashContent(text: string): string {
  return hashText(text, CONTENT_HASH_LENGTH);
}
