import { formatList } from '../format/text';
import { getRecordName, type RecordLists } from './records';
import { SELF_OWNER_ID, type ChangeFields, type Production, type QuickChange } from './schema';

/** How the performer is named as the owner of a step. */
export const SELF_NAME = 'Self';

/** Names a change by cue and performer, as in "Q4 (Ada)". Cue labels alone are not unique. */
export function getChangeName(
  production: RecordLists<'performer'>,
  change: Pick<ChangeFields, 'cueLabel' | 'performerId'>,
): string {
  const performer = getRecordName(production, 'performer', change.performerId);
  return performer ? `${change.cueLabel} (${performer})` : change.cueLabel;
}

export function formatChangeNames(production: Production, changes: readonly QuickChange[]): string {
  return formatList(changes, (change) => getChangeName(production, change));
}

/** The performer's name, or the cue label of a change that has no performer. */
export function getPerformerLabel(production: Production, change: ChangeFields): string {
  return getRecordName(production, 'performer', change.performerId) || change.cueLabel;
}

/** Returns an empty string for a step with no owner. */
export function getOwnerName(production: Production, ownerId: string | null): string {
  return ownerId === SELF_OWNER_ID ? SELF_NAME : getRecordName(production, 'dresser', ownerId);
}

/** An empty name stands for no record. */
export type ChangeNames = {
  performer: string;
  fromLook: string;
  toLook: string;
  station: string;
  dressers: string[];
  exitArea: string;
  entranceArea: string;
};

export function resolveNames(production: Production, change: ChangeFields): ChangeNames {
  return {
    performer: getRecordName(production, 'performer', change.performerId),
    fromLook: getRecordName(production, 'look', change.fromLookId),
    toLook: getRecordName(production, 'look', change.toLookId),
    station: getRecordName(production, 'station', change.stationId),
    dressers: change.dresserIds.map((id) => getRecordName(production, 'dresser', id)),
    exitArea: getRecordName(production, 'area', change.exitAreaId),
    entranceArea: getRecordName(production, 'area', change.entranceAreaId),
  };
}

export function describePerformer({ performer }: Pick<ChangeNames, 'performer'>): string {
  return performer || 'No performer';
}

export function describeStationName({ station }: Pick<ChangeNames, 'station'>): string {
  return station || 'No station';
}
