import { addRecords, buildProduction, context, getRecordId, setVenue } from '../../../test/support/builders';
import { saveRecord } from '../../edits/recordEdits';
import { getConflicts, listPairs } from '../../schedule/conflicts';
import { getConflictAdvice } from './conflictAdvice';
import { applyFix } from './fix';

function getFirstAdvice(production, needsDecision = false) {
  return getConflictAdvice(production, listPairs(getConflicts(production).groups)[0], needsDecision);
}

const listLabels = (advice) => advice.fixes.map((fix) => fix.label);
const listFixLabels = (production) => listLabels(getFirstAdvice(production));
const applyFirstFix = (production) => applyFix(production, getFirstAdvice(production).fixes[0], context);
const listWaits = (production) => production.changes.map((change) => change.waitSec);

describe('a turn', () => {
  test('puts the change with the shorter window first', () => {
    const production = buildProduction([{}, { windowStartSec: 600, windowLengthSec: 25, station: 'SL' }]);
    expect(listFixLabels(production)).toEqual(['Performer 2 first, then Performer 1']);
  });

  test('leaves the dresser time to walk', () => {
    expect(listWaits(applyFirstFix(buildProduction([{}, { windowStartSec: 600, station: 'SL' }])))).toEqual([
      0, 30,
    ]);
  });

  test('is not given to a change that has no need of it', () => {
    expect(listWaits(applyFirstFix(buildProduction([{}, { windowStartSec: 630 }])))).toEqual([0, null]);
  });

  test('lets a change wait for the whole window of one with untimed steps', () => {
    const production = buildProduction([{ steps: [null] }, { windowStartSec: 630 }]);
    expect(listWaits(applyFirstFix(production))).toEqual([null, 30]);
  });

  test('is not offered a second time along with a larger station', () => {
    const change = { windowStartSec: 600, dressers: [], isSelfChange: true };
    expect(listFixLabels(buildProduction([change, change, change]))).toEqual([
      'Performer 1 first, then Performer 2',
    ]);
  });

  test('is not offered for two changes of one performer', () => {
    const production = buildProduction([
      { performer: 'Ada' },
      { performer: 'Ada', windowStartSec: 630, station: 'SL' },
    ]);
    expect(listFixLabels(production)).toEqual([]);
  });
});

describe('another dresser', () => {
  const CLASH = [
    { steps: [55] },
    { windowStartSec: 630, station: 'SL', steps: [{ description: 'Wig', durationSec: 55, by: 'Kim' }] },
  ];
  const ZOE_BEFORE = { windowStartSec: 565, station: 'SL', dressers: ['Zoe'] };

  test('is not one who overruns into the change', () => {
    const production = buildProduction([
      ...CLASH,
      { ...ZOE_BEFORE, steps: [80] },
      { dressers: ['Sam'] },
      { dressers: ['Sam'] },
    ]);
    expect(listFixLabels(production)).toEqual(['Give QC 2 (Performer 2) to Sam']);
  });

  test('is not one who has no time to walk there', () => {
    const production = buildProduction([
      ...CLASH,
      { ...ZOE_BEFORE, windowStartSec: 570, station: 'Upstage' },
    ]);
    expect(getFirstAdvice(production)).toMatchObject({
      fixes: [],
      note: expect.stringContaining('Nobody else is free.'),
    });
  });

  test('is not one who is out', () => {
    const production = addRecords(buildProduction(CLASH), 'dresser', 'Sam');
    expect(
      listFixLabels(saveRecord(production, 'dresser', { ...production.dressers[1], isOut: true }, context)),
    ).toEqual([]);
  });

  test('inherits the steps of the dresser they replace', () => {
    const production = addRecords(buildProduction(CLASH), 'dresser', 'Sam');
    expect(applyFirstFix(production).changes[1].steps[0].ownerId).toBe(
      getRecordId(production, 'dresser', 'Sam'),
    );
  });
});

describe('another station', () => {
  const change = { windowStartSec: 600, steps: [38], exitArea: 'Stage', entranceArea: 'Stage' };
  const buildWithWalks = (walks) =>
    setVenue(buildProduction([change, { ...change, dressers: ['Sam'] }]), {
      stations: { Room: { area: 'Downstairs' } },
      walks,
    });

  test('is offered if the performer can get there and back', () => {
    expect(listFixLabels(buildWithWalks({ 'Stage|Downstairs': 11 }))).toEqual([
      'SR holds 2',
      'Move QC 2 (Performer 2) to Room',
    ]);
  });

  test.each([
    ['too long', { 'Stage|Downstairs': 12 }],
    ['not timed', {}],
  ])('is not offered if the walk is %s', (_, walks) => {
    expect(listFixLabels(buildWithWalks(walks))).toEqual(['SR holds 2']);
  });
});

describe('three changes of 30 s in 83 s at one station', () => {
  const change = { windowStartSec: 600, windowLengthSec: 83, steps: [30], dressers: [], isSelfChange: true };
  const advice = getFirstAdvice(buildProduction([change, change, change]), true);

  test('say how much time they lack in turn', () => {
    expect(advice.note).toBe('In turn they need 7 s more.');
  });

  test('are drawn in turn', () => {
    expect(listWaits(advice)).toEqual([0, 30, 60]);
  });

  test('are offered room for two, not three', () => {
    expect(listLabels(advice)).toEqual(['SR holds 2, with turns']);
  });
});
