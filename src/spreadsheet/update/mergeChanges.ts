import { pick } from 'es-toolkit/object';
import { patchChanges, type ChangePatch } from '../../edits/changes';
import type { EditContext } from '../../edits/edit';
import { resolveNamedChange, type NamedChange } from '../../edits/namedChanges';
import { createRecordResolver } from '../../edits/recordResolver';
import { replaceTeam } from '../../edits/teams';
import { normalizeName } from '../../format/text';
import { isSameTeam, type ChangeField } from '../../production/changeFields';
import { resolveNames, type ChangeNames } from '../../production/changeNames';
import { findChange, findRecord } from '../../production/records';
import type { ChangeFields, Production, QuickChange } from '../../production/schema';
import { refreshNextEntrance } from '../charts/chartText';
import type { ImportContent } from '../importContent';
import { mergeSteps } from './mergeSteps';

/** A change of the production and its row in the sheet. */
export type ChangeMatch = { stored: QuickChange; incoming: NamedChange };

const FIELDS_BY_NAME: Record<keyof ChangeNames, ChangeField> = {
  performer: 'performerId',
  fromLook: 'fromLookId',
  toLook: 'toLookId',
  station: 'stationId',
  dressers: 'dresserIds',
  exitArea: 'exitAreaId',
  entranceArea: 'entranceAreaId',
};
const NAME_KEYS = Object.keys(FIELDS_BY_NAME) as (keyof ChangeNames)[];

/** Completes the row with the stored names that the sheet has no column for, so that looks follow a new performer. */
function completeNames(
  production: Production,
  { stored, incoming }: ChangeMatch,
  providedFields: readonly ChangeField[],
): NamedChange {
  const keptKeys = NAME_KEYS.filter((key) => !providedFields.includes(FIELDS_BY_NAME[key]));
  const named = { ...incoming, ...pick(resolveNames(production, stored), keptKeys) };
  if (!named.performer) return { ...named, fromLook: '', toLook: '' };
  if (normalizeName(named.fromLook ?? '') !== normalizeName(named.toLook ?? '')) return named;
  return { ...named, [keptKeys.includes('fromLook') ? 'fromLook' : 'toLook']: '' };
}

/** A chart gives no length for a back-to-back change, which must not erase a measured one. */
function listWrittenFields(
  stored: QuickChange,
  resolved: ChangeFields,
  providedFields: readonly ChangeField[],
): ChangeField[] {
  const isKeptTime = (field: ChangeField): boolean =>
    (field === 'windowStartSec' || field === 'windowLengthSec') &&
    resolved[field] === null &&
    stored.isBackToBack &&
    resolved.isBackToBack;
  // The looks are always written, because their ids change with the performer.
  return [
    ...providedFields.filter((field) => field !== 'cueOrder' && !isKeptTime(field)),
    'fromLookId',
    'toLookId',
  ];
}

function createPatch(stored: QuickChange, resolved: ChangeFields, content: ImportContent): ChangePatch {
  const { providedFields, providedStepFields } = content;
  const inheritedSteps = replaceTeam(stored, resolved.dresserIds).steps;
  return {
    // Naming another team sets its size, as choosing one in the editor does.
    teamSize: isSameTeam(stored.dresserIds, resolved.dresserIds)
      ? stored.teamSize
      : resolved.dresserIds.length,
    notes: refreshNextEntrance(stored.notes, resolved.notes),
    ...(pick(resolved, listWrittenFields(stored, resolved, providedFields)) as Partial<ChangeFields>),
    id: stored.id,
    steps: providedFields.includes('steps')
      ? mergeSteps(inheritedSteps, resolved.steps, providedStepFields)
      : inheritedSteps,
  };
}

/** Gives each look that was created for a new performer the garment notes of the look that it replaces. */
function copyGarmentNotes(
  previous: Production,
  next: Production,
  patches: readonly ChangePatch[],
): Production {
  const notesByLookId = new Map<string, string>();
  for (const patch of patches) {
    for (const field of ['fromLookId', 'toLookId'] as const) {
      const oldLook = findRecord(previous, 'look', findChange(previous, patch.id)?.[field] ?? null);
      const newLook = findRecord(next, 'look', patch[field] ?? null);
      if (newLook && oldLook?.name === newLook.name && !findRecord(previous, 'look', newLook.id))
        notesByLookId.set(newLook.id, oldLook.garmentNotes);
    }
  }
  if (notesByLookId.size === 0) return next;
  const looks = next.looks.map((look) => {
    const garmentNotes = notesByLookId.get(look.id);
    return garmentNotes ? { ...look, garmentNotes } : look;
  });
  return { ...next, looks };
}

/** Writes the fields that `content` provides into the stored change of each of `matches`. */
export function mergeChanges(
  production: Production,
  matches: readonly ChangeMatch[],
  content: ImportContent,
  context: EditContext,
): Production {
  const resolver = createRecordResolver(production, context);
  const patches = matches.map((match) => {
    const named = completeNames(production, match, content.providedFields);
    return createPatch(match.stored, resolveNamedChange(named, resolver, context), content);
  });
  return patchChanges(copyGarmentNotes(production, resolver.getProduction(), patches), patches, context);
}
