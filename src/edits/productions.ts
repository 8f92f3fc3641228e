import { joinParts, normalizeName, truncateText } from '../format/text';
import { MAX_LENGTH } from '../production/limits';
import { mapReferences } from '../production/references';
import { SCHEMA_VERSION, type Production, type QuickChange } from '../production/schema';
import { mapStepOwners } from '../production/steps';
import { remapAttemptSteps } from './changes';
import { copySteps } from './copying';
import type { EditContext } from './edit';

const MAX_TITLE_NOTE_LENGTH = 45;

export type ProductionDetails = Pick<Production, 'title' | 'venue'>;

export function createProduction({ title, venue }: ProductionDetails, context: EditContext): Production {
  return {
    schemaVersion: SCHEMA_VERSION,
    id: context.createId(),
    title,
    venue,
    createdAt: context.now,
    updatedAt: context.now,
    lastBackupAt: null,
    performers: [],
    looks: [],
    stations: [],
    dressers: [],
    areas: [],
    walks: [],
    changes: [],
  };
}

export function renameProduction(production: Production, { title, venue }: ProductionDetails): Production {
  return title === production.title && venue === production.venue
    ? production
    : { ...production, title, venue };
}

/** Returns "`title` (`note`)", numbered if that is among `existingTitles`. `title` is truncated to fit. */
export function createDistinctTitle(title: string, note: string, existingTitles: readonly string[]): string {
  const takenKeys = new Set(existingTitles.map(normalizeName));
  for (let number = 1; ; number += 1) {
    const suffix = ` (${joinParts([truncateText(note, MAX_TITLE_NOTE_LENGTH), number > 1 && String(number)], ' ')})`;
    const candidate = truncateText(title, MAX_LENGTH.title - suffix.length) + suffix;
    if (!takenKeys.has(normalizeName(candidate))) return candidate;
  }
}

/** Copies a production with new ids throughout. */
export function duplicateProduction(production: Production, title: string, context: EditContext): Production {
  const idMap = new Map<string, string>();
  const mapId = (id: string): string => {
    const newId = idMap.get(id) ?? context.createId();
    idMap.set(id, newId);
    return newId;
  };
  const copyWithNewId = <Item extends { id: string }>(item: Item): Item => ({ ...item, id: mapId(item.id) });
  const copyChange = (change: QuickChange): QuickChange => {
    const steps = copySteps(mapStepOwners(change.steps, mapId), context.createId);
    const stepIdMap = new Map(change.steps.map((step, index) => [step.id, steps[index].id]));
    return {
      ...copyWithNewId(mapReferences(change, mapId)),
      steps,
      attempts: remapAttemptSteps(change.attempts, stepIdMap),
    };
  };
  return {
    ...createProduction({ title, venue: production.venue }, context),
    performers: production.performers.map(copyWithNewId),
    looks: production.looks.map((look) => ({ ...copyWithNewId(look), performerId: mapId(look.performerId) })),
    stations: production.stations.map((station) => ({
      ...copyWithNewId(station),
      areaId: station.areaId && mapId(station.areaId),
    })),
    dressers: production.dressers.map(copyWithNewId),
    areas: production.areas.map(copyWithNewId),
    walks: production.walks.map((walk) => ({
      ...walk,
      areaIds: [mapId(walk.areaIds[0]), mapId(walk.areaIds[1])],
    })),
    changes: production.changes.map(copyChange),
  };
}

export function isTitleTaken(title: string, existingTitles: readonly string[]): boolean {
  return existingTitles.map(normalizeName).includes(normalizeName(title));
}

/** Adds `note` to the title of `production` if that is among `existingTitles`. */
export function disambiguateTitle(
  production: Production,
  note: string,
  existingTitles: readonly string[],
): Production {
  if (!isTitleTaken(production.title, existingTitles)) return production;
  return { ...production, title: createDistinctTitle(production.title, note, existingTitles) };
}

/**
 * Turns a backup into a new production. It keeps `createdAt` and the ids of its records and changes,
 * by which a later backup of the same show is recognized and compared.
 */
export function restoreProduction(
  backup: Production,
  existingTitles: readonly string[],
  context: EditContext,
): Production {
  return disambiguateTitle({ ...backup, id: context.createId() }, 'restored', existingTitles);
}
