import { approveAll, buildProduction, context, editChange } from '../../test/support/builders';
import { SELF_OWNER_ID } from '../production/schema';
import { listApprovalIssues } from '../schedule/changeIssues';
import { appendApproval, approveChanges, listRevertedChanges } from './approval';
import { saveRecord } from './recordEdits';

const production = approveAll(
  buildProduction([
    { fromLook: 'Maid', toLook: 'Queen', dressers: ['Kim', 'Sam'], steps: [10, 20] },
    { station: 'SL', exitArea: 'Upstage' },
  ]),
);
const [change, otherChange] = production.changes;
const [firstStep, secondStep] = change.steps;

test.each([
  ['the start', { windowStartSec: 1 }],
  ['the length', { windowLengthSec: 1 }],
  ['the station', { stationId: otherChange.stationId }],
  ['the team', { dresserIds: otherChange.dresserIds }],
  ['the performer', { performerId: otherChange.performerId, fromLookId: null, toLookId: null }],
  ['the from-look', { fromLookId: null }],
  ['the to-look', { toLookId: null }],
  ['a step description', { steps: [{ ...firstStep, description: 'Hat' }, secondStep] }],
  ['a step duration', { steps: [{ ...firstStep, durationSec: 11 }, secondStep] }],
  ['a step owner', { steps: [{ ...firstStep, ownerId: SELF_OWNER_ID }, secondStep] }],
  ['step grouping', { steps: [firstStep, { ...secondStep, isWithPrevious: true }] }],
  ['the turn', { waitSec: 0 }],
  ['the exit side', { exitAreaId: otherChange.exitAreaId }],
  ['the entrance side', { entranceAreaId: otherChange.exitAreaId }],
  ['"Dresses self"', { dresserIds: [], isSelfChange: true }],
  ['the step order', { steps: [secondStep, firstStep] }],
])('editing %s returns a change to draft', (_, fields) => {
  expect(editChange(production, 0, fields).changes[0].status).toBe('draft');
});

test.each([{ notes: 'Mind the train' }, { cueLabel: 'LX 1' }, { cueOrder: 9 }, { section: 'Act 2' }])(
  'editing %j keeps the approval',
  (fields) => {
    expect(editChange(production, 0, fields).changes).toContainEqual({ ...change, ...fields });
  },
);

test('saving with only the order of dressers changed returns the same production', () => {
  expect(editChange(production, 0, { dresserIds: [...change.dresserIds].reverse() })).toBe(production);
});

test('renaming a record leaves its changes untouched', () => {
  expect(
    saveRecord(production, 'dresser', { ...production.dressers[0], name: 'Kimberley' }, context).changes,
  ).toBe(production.changes);
});

test('a change stays approved when another edit puts it in conflict', () => {
  expect(editChange(production, 1, { windowStartSec: change.windowStartSec }).changes[0].status).toBe(
    'approved',
  );
});

test('a blocked approval names every missing item', () => {
  const incomplete = buildProduction([{ performer: '', station: '', dressers: [], steps: [] }]);
  expect(() => approveChanges(incomplete, incomplete.changes, context)).toThrow(
    'QC 1 needs a performer, a station, at least one dresser and at least one step.',
  );
});

test('the confirmation lists overruns, conflicts, warnings and missing times', () => {
  const conflicted = buildProduction([
    { performer: 'Ada', steps: [65, null] },
    { performer: 'Ada', station: 'SL', windowStartSec: 630 },
  ]);
  expect(listApprovalIssues(conflicted, conflicted.changes[0])).toEqual([
    'Overrun by 0:05',
    'Conflict: dresser Kim is shared with QC 2 (Ada) for 0:30',
    'Warning: Ada is in QC 1 and QC 2, which overlap',
    '1 step not timed',
  ]);
});

test('a look of another performer is rejected', () => {
  expect(() => editChange(production, 1, { toLookId: change.toLookId })).toThrow(
    'Both looks must belong to the chosen performer',
  );
});

test('an edit and its re-approval are one edit', () => {
  const edit = (current) => editChange(current, 0, { windowStartSec: 1 });
  const reverted = listRevertedChanges(production, edit(production));
  expect(appendApproval(edit, reverted)(production, context).changes[0]).toMatchObject({
    windowStartSec: 1,
    status: 'approved',
  });
});
