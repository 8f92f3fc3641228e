import * as v from 'valibot';
import { CLOCK_FORMAT_MESSAGE, formatClock, parseClock } from '../format/showClock';
import type { QuickChange } from '../production/schema';
import { setMarkTime, type ChangeMarks } from './runMarks';
import type { Mark, RunThrough } from './runThrough';
import { roundToSeconds } from './stopwatch';

/** Empty text parses to null. */
const optionalClockText = v.pipe(
  v.string(),
  v.check((text) => text.trim() === '' || parseClock(text) !== null, CLOCK_FORMAT_MESSAGE),
  v.transform(parseClock),
);

export const markTimesFormSchema = v.pipe(
  v.object({ exitSec: optionalClockText, entranceSec: optionalClockText }),
  v.forward(
    v.check(({ exitSec, entranceSec }) => entranceSec === null || exitSec !== null, 'Enter the exit too'),
    ['exitSec'],
  ),
  v.forward(
    v.check(
      ({ exitSec, entranceSec }) => entranceSec === null || exitSec === null || entranceSec > exitSec,
      'The entrance comes after the exit',
    ),
    ['entranceSec'],
  ),
);

type MarkTimesFormValues = v.InferInput<typeof markTimesFormSchema>;
export type TypedMarkTimes = v.InferOutput<typeof markTimesFormSchema>;

export function createMarkTimesFormValues({ exit, entrance }: ChangeMarks = {}): MarkTimesFormValues {
  const formatMark = (mark: Mark | undefined): string =>
    mark ? formatClock(roundToSeconds(mark.showMs)) : '';
  return { exitSec: formatMark(exit), entranceSec: formatMark(entrance) };
}

export function setMarkTimes(run: RunThrough, change: QuickChange, times: TypedMarkTimes): RunThrough {
  return setMarkTime(setMarkTime(run, change, 'exit', times.exitSec), change, 'entrance', times.entranceSec);
}
