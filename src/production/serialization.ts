import { sumBy } from 'es-toolkit/math';
import { countUtf8Bytes } from '../format/text';
import { memoizeByIdentity } from './memoize';
import type { Production } from './schema';

type JsonFragment = { text: string; byteCount: number };

function createFragment(text: string): JsonFragment {
  return { text, byteCount: countUtf8Bytes(text) };
}

/** The schema's defaults restore what this omits. The root, whose key is empty, is kept. */
function omitEmptyValue(key: string, value: unknown): unknown {
  const isEmpty =
    value === null || value === false || value === '' || (Array.isArray(value) && value.length === 0);
  return isEmpty && key !== '' ? undefined : value;
}

/** Cached, so that an edit serializes only the changes and lists that it replaced. */
const serializePart = memoizeByIdentity((part: object) =>
  createFragment(JSON.stringify(part, omitEmptyValue)),
);

const COMMA = createFragment(',');

function listFragments({
  schemaVersion,
  updatedAt,
  lastBackupAt,
  changes,
  ...content
}: Production): JsonFragment[] {
  // The timestamps come first because `getDocumentFingerprint` reads them from the prefix.
  const fragments = [
    createFragment(JSON.stringify({ schemaVersion, updatedAt, lastBackupAt }).slice(0, -'}'.length)),
  ];
  for (const [key, value] of Object.entries(content)) {
    fragments.push(
      createFragment(`,"${key}":`),
      Array.isArray(value) ? serializePart(value) : createFragment(JSON.stringify(value)),
    );
  }
  fragments.push(createFragment(',"changes":['));
  changes.forEach((change, index) => {
    if (index > 0) fragments.push(COMMA);
    fragments.push(serializePart(change));
  });
  fragments.push(createFragment(']}'));
  return fragments;
}

export function serializeDocument(production: Production): string {
  return listFragments(production)
    .map((fragment) => fragment.text)
    .join('');
}

/** Computes the stored size. `lastBackupAt` always counts, so recording a backup never exceeds the limit. */
export function countDocumentBytes(production: Production): number {
  return sumBy(
    listFragments({ ...production, lastBackupAt: production.createdAt }),
    (fragment) => fragment.byteCount,
  );
}

const FINGERPRINT_PREFIX_LENGTH = 100;

/** Identifies a revision of a serialized document without parsing it. */
export function getDocumentFingerprint(text: string): string {
  return `${text.length}:${text.slice(0, FINGERPRINT_PREFIX_LENGTH).replace(/\D/g, '')}`;
}
