import { truncateText } from '../format/text';
import { MAX_LENGTH } from '../production/limits';
import { SCHEMA_VERSION, type EditContext, type Production, type QuickChange } from '../production/schema';
import { remapAttemptSteps } from './changes';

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
    changes: [],
  };
}

export function renameProduction(production: Production, { title, venue }: ProductionDetails): Production {
  return title === production.title && venue === production.venue
    ? production
    : { ...production, title, venue };
}

/** Copies a production with new ids throughout. The title is truncated so that `titleSuffix` fits. */
export function duplicateProduction(
  production: Production,
  titleSuffix: string,
  context: EditContext,
): Production {
  const idMap = new Map<string, string>();
  const mapId = (id: string): string => {
    const newId = idMap.get(id) ?? context.createId();
    idMap.set(id, newId);
    return newId;
  };
  const mapOptionalId = (id: string | null): string | null => (id === null ? null : mapId(id));
  const copyWithNewId = <Item extends { id: string }>(item: Item): Item => ({ ...item, id: mapId(item.id) });
  const copyChange = (change: QuickChange): QuickChange => ({
    ...copyWithNewId(change),
    performerId: mapOptionalId(change.performerId),
    fromLookId: mapOptionalId(change.fromLookId),
    toLookId: mapOptionalId(change.toLookId),
    stationId: mapOptionalId(change.stationId),
    dresserIds: change.dresserIds.map(mapId),
    steps: change.steps.map(copyWithNewId),
    attempts: remapAttemptSteps(change.attempts, idMap),
  });
  const title = truncateText(production.title, MAX_LENGTH.title - titleSuffix.length) + titleSuffix;
  return {
    ...createProduction({ title, venue: production.venue }, context),
    performers: production.performers.map(copyWithNewId),
    looks: production.looks.map((look) => ({ ...copyWithNewId(look), performerId: mapId(look.performerId) })),
    stations: production.stations.map(copyWithNewId),
    dressers: production.dressers.map(copyWithNewId),
    changes: production.changes.map(copyChange),
  };
}

/** Turns a backup into a new production. A title that is in `existingTitles` gets a suffix. */
export function restoreProduction(
  backup: Production,
  existingTitles: readonly string[],
  context: EditContext,
): Production {
  const { createdAt, lastBackupAt } = backup;
  const titleSuffix = existingTitles.includes(backup.title) ? ' (restored)' : '';
  return { ...duplicateProduction(backup, titleSuffix, context), createdAt, lastBackupAt };
}
