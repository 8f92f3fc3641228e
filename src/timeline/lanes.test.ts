import { buildProduction, context, setVenue } from '../../test/support/builders';
import { saveRecord } from '../edits/recordEdits';
import { describeBlock, listWalks } from './blocks';
import { buildLanes } from './lanes';

const listNames = (lanes) => lanes.map((lane) => lane.name);
const listConflictFlags = (lane) => lane.blocks.map((block) => block.isConflicted);

test('overlapping bookings are marked as conflicted', () => {
  const production = buildProduction([0, 30, 90].map((windowStartSec) => ({ windowStartSec })));
  expect(listConflictFlags(buildLanes(production, 'dresser')[0])).toEqual([true, true, false]);
});

test('overlapping windows whose turns do not overlap are not conflicted', () => {
  const production = buildProduction([0, 20].map((waitSec) => ({ windowStartSec: 0, waitSec })));
  expect(listConflictFlags(buildLanes(production, 'dresser')[0])).toEqual([false, false]);
});

test('bookings within the capacity of a station are not conflicted', () => {
  const production = setVenue(buildProduction([{}, { windowStartSec: 600 }]), {
    stations: { SR: { capacity: 2 } },
  });
  expect(listConflictFlags(buildLanes(production, 'station')[0])).toEqual([false, false]);
});

test('a block with a turn is described with its window and its turn', () => {
  const production = buildProduction([{ waitSec: 30 }]);
  expect(describeBlock(production, buildLanes(production, 'dresser')[0].blocks[0])).toBe(
    'QC 1 (Performer 1), 10:00 to 11:00, turn from 10:30 to 10:50',
  );
});

test('changes with no dresser and self-changes get separate lanes', () => {
  const production = buildProduction([{}, { dressers: [] }, { dressers: [], isSelfChange: true }]);
  expect(listNames(buildLanes(production, 'dresser'))).toEqual(['Kim', 'No dresser', 'Dresses self']);
});

test('a dresser who is out has no lane', () => {
  const production = buildProduction([{ dressers: ['Kim', 'Sam'] }]);
  const withoutKim = saveRecord(production, 'dresser', { ...production.dressers[0], isOut: true }, context);
  expect(listNames(buildLanes(withoutKim, 'dresser'))).toEqual(['Sam']);
});

describe('with 45 s between two sides', () => {
  const production = setVenue(buildProduction([{}, { station: 'SL', entranceArea: 'Right' }]), {
    stations: { SR: { area: 'Right' }, SL: { area: 'Left' } },
    walks: { 'Left|Right': 45 },
  });
  const block = buildLanes(production, 'dresser')[0].blocks[1];

  test('a block has the walks of its performer and its dresser', () => {
    expect(listWalks(block)).toEqual([
      { startSec: 740, endSec: 785 },
      { startSec: 675, endSec: 720 },
    ]);
  });

  test('an overrun that only the walk causes extends the block', () => {
    expect(block.endSec - block.booking.window.endSec).toBe(5);
  });
});
