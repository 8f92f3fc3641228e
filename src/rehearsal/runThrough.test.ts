import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { buildProduction } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { parseDocument } from '../production/document';
import { listMeasuredWindows, selectWindows } from './measuredWindows';
import { undoLastTap } from './runMarks';
import { runThroughSchema, startRunThrough } from './runThrough';
import { getElapsedMs } from './stopwatch';
import { addUnplannedChange } from './unplannedChanges';

const storedEntries = Object.entries(JSON.parse(readFileSync('test/fixtures/schema-1/storage.json', 'utf8')));
const getStoredText = (prefix) => storedEntries.find(([key]) => key.startsWith(prefix))[1];
const { production: productionV1 } = parseDocument(getStoredText('production:'));
const runV1 = JSON.parse(getStoredText('workspace:')).runThrough;

describe('a format 1 run', () => {
  test('keeps its clock running', () => {
    const { stopwatch } = v.parse(runThroughSchema, runV1);
    expect(getElapsedMs(stopwatch, runV1.stopwatch.runningSinceMs + 120_000)).toBe(720_000);
  });

  test('keeps its measurements, selected', () => {
    expect(listMeasuredWindows(productionV1, v.parse(runThroughSchema, runV1))).toMatchObject([
      { startSec: 601, lengthSec: 54, isSelected: true },
    ]);
  });

  test('is undone one mark at a time', () => {
    expect(undoLastTap(v.parse(runThroughSchema, runV1)).marks).toMatchObject(runV1.marks.slice(0, 2));
  });

  test('has no window selected if it was finished', () => {
    const run = v.parse(runThroughSchema, { ...runV1, isFinished: true });
    expect(listMeasuredWindows(productionV1, run)).toMatchObject([{ isSelectable: true, isSelected: false }]);
  });

  test('is stopped at its last mark if it was finished', () => {
    const { stopwatch } = v.parse(runThroughSchema, { ...runV1, isFinished: true });
    expect(stopwatch).toEqual({ accumulatedMs: 700_000, runningSinceMs: null });
  });
});

function buildRunWithEveryField() {
  const production = buildProduction();
  const marked = buildRun(production, [[5, 'exit', 0]], startRunThrough(production.changes[0].id, 0, 0));
  const run = addUnplannedChange(production, marked, { changeId: 'unplanned', rowIndex: 0 }, 9000);
  return selectWindows(run, listMeasuredWindows(production, run), false);
}

test('a run survives a JSON round trip', () => {
  const run = buildRunWithEveryField();
  expect(v.parse(runThroughSchema, JSON.parse(JSON.stringify(run)))).toEqual(run);
});

test('a start date that cannot be formatted is rejected', () => {
  expect(v.is(runThroughSchema, { ...buildRunWithEveryField(), startedAtMs: 1e20 })).toBe(false);
});
