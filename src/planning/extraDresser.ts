import { createRecord } from '../edits/recordEdits';
import { formatCount, formatList } from '../format/text';
import { findChange } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getConflicts } from '../schedule/conflicts';
import { getSchedule } from '../schedule/schedule';
import type { PlanOptions } from './plan';
import { evaluatePlan } from './planCost';
import { tryPlan } from './planTrial';

const EXTRA_DRESSER = createRecord('dresser', 'extra-dresser', 'Extra dresser');

/** Returns what `production` would be after a plan with one more dresser. */
export function tryExtraDresser(production: Production, options: PlanOptions): Generator<number, Production> {
  return tryPlan({ ...production, dressers: [...production.dressers, EXTRA_DRESSER] }, options);
}

/** `helpedChanges` are short of dressers in the plan, and have a larger team with the extra one. */
export type ExtraDresserGain = { description: string; helpedChanges: QuickChange[] };

function describeReduction(count: number, reducedCount: number, singular: string, plural?: string): string {
  if (reducedCount >= count) return '';
  const countText = formatCount(count, singular, plural);
  return reducedCount === 0 ? `the ${countText}` : `${count - reducedCount} of the ${countText}`;
}

/** Compares two plans of `production`: `planned`, and `plannedWithExtra` with one more dresser. */
export function compareWithExtraDresser(
  production: Production,
  planned: Production,
  plannedWithExtra: Production,
): ExtraDresserGain {
  const [before, after] = [planned, plannedWithExtra].map((next) => evaluatePlan(production, next));
  const reductions = [
    describeReduction(
      before.unstaffed.length,
      after.unstaffed.length,
      'change left with nobody',
      'changes left with nobody',
    ),
    describeReduction(
      before.unfilledCount,
      after.unfilledCount,
      'empty place in a team',
      'empty places in teams',
    ),
    describeReduction(before.madeLate.length, after.madeLate.length, 'new overrun'),
    describeReduction(before.madeTight.length, after.madeTight.length, 'tight wait'),
    describeReduction(getConflicts(planned).pairCount, getConflicts(plannedWithExtra).pairCount, 'conflict'),
  ].filter(Boolean);
  if (reductions.length === 0 || after.cost >= before.cost)
    return { description: 'One more dresser would clear none of this', helpedChanges: [] };
  const helpedChanges = getSchedule(planned).understaffed.filter(
    (change) => (findChange(plannedWithExtra, change.id)?.dresserIds.length ?? 0) > change.dresserIds.length,
  );
  return { description: `One more dresser would clear ${formatList(reductions)}`, helpedChanges };
}
