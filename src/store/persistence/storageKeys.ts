export const INDEX_KEY = 'productions:index';
export const DOCUMENT_KEY_PREFIX = 'production:';
export const WORKSPACE_KEY_PREFIX = 'workspace:';

/** Returns the production id of each of `keys` that starts with `prefix`. */
export function listIds(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
