import { act, screen } from '@testing-library/react-native';
import { sumBy } from 'es-toolkit/math';
import { generateShow } from '../../scripts/bench/generateShow';
import { launchApp, pressControl } from './phoneDriver';

let mockRowHeight;

// The test renderer has no layout. FlashList's own Jest setup replaces the same functions.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => createLayout(640),
    measureFirstChildLayout: () => createLayout(640),
    measureItemLayout: () => createLayout(mockRowHeight),
  };
});

/** Counts the host views under `node`, without the screens and tabs that are not focused. */
function countViews(node) {
  if (typeof node === 'string' || (node.props.route && node.props.navigation?.isFocused() === false))
    return 0;
  return (typeof node.type === 'string' ? 1 : 0) + sumBy(node.children, countViews);
}

/** One `act` for each frame, because work that is deferred in one frame may defer more. */
async function advanceFrames(frameCount) {
  for (let frame = 0; frame < frameCount; frame += 1) await act(() => jest.advanceTimersByTimeAsync(17));
}

const report = {};

afterAll(() => {
  if (process.env.REPORT_VIEW_COUNTS) console.table(report);
});

describe.each([100, 1000])('at %i changes', (changeCount) => {
  test.each([
    { name: 'Changes', rowHeight: 72, maxCount: 600 },
    { name: 'Conflicts', control: [/^Conflicts/, 'tab'], rowHeight: 180, maxCount: 600 },
    { name: 'Run Sheet', control: ['Run Sheet', 'tab'], rowHeight: 220, maxCount: 600 },
    { name: 'Setup', control: ['Setup', 'tab'], rowHeight: 60, maxCount: 600 },
    { name: 'Editor', control: [/^QC 1\b/], rowHeight: 72, maxCount: 400 },
    { name: 'Shift', control: ['Shift times'], rowHeight: 72, maxCount: 100 },
  ])('$name mounts at most $maxCount views', async ({ name, control, rowHeight, maxCount }) => {
    mockRowHeight = rowHeight;
    await launchApp(generateShow(changeCount, 1));
    if (control) await pressControl(...control);
    const firstPaintCount = countViews(screen.root);
    await advanceFrames(10);
    const settledCount = countViews(screen.root);
    report[`${name} at ${changeCount}`] = { 'First paint': firstPaintCount, Settled: settledCount };
    expect(settledCount).toBeLessThanOrEqual(maxCount);
  });
});
