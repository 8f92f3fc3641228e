import type { ReactElement, ReactNode } from 'react';
import { ListNotice } from '../../components/ListNotice';
import { formatWindow } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { evaluatePlan } from '../../planning/planCost';
import { getChangeName } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import { countProblems } from '../../schedule/changeIssues';
import { getConflicts, listPairs } from '../../schedule/conflicts';
import { describeConflict } from '../../schedule/conflictText';
import { MAX_LISTED_PAIR_COUNT } from '../../schedule/problemDiff';
import { getSchedule, getTiming } from '../../schedule/schedule';
import { getStaffingProblem } from '../../schedule/staffing';
import { describeBuffer } from '../../schedule/timingText';
import { getWarnings } from '../../schedule/warnings';
import { describeWarning } from '../../schedule/warningText';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';

/** `children` follow the list when it has a conflict, overrun or shortage of dressers. */
type Props = { previous: Production; next: Production; children?: ReactNode };

/** Everything that is still wrong in `next`, whether or not the plan caused it. */
export function RemainingProblems({ previous, next, children }: Props): ReactElement {
  const { groups, pairCount } = getConflicts(next);
  const { overruns, understaffed, unchecked } = getSchedule(next);
  const { unstaffed, madeTight } = evaluatePlan(previous, next);
  const warnings = getWarnings(next);
  const shortHanded = understaffed.filter((change) => getStaffingProblem(change) === 'shortHanded');
  const neverStaffed = understaffed.filter((change) => change.teamSize === 0);
  const incomplete = unchecked.filter((change) => getStaffingProblem(change) !== 'noDresser');
  const nameChange = (change: QuickChange): string => getChangeName(next, change);
  const describeStart = (change: QuickChange): string =>
    `${nameChange(change)} · ${formatWindow(change.windowStartSec, change.windowLengthSec)}`;
  const describeTiming = (change: QuickChange): string =>
    `${nameChange(change)} · ${describeBuffer(getTiming(next, change))}`;
  const formatChangeCount = (changes: readonly QuickChange[]): string =>
    formatCount(changes.length, 'change');

  if (countProblems(next) + madeTight.length + warnings.length + incomplete.length === 0)
    return <Notice tone="success" text="No conflicts, overruns or warnings are left" />;
  return (
    <>
      <SectionHeading>Still wrong afterwards</SectionHeading>
      <ListNotice
        tone="danger"
        title={`${formatChangeCount(unstaffed)} left with nobody`}
        items={unstaffed}
        describeItem={describeStart}
      />
      <ListNotice
        tone="danger"
        title={`${formatChangeCount(shortHanded)} short-handed`}
        items={shortHanded}
        describeItem={describeStart}
      />
      <ListNotice
        tone="danger"
        title={formatCount(overruns.length, 'overrun')}
        items={overruns}
        describeItem={describeTiming}
      />
      <ListNotice
        tone="danger"
        title={formatCount(pairCount, 'conflict')}
        items={listPairs(groups, MAX_LISTED_PAIR_COUNT)}
        totalCount={pairCount}
        describeItem={(pair) => describeConflict(next, pair)}
      />
      <ListNotice
        tone="warning"
        title={`${formatChangeCount(madeTight)} tight after waiting`}
        items={madeTight}
        describeItem={describeTiming}
      />
      {countProblems(next) + madeTight.length > neverStaffed.length && children}
      <ListNotice
        tone="warning"
        title={`${formatChangeCount(neverStaffed)} with no dresser planned`}
        items={neverStaffed}
        describeItem={describeStart}
      />
      <ListNotice
        tone="warning"
        title={formatCount(warnings.length, 'warning')}
        items={warnings}
        describeItem={(warning) => describeWarning(next, warning)}
      />
      <ListNotice
        tone="neutral"
        title={`${formatChangeCount(incomplete)} not fully checked`}
        items={incomplete}
        describeItem={describeStart}
      />
    </>
  );
}
