import { buildProduction, context, getRecordId, setVenue } from '../../test/support/builders';
import { saveRecord } from '../edits/recordEdits';
import { setWalk } from '../edits/walkEdits';
import { getSchedule, getTiming } from './schedule';
import { computeTiming } from './timing';
import { describeBuffer, formatTotal } from './timingText';

test.each([
  [45, [20, 15], 'spare', '0:10 spare'],
  [45, [36], 'tight', '0:09 tight'],
  [45, [45], 'tight', '0:00 tight'],
  [45, [20, 15, 15], 'overrun', '−0:05 Overrun'],
  [45, [], 'untimed', 'No steps'],
  [null, [20], 'untimed', 'Not timed'],
  [45, [5, null], 'untimed', '1 step not timed'],
  [45, [50, null], 'overrun', '−0:05 Overrun, 1 step not timed'],
])('a window of %p s with steps %j is %s', (windowLengthSec, durations, band, text) => {
  const timing = computeTiming({ windowLengthSec, steps: durations.map((durationSec) => ({ durationSec })) });
  expect([timing.band, describeBuffer(timing)]).toEqual([band, text]);
});

const VENUE = { stations: { Booth: { area: 'SL' } }, walks: { 'SL|SR': 14, 'SL|Upstage': 6 } };

function timeChange(fields) {
  const production = setVenue(buildProduction([{ station: 'Booth', ...fields }]), VENUE);
  return getTiming(production, production.changes[0]);
}

// The window is 60 s and the steps take 20 s.
test.each([
  ['walks in and out', { exitArea: 'SR', entranceArea: 'Upstage' }, '0:20 spare'],
  ['a walk and a wait', { exitArea: 'SR', waitSec: 30 }, '−0:04 Overrun'],
  ['a walk inside one area', { exitArea: 'SL', entranceArea: 'SL' }, '0:40 spare'],
  ['a station with no area', { exitArea: 'SR', station: 'Corridor' }, '0:40 spare'],
  ['a walk with no entered time', { exitArea: 'Downstairs' }, 'Walk not timed'],
  ['no dresser', { dressers: [] }, '0:40 if staffed'],
  ['a smaller team than planned', { teamSize: 2 }, '0:40 if staffed'],
  ['a performer who dresses alone', { dressers: [], isSelfChange: true }, '0:40 spare'],
])('the buffer with %s', (_, fields, expected) => {
  expect(describeBuffer(timeChange(fields))).toBe(expected);
});

test('editing a station updates the cached schedule', () => {
  const production = setVenue(buildProduction([{ station: 'Booth', exitArea: 'SL', steps: [50] }]), VENUE);
  expect(getSchedule(production).overruns).toEqual([]);
  const station = { ...production.stations[0], areaId: getRecordId(production, 'area', 'SR') };
  expect(getSchedule(saveRecord(production, 'station', station, context)).overruns).toEqual(
    production.changes,
  );
});

test('editing a walk updates the cached schedule', () => {
  const production = setVenue(buildProduction([{ station: 'Booth', exitArea: 'SR' }]), VENUE);
  expect(getSchedule(production).overruns).toEqual([]);
  expect(getSchedule(setWalk(production, production.walks[0].areaIds, 41)).overruns).toEqual(
    production.changes,
  );
});

test.each([
  [[], 'not timed'],
  [[null], 'not timed'],
  [[5, null], '0:05+'],
])('the total of %j is shown as %p', (steps, expected) => {
  expect(formatTotal(timeChange({ steps }))).toBe(expected);
});
