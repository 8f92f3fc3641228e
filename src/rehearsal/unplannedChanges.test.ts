import { buildProduction, context } from '../../test/support/builders';
import { applyMeasuredWindows } from './applyMeasuredWindows';
import { listMeasuredWindows } from './measuredWindows';
import { undoLastTap } from './runMarks';
import { startRunThrough } from './runThrough';
import { addUnplannedChange, setUnplannedPerformer } from './unplannedChanges';

const production = buildProduction([{ performer: 'Ada', section: 'Act 1' }, { section: 'Act 2' }]);
const run = addUnplannedChange(
  production,
  startRunThrough(null, 0, 0),
  { changeId: 'new', rowIndex: 0 },
  690_000,
);
const applyRun = (source) =>
  applyMeasuredWindows(production, listMeasuredWindows(production, source), context);

test('applying creates a draft at the cue order and in the section that its time implies', () => {
  expect(applyRun(run).changes[1]).toMatchObject({
    cueLabel: 'Unplanned 1',
    windowStartSec: 690,
    section: 'Act 1',
    status: 'draft',
  });
});

test('the draft has the performer who was named', () => {
  expect(applyRun(setUnplannedPerformer(run, 'new', 'Ada')).changes[1].performerId).toBe(
    production.changes[0].performerId,
  );
});

test('an applied change cannot be added twice', () => {
  expect(listMeasuredWindows(applyRun(run), run)).toMatchObject([
    { isUnplanned: false, isSelectable: false },
  ]);
});

test('undoing its exit removes it', () => {
  expect(undoLastTap(run).unplannedChanges).toEqual([]);
});

test('its label differs from that of an earlier run’s unplanned change', () => {
  const nextRun = addUnplannedChange(
    applyRun(run),
    startRunThrough(null, 0, 0),
    { changeId: 'next', rowIndex: 0 },
    0,
  );
  expect(nextRun.unplannedChanges[0].cueLabel).toBe('Unplanned 2');
});
