import { formatClock, formatOptionalClock, formatStepDuration } from '../format/showClock';
import { joinParts } from '../format/text';
import { CHANGE_FIELDS, type ChangeField } from './changeFields';
import { getOwnerName } from './changeNames';
import { getRecordName } from './records';
import type { ChangeFields, Production, Step } from './schema';

const NONE = 'none';

function describeStep(production: Production, { description, durationSec, ownerId }: Step): string {
  return `${description} (${joinParts([formatStepDuration(durationSec, 'not timed'), getOwnerName(production, ownerId)], ', ')})`;
}

function describeSteps(production: Production, steps: readonly Step[]): string {
  return steps
    .map(
      (step, index) =>
        (index === 0 ? '' : step.isWithPrevious ? ' + ' : '; ') + describeStep(production, step),
    )
    .join('');
}

/** Puts the value of one field of `change` into the user's words. */
export function describeFieldValue(production: Production, change: ChangeFields, field: ChangeField): string {
  if (field === 'steps') return describeSteps(production, change.steps) || NONE;
  const { recordType } = CHANGE_FIELDS[field];
  const value = change[field];
  if (recordType)
    return (
      [value ?? []]
        .flat()
        .map((id) => getRecordName(production, recordType, String(id)))
        .join(', ') || NONE
    );
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (field === 'waitSec') return change.waitSec === null ? NONE : `waits ${formatClock(change.waitSec)}`;
  if (field === 'windowStartSec' || field === 'windowLengthSec')
    return formatOptionalClock(change[field], 'not timed');
  return String(value) || NONE;
}

/** A change together with the production whose records it refers to. */
export type ChangeVersion = { production: Production; change: ChangeFields };

/** Formats "Start: 10:00 → 10:30". */
export function describeFieldChange(
  previous: ChangeVersion,
  next: ChangeVersion,
  field: ChangeField,
): string {
  const [from, to] = [previous, next].map(({ production, change }) =>
    describeFieldValue(production, change, field),
  );
  return `${CHANGE_FIELDS[field].label}: ${from} → ${to}`;
}
