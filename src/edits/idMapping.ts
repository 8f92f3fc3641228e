import { isPlainObject } from 'es-toolkit/predicate';
import { normalizeName } from '../format/text';
import { resolveNames } from '../production/changeNames';
import { getRecordName, getRecords, RECORD_TYPES } from '../production/records';
import type { NamedRecord, Production, QuickChange } from '../production/schema';

export type IdMap = ReadonlyMap<string, string>;
/** Two items match if they share a key at the same index. Earlier keys are tried first, and null never matches. */
type KeyedItem = { id: string; keys: (string | null)[] };

function createKey(...parts: (string | number | null)[]): string | null {
  return parts.includes(null) ? null : normalizeName(JSON.stringify(parts));
}

function createKeyedRecord(production: Production, record: NamedRecord): KeyedItem {
  const performer = 'performerId' in record ? getRecordName(production, 'performer', record.performerId) : '';
  return { id: record.id, keys: [record.id, createKey(performer, record.name), createKey(record.name)] };
}

function createKeyedChange(production: Production, change: QuickChange): KeyedItem {
  const { id, cueLabel, windowStartSec } = change;
  const { performer, fromLook, toLook } = resolveNames(production, change);
  const keys = [
    id,
    createKey(cueLabel, performer, fromLook, toLook),
    createKey(cueLabel, performer),
    createKey(performer, fromLook, toLook || null),
    createKey(performer, windowStartSec),
    createKey(cueLabel, windowStartSec),
  ];
  return { id, keys };
}

/** Pairs each of `sources` with at most one of `targets`. Items that share a key pair up in list order. */
function matchItems(sources: KeyedItem[], targets: KeyedItem[]): [string, string][] {
  const targetIdsBySourceId = new Map<string, string>();
  const keyCount = sources[0]?.keys.length ?? 0;
  for (let keyIndex = 0; keyIndex < keyCount; keyIndex += 1) {
    const matchedTargetIds = new Set(targetIdsBySourceId.values());
    const targetIdsByKey = new Map<string | null, string[]>();
    for (const { id, keys } of targets) {
      const key = keys[keyIndex];
      if (key === null || matchedTargetIds.has(id)) continue;
      if (!targetIdsByKey.has(key)) targetIdsByKey.set(key, []);
      targetIdsByKey.get(key)?.push(id);
    }
    for (const { id, keys } of sources.filter((source) => !targetIdsBySourceId.has(source.id))) {
      const targetId = targetIdsByKey.get(keys[keyIndex])?.shift();
      if (targetId !== undefined) targetIdsBySourceId.set(id, targetId);
    }
  }
  return [...targetIdsBySourceId];
}

/**
 * Maps each record id and change id of `source` to its counterpart in `target`, another version of the show.
 * Format 1 gave a restored backup all-new ids, so what does not match by id is matched by name.
 */
export function matchIds(source: Production, target: Production): IdMap {
  const [sourceLists, targetLists] = [source, target].map((production) => [
    ...RECORD_TYPES.map((type) =>
      getRecords(production, type).map((record) => createKeyedRecord(production, record)),
    ),
    production.changes.map((change) => createKeyedChange(production, change)),
  ]);
  return new Map(sourceLists.flatMap((sources, index) => matchItems(sources, targetLists[index])));
}

/** Copies the JSON value `value`, replacing each string and object key that is in `idMap`. */
export function replaceIds<Value>(value: Value, idMap: IdMap): Value {
  const replaceNode = (node: unknown): unknown => {
    if (typeof node === 'string') return idMap.get(node) ?? node;
    if (Array.isArray(node)) return node.map(replaceNode);
    if (!isPlainObject(node)) return node;
    return Object.fromEntries(Object.entries(node).map((entry) => entry.map(replaceNode)));
  };
  const hasNewIds = [...idMap].some(([id, newId]) => id !== newId);
  return hasNewIds ? (replaceNode(value) as Value) : value;
}
