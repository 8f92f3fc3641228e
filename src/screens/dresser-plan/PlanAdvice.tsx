import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { listUnplannableChanges } from '../../planning/plan';
import type { Production } from '../../production/schema';
import { getSchedule } from '../../schedule/schedule';
import { Notice } from '../../ui/Notice';
import { ExtraDresserNotice } from './ExtraDresserNotice';

type Props = { production: Production; planned: Production; absentId?: string };

/** Says what would help with the problems that are left in `planned`. */
export function PlanAdvice(props: Props): ReactElement {
  const { planned, absentId } = props;
  const unplannableCount = listUnplannableChanges(planned).length;
  if (unplannableCount === 0) return <ExtraDresserNotice {...props} />;
  const hasTimedShortage = getSchedule(planned).bookings.some(
    ({ change }) => change.dresserIds.length < change.teamSize,
  );
  const subject = formatCount(unplannableCount, 'change is', 'changes are');
  const remedy = absentId
    ? 'Choose “One substitute”, or pick the dressers yourself.'
    : 'Pick the dressers yourself.';
  return (
    <>
      <Notice tone="accent" text={`${subject} not timed, so a plan can’t tell who is free. ${remedy}`} />
      {hasTimedShortage && <ExtraDresserNotice {...props} />}
    </>
  );
}
