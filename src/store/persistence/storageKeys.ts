export const INDEX_KEY = 'productions:index';
export const DOCUMENT_KEY_PREFIX = 'production:';
const WORKSPACE_KEY_PREFIX = 'workspace:';

export function getDocumentKey(productionId: string): string {
  return DOCUMENT_KEY_PREFIX + productionId;
}

export function getWorkspaceKey(productionId: string, field: string): string {
  return `${WORKSPACE_KEY_PREFIX}${productionId}:${field}`;
}

/** Format 1 stored the whole workspace under one key. */
export function getWorkspaceV1Key(productionId: string): string {
  return WORKSPACE_KEY_PREFIX + productionId;
}

export function isDocumentKey(key: string): boolean {
  return key.startsWith(DOCUMENT_KEY_PREFIX);
}

export function isWorkspaceKey(key: string): boolean {
  return key.startsWith(WORKSPACE_KEY_PREFIX);
}

/** `key` is a document key or a workspace key. */
export function getProductionId(key: string): string {
  return key.split(':')[1];
}
