import type { ReactElement } from 'react';
import { formatCount } from '../format/text';
import { getChangeName } from '../production/changeNames';
import type { Production } from '../production/schema';
import { describeConflict } from '../schedule/conflictText';
import { findNewProblems } from '../schedule/problemDiff';
import { getTiming } from '../schedule/schedule';
import { describeBuffer } from '../schedule/timingText';
import { describeWarning } from '../schedule/warningText';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { ListNotice } from './ListNotice';

type Props = { previous: Production; next: Production };

function NewProblems({ previous, next, verb }: Props & { verb: 'gained' | 'cleared' }): ReactElement {
  const { pairs, pairCount, overruns, understaffed, warnings } = findNewProblems(previous, next);
  const isGain = verb === 'gained';
  const tone = isGain ? 'danger' : 'success';
  if (isGain && pairCount + overruns.length + understaffed.length + warnings.length === 0)
    return <Notice tone="neutral" text="No new conflicts, overruns or warnings" />;
  return (
    <>
      <ListNotice
        title={`${formatCount(overruns.length, 'overrun')} ${verb}`}
        tone={tone}
        items={overruns}
        describeItem={(change) =>
          `${getChangeName(next, change)} · ${describeBuffer(getTiming(next, change))}`
        }
      />
      <ListNotice
        title={`${formatCount(pairCount, 'conflict')} ${verb}`}
        tone={tone}
        items={pairs}
        totalCount={pairCount}
        describeItem={(pair) => describeConflict(next, pair)}
      />
      <ListNotice
        title={`${formatCount(understaffed.length, 'change')} ${isGain ? 'left' : 'no longer'} short of dressers`}
        tone={tone}
        items={understaffed}
        describeItem={(change) => getChangeName(next, change)}
      />
      <ListNotice
        title={`${formatCount(warnings.length, 'warning')} ${verb}`}
        tone={isGain ? 'warning' : tone}
        items={warnings}
        describeItem={(warning) => describeWarning(next, warning)}
      />
    </>
  );
}

/** Previews the problems that an edit from `previous` to `next` gains and clears. */
export function ProblemDiff({ previous, next }: Props): ReactElement {
  return (
    <Column>
      <NewProblems previous={previous} next={next} verb="gained" />
      <NewProblems previous={next} next={previous} verb="cleared" />
    </Column>
  );
}
