import { formatCount, formatList, joinParts } from '../format/text';
import type { Production } from '../production/schema';
import { countProblems } from '../schedule/changeIssues';
import { getConflicts } from '../schedule/conflicts';
import { getSchedule, getWindow } from '../schedule/schedule';
import { MIN_SPARE_BUFFER_SEC } from '../schedule/timing';
import { getWarnings } from '../schedule/warnings';
import type { Verdict } from './verdict';

/** `isAllClear` is true only when there are changes, all were checked, and nothing was found. */
export type BoardSummary = { title: string; detail: string; isAllClear: boolean };

function describeOtherProblems(production: Production): string {
  const { overruns, understaffed } = getSchedule(production);
  const unstaffedCount = understaffed.filter((change) => change.dresserIds.length === 0).length;
  const shortHandedCount = understaffed.length - unstaffedCount;
  const parts = [
    overruns.length > 0 && formatCount(overruns.length, 'overrun'),
    unstaffedCount > 0 && `${formatCount(unstaffedCount, 'change')} with no dresser`,
    shortHandedCount > 0 && formatCount(shortHandedCount, 'short-handed change'),
  ];
  return formatList(parts.filter(Boolean));
}

function describeVerdict(pairCount: number, verdict: Verdict | undefined): [title: string, detail: string] {
  const conflictsText = formatCount(pairCount, 'conflict');
  if (!verdict) return [`Checking ${conflictsText} for changes that can take turns`, 'This takes a moment.'];
  const { clearedCount, tightCount } = verdict;
  if (clearedCount === 0)
    return pairCount === 1
      ? [`${conflictsText} needs your decision`, 'No turns were found that clear it.']
      : [`${conflictsText} need your decision`, 'No turns were found that clear them.'];
  const subject =
    clearedCount < pairCount
      ? `${clearedCount} of ${conflictsText}`
      : joinParts([pairCount > 1 && 'All', conflictsText], ' ');
  const tightText = `, but leave ${formatCount(tightCount, 'change')} under ${MIN_SPARE_BUFFER_SEC} s to spare`;
  return [
    `${subject} ${clearedCount === 1 ? 'clears' : 'clear'} if changes take turns`,
    `Turns make nobody late and move no dresser${tightCount > 0 ? tightText : ''}.`,
  ];
}

/** Says what could hide a conflict. Returns an empty string when every change was fully checked. */
function describeUnchecked(production: Production): string {
  const { bookings, unchecked } = getSchedule(production);
  const backToBackCount = unchecked.filter((change) => change.isBackToBack).length;
  return joinParts(
    [
      bookings.length === 0 && 'Nothing is timed yet, so there was nothing to compare.',
      unchecked.length > 0 &&
        `${formatCount(unchecked.length, 'change')} could not be fully checked: no time, station or dresser.`,
      backToBackCount > 0 && `Start with the ${formatCount(backToBackCount, 'back-to-back change')}.`,
    ],
    ' ',
  );
}

function describeWarnings(production: Production): string {
  const warnings = getWarnings(production);
  if (warnings.length === 0) return '';
  const countText = formatCount(warnings.length, 'warning');
  return warnings.some(({ type }) => type === 'performerOverlap')
    ? `A performer is in two places at once: see ${countText} below.`
    : `See ${countText} below.`;
}

function summarizeEmptyBoard(production: Production): BoardSummary {
  const detail = joinParts([describeUnchecked(production), describeWarnings(production)], ' ');
  return { title: 'No conflicts found in entered data', detail, isAllClear: detail === '' };
}

function describeConflictCheck(production: Production): string {
  const timedCount = getSchedule(production).bookings.length;
  const untimedCount = production.changes.length - timedCount;
  if (timedCount === 0) return 'Nothing is timed yet, so conflicts could not be checked.';
  return untimedCount === 0
    ? 'No conflicts found in entered data.'
    : `No conflicts found, but ${formatCount(untimedCount, 'change is', 'changes are')} not timed yet.`;
}

/** Puts the state of the board into words. `verdict` is undefined until it is known for this production. */
export function summarizeBoard(production: Production, verdict: Verdict | undefined): BoardSummary {
  if (countProblems(production) === 0) return summarizeEmptyBoard(production);
  const { pairCount } = getConflicts(production);
  const othersText = describeOtherProblems(production);
  if (pairCount === 0)
    return {
      title: `Still to settle: ${othersText}`,
      detail: joinParts([describeConflictCheck(production), describeWarnings(production)], ' '),
      isAllClear: false,
    };
  const [title, detail] = describeVerdict(pairCount, verdict);
  return {
    title,
    detail: joinParts([detail, othersText && `Also to settle: ${othersText}.`], '\n'),
    isAllClear: false,
  };
}

/** True when new turns or teams might clear something. Without `verdict`, any conflict might clear. */
export function canPlanHelp(production: Production, verdict: Verdict | undefined): boolean {
  const { groups } = getConflicts(production);
  const { overruns, understaffed } = getSchedule(production);
  return (
    groups.some((group) => group.resourceType === 'dresser' || verdict?.clearedCount !== 0) ||
    overruns.some((change) => change.waitSec && getWindow(change)) ||
    understaffed.some((change) => change.teamSize > 0 && getWindow(change)) ||
    getWarnings(production).some(({ type }) => type === 'shortTravel' || type === 'overrunDelay')
  );
}
