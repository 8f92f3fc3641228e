import { buildProduction, editChange } from '../../test/support/builders';
import { listProblems } from './problems';
import { showNextProblem, WHOLE_SHOW_VIEW } from './timelineView';
import { getShowBounds, zoomViewport } from './viewport';

const production = buildProduction(
  [600, 610, 620, 5000].map((windowStartSec) => ({ windowStartSec, station: '', dressers: [] })),
);

const getCueLabel = ({ cursor }) =>
  listProblems(production)
    .find(({ key }) => key === cursor.key)
    .description.slice(0, 4);

function advanceView(stepCount) {
  return stepCount === 0 ? WHOLE_SHOW_VIEW : showNextProblem(production, advanceView(stepCount - 1));
}

test('problems are visited in time order, and the first follows the last', () => {
  expect([1, 2, 3, 4, 5].map(advanceView).map(getCueLabel)).toEqual(['QC 1', 'QC 2', 'QC 3', 'QC 4', 'QC 1']);
});

test('an edit that clears the current problem does not send the next one backwards', () => {
  const edited = editChange(production, 1, { isSelfChange: true });
  expect(getCueLabel(showNextProblem(edited, advanceView(2)))).toBe('QC 3');
});

test.each([0.01, 0.4, 2.5, 15])('a zoom by %d neither repeats nor skips a problem', (scale) => {
  const view = advanceView(2);
  const viewport = zoomViewport(view.viewport, scale, getShowBounds(production));
  expect(getCueLabel(showNextProblem(production, { ...view, viewport }))).toBe('QC 3');
});

test('after a pan past the cursor, the next problem is the first in the viewport', () => {
  const view = { ...advanceView(1), viewport: { startSec: 4000, endSec: 4150 } };
  expect(getCueLabel(showNextProblem(production, view))).toBe('QC 4');
});

test('a conflict between long windows is shown where their overlap begins', () => {
  const longWindows = buildProduction(
    [0, 900].map((windowStartSec) => ({ windowStartSec, windowLengthSec: 1800 })),
  );
  expect(showNextProblem(longWindows, WHOLE_SHOW_VIEW).viewport).toEqual({ startSec: 890, endSec: 1040 });
});
