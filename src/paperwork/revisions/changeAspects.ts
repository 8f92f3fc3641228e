import { uniq } from 'es-toolkit/array';
import { CHANGE_FIELD_NAMES, CHANGE_FIELDS, type ChangeField } from '../../production/changeFields';
import { describeFieldValue } from '../../production/fieldText';
import type { Production, QuickChange } from '../../production/schema';
import { getConflicts } from '../../schedule/conflicts';
import { getStaffingProblem } from '../../schedule/staffing';
import { getSheetEntry, type SheetEntry } from '../sheetEntry';
import type { SheetType } from '../sheetTypes';
import { CONTENT_HASH_LENGTH, hashContent } from './hashText';
import type { ChangeHistory } from './revisionLog';

export const APPROVAL_LABEL = 'Approval';

/** Something that paper says about a change. With `sheetType`, only that sheet says it. */
type ChangeAspect = {
  label: string;
  sheetType?: SheetType;
  getValue: (entry: SheetEntry, production: Production) => unknown;
};

/** Records count by name, so that renaming one marks the rows that print it. */
function getPrintedValue(production: Production, change: QuickChange, field: ChangeField): unknown {
  // Paper shows the planned size only as a shortfall.
  if (field === 'teamSize') return getStaffingProblem(change) === 'shortHanded';
  return describeFieldValue(production, change, field);
}

/** The log stores aspects by index. Reordering them marks every row of a stored log once. */
const CHANGE_ASPECTS: ChangeAspect[] = [
  // Inserting one cue renumbers all later ones. A real move shows in the order of the rows.
  ...CHANGE_FIELD_NAMES.filter((field) => field !== 'cueOrder').map((field): ChangeAspect => ({
    label: CHANGE_FIELDS[field].label,
    getValue: ({ change }, production) => getPrintedValue(production, change, field),
  })),
  { label: APPROVAL_LABEL, getValue: ({ change }) => change.status },
  { label: 'Walks', getValue: ({ timing }) => [timing.walkInSec, timing.walkOutSec] },
  { label: CHANGE_FIELDS.waitSec.label, getValue: ({ turnText }) => turnText },
  { label: CHANGE_FIELDS.stationId.label, getValue: ({ stationLocation }) => stationLocation },
  {
    label: 'Conflicts',
    getValue: ({ change }, production) => getConflicts(production).groupsByChangeId.has(change.id),
  },
  { label: 'Conflicts', sheetType: 'run', getValue: ({ conflicts }) => conflicts },
  { label: 'Pieces', sheetType: 'stations', getValue: ({ pieces }) => pieces },
];

/** Stamps `revision` on each aspect of `change` that differs from `previous`. */
export function updateChangeHistory(
  previous: ChangeHistory | undefined,
  production: Production,
  change: QuickChange,
  revision: number,
): ChangeHistory {
  const entry = getSheetEntry(production, change);
  const hashes = CHANGE_ASPECTS.map(({ getValue }) =>
    hashContent(JSON.stringify(getValue(entry, production))),
  );
  if (!previous) return [hashes.join(''), {}];
  const [previousHashes, previousRevisions] = previous;
  const revisions = { ...previousRevisions };
  hashes.forEach((hash, index) => {
    if (!previousHashes.startsWith(hash, index * CONTENT_HASH_LENGTH)) revisions[index] = revision;
  });
  return [hashes.join(''), revisions];
}

/** Names the aspects that have changed after the revision `baseline`. */
export function listChangedAspects(
  [, revisions]: ChangeHistory,
  baseline: number,
  type: SheetType,
): string[] {
  const changedAspects = CHANGE_ASPECTS.filter(
    ({ sheetType = type }, index) => revisions[index] > baseline && sheetType === type,
  );
  return uniq(changedAspects.map((aspect) => aspect.label));
}
