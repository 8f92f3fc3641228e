import { addMarks } from '../../src/rehearsal/runMarks';
import { startRunThrough } from '../../src/rehearsal/runThrough';

/** Records `taps`, each `[seconds, markType, ...changeIndexes]`, on a run that started at time 0. */
export function buildRun(production, taps, run = startRunThrough(null, 0, 0)) {
  return taps.reduce(
    (current, [timeSec, type, ...indexes]) =>
      addMarks(
        current,
        indexes.map((index) => production.changes[index]),
        type,
        timeSec * 1000,
      ),
    run,
  );
}
