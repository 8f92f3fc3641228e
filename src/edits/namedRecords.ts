import { omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { NamedRecord, Production, Walk } from '../production/schema';
import { patchChanges } from './changes';
import type { EditContext } from './edit';
import { createRecordResolver } from './recordResolver';
import { setWalk } from './walkEdits';

/** Records that refer to each other by name. An undefined property keeps the stored value. */
export type NamedRecords = {
  performers?: { name: string; role?: string }[];
  looks?: { performer: string; name: string; garmentNotes?: string }[];
  areas?: { name: string }[];
  /** An empty `area` means none. */
  stations?: { name: string; area?: string; capacity?: number; locationNote?: string }[];
  dressers?: { name: string; isOut?: boolean }[];
  /** A null `durationSec` means not timed. */
  walks?: { areas: [string, string]; durationSec: number | null }[];
};

/** Returns `records` itself when no patch differs from its record. */
function patchRecords<Item extends NamedRecord>(
  records: Item[],
  patches: readonly (Partial<NoInfer<Item>> & { id: string })[],
): Item[] {
  const patchesById = new Map(
    patches.map((patch) => [patch.id, omitBy(patch, (value) => value === undefined)]),
  );
  const patched = records.map((record) => ({ ...record, ...patchesById.get(record.id) }));
  return isEqual(patched, records) ? records : patched;
}

/** Creates or updates each record of `named`, and deletes none. Returns `production` if nothing differs. */
export function applyNamedRecords(
  production: Production,
  named: NamedRecords,
  context: EditContext,
): Production {
  const { performers = [], looks = [], areas = [], stations = [], dressers = [], walks = [] } = named;
  const { resolveId, getProduction } = createRecordResolver(production, context);
  for (const { name } of areas) resolveId('area', name);
  const performerPatches = performers.map(({ name, role }) => ({ id: resolveId('performer', name), role }));
  const lookPatches = looks.map(({ performer, name, garmentNotes }) => ({
    id: resolveId('look', name, resolveId('performer', performer)),
    garmentNotes,
  }));
  const stationPatches = stations.map(({ name, area, capacity, locationNote }) => ({
    id: resolveId('station', name),
    areaId: area === '' ? null : area && resolveId('area', area),
    capacity,
    locationNote,
  }));
  const dresserPatches = dressers.map(({ name, isOut }) => ({ id: resolveId('dresser', name), isOut }));
  const walkPatches = walks.map(({ areas: [from, to], durationSec }) => {
    const areaIds: Walk['areaIds'] = [resolveId('area', from), resolveId('area', to)];
    return { areaIds, durationSec };
  });

  const resolved = getProduction();
  const next = walkPatches.reduce((result, walk) => setWalk(result, walk.areaIds, walk.durationSec), {
    ...resolved,
    performers: patchRecords(resolved.performers, performerPatches),
    looks: patchRecords(resolved.looks, lookPatches),
    stations: patchRecords(resolved.stations, stationPatches),
    dressers: patchRecords(resolved.dressers, dresserPatches),
  });
  if (isEqual(next, production)) return production;
  // Rebuilding a change takes the dressers who are now out off its team.
  return next.dressers === resolved.dressers ? next : patchChanges(next, next.changes, context);
}
