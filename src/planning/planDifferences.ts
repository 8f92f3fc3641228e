import { unionBy } from 'es-toolkit/array';
import { formatClock } from '../format/showClock';
import { formatCount, joinParts } from '../format/text';
import { diffChange } from '../production/changeFields';
import { getPerformerLabel, resolveNames } from '../production/changeNames';
import { findChange, listChangesUsing } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getConflicts } from '../schedule/conflicts';
import { findNewProblems } from '../schedule/problemDiff';
import { getTiming } from '../schedule/schedule';
import { describeTeam } from '../schedule/staffing';
import { describeTurn } from '../schedule/turns';
import type { Plan } from './plan';

/** Lists the changes of `next` that differ from those of `previous`, in cue order. */
export function listAlteredChanges(previous: Production, next: Production): QuickChange[] {
  return next.changes.filter((change) => findChange(previous, change.id) !== change);
}

function describePlannedTurn(production: Production, change: QuickChange): string {
  if (change.waitSec === null) return 'No turn: booked for the whole window';
  return change.waitSec === 0
    ? `${getPerformerLabel(production, change)} starts at once`
    : describeTurn(production, change);
}

/** Says how `change`, a member of `next`, differs from its version in `previous`. */
export function describeDifferences(previous: Production, next: Production, change: QuickChange): string[] {
  const original = findChange(previous, change.id) ?? change;
  const fields = diffChange(original, change);
  const [oldNames, newNames] = [resolveNames(previous, original), resolveNames(next, change)];
  const [oldTotalSec, newTotalSec] = [
    getTiming(previous, original).totalSec,
    getTiming(next, change).totalSec,
  ];
  return [
    fields.includes('performerId') ? `${newNames.performer} covers for ${oldNames.performer}` : '',
    fields.includes('dresserIds')
      ? `${describeTeam(oldNames.dressers)} → ${describeTeam(newNames.dressers)}`
      : '',
    fields.includes('waitSec') ? describePlannedTurn(next, change) : '',
    newTotalSec === oldTotalSec
      ? ''
      : `Takes ${formatClock(newTotalSec)} instead of ${formatClock(oldTotalSec)}`,
  ].filter(Boolean);
}

function describeDrawbacks(previous: Production, next: Production): string {
  const { understaffed, overruns } = findNewProblems(previous, next);
  return joinParts(
    [
      understaffed.length > 0 &&
        `${formatCount(understaffed.length, 'change loses', 'changes lose')} a dresser`,
      overruns.length > 0 && formatCount(overruns.length, 'now overruns', 'now overrun'),
    ],
    ' and ',
  );
}

/** Formats "From 43 conflicts to 1, but 2 changes lose a dresser". A part that does not apply is left out. */
export function describeOutcome(previous: Production, next: Production): string {
  const [oldCount, newCount] = [previous, next].map((production) => getConflicts(production).pairCount);
  const countsText = `From ${formatCount(oldCount, 'conflict')} to ${newCount === 0 ? 'none' : newCount}`;
  return joinParts(
    [oldCount !== newCount && countsText, describeDrawbacks(previous, next)],
    newCount < oldCount ? ', but ' : '; ',
  );
}

/** Formats "This plan sets 30 turns and changes no team.", and calls it the best only if that is proven. */
export function describePlanScope(
  production: Production,
  { patches, absentIds, isProvenBest }: Plan,
): string {
  const turnCount = patches.filter(
    ({ id, waitSec }) => waitSec !== findChange(production, id)?.waitSec,
  ).length;
  // An untimed change gets no patch, but still loses an absent dresser.
  const teamCount = unionBy<{ id: string }, string>(
    patches.filter(({ dresserIds }) => dresserIds !== undefined),
    absentIds.flatMap((id) => listChangesUsing(production, 'dresser', id)),
    ({ id }) => id,
  ).length;
  const turnsText = turnCount === 0 ? 'no turn' : formatCount(turnCount, 'turn');
  const teamsText = teamCount === 0 ? 'no team' : formatCount(teamCount, 'team');
  return `${isProvenBest ? 'This is the best plan. It' : 'This plan'} sets ${turnsText} and changes ${teamsText}.`;
}
