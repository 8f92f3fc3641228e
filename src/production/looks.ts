import { findRecord, type RecordLists } from './records';
import type { ChangeFields, Look, Production } from './schema';

type LookSelection = Pick<ChangeFields, 'performerId' | 'fromLookId' | 'toLookId'>;

export const SAME_LOOK_MESSAGE = 'The to-look must differ from the from-look';

export function hasDistinctLooks({ fromLookId, toLookId }: Omit<LookSelection, 'performerId'>): boolean {
  return fromLookId === null || fromLookId !== toLookId;
}

function isLookOfPerformer(
  production: RecordLists<'look'>,
  lookId: string | null,
  performerId: string | null,
): boolean {
  return lookId === null || findRecord(production, 'look', lookId)?.performerId === performerId;
}

export function findLookError(production: RecordLists<'look'>, selection: LookSelection): string | null {
  if (!hasDistinctLooks(selection)) return SAME_LOOK_MESSAGE;
  const { performerId, fromLookId, toLookId } = selection;
  const isOwned =
    isLookOfPerformer(production, fromLookId, performerId) &&
    isLookOfPerformer(production, toLookId, performerId);
  return isOwned ? null : 'Both looks must belong to the chosen performer';
}

export function listPerformerLooks(production: Production, performerId: string | null): Look[] {
  return production.looks.filter((look) => look.performerId === performerId);
}

/** Returns what the performer wears at the cue order of `change`: the to-look of their previous change. */
export function findWornLookId(
  production: Production,
  { id, performerId, cueOrder }: Pick<ChangeFields, 'id' | 'performerId' | 'cueOrder'>,
): string | null {
  const earlierChanges = production.changes.filter(
    (change) => change.performerId === performerId && change.cueOrder < cueOrder && change.id !== id,
  );
  return earlierChanges.at(-1)?.toLookId ?? null;
}

/** Returns an empty string when both look names are empty. */
export function describeLooks({ fromLook, toLook }: { fromLook: string; toLook: string }): string {
  if (fromLook && toLook) return `${fromLook} → ${toLook}`;
  if (fromLook) return `Out of ${fromLook}`;
  return toLook && `Into ${toLook}`;
}
