import * as v from 'valibot';
import {
  approveAll,
  buildProduction,
  editChange,
  listIds,
  listLabels,
  setVenue,
} from '../../../test/support/builders';
import { proposeFromSheet } from '../../../test/support/charts';
import { buildContent, PLOT_FIELDS, updateProduction } from '../../../test/support/updates';
import { attemptSchema } from '../../production/attemptSchema';
import { getOwnerName, resolveNames } from '../../production/changeNames';
import { countUpdates, isAcceptedByDefault } from './updateItem';
import { planUpdate } from './updatePlan';

function buildRow(cueLabel, windowStartSec, performer, fromLook, toLook) {
  const steps = [
    { description: 'Wig', durationSec: 8 },
    { description: 'Boots', durationSec: 5 },
  ];
  return {
    cueLabel,
    windowStartSec,
    windowLengthSec: 60,
    performer,
    fromLook,
    toLook,
    station: 'SR',
    dressers: ['Kim'],
    steps,
  };
}

const ROWS = [
  buildRow('Q1', 100, 'Ada', 'Maid', 'Queen'),
  buildRow('Q2', 200, 'Bo', 'Cook', 'King'),
  buildRow('Q3', 300, 'Ada', 'Queen', 'Maid'),
];
const NEW_ROW = buildRow('Q1a', 150, 'Cy', 'Page', 'Herald');

function editFirstRow(fields, overrides) {
  return buildContent([{ ...ROWS[0], ...fields }, ...ROWS.slice(1)], overrides);
}

describe('matching', () => {
  test.each([
    ['label', { cueLabel: 'LX 9' }],
    ['time', { windowStartSec: 130, windowLengthSec: 20 }],
    ['performer', { performer: 'Cy' }],
    ['pair of looks', { fromLook: 'Nun', toLook: 'Witch' }],
    ['label and time', { cueLabel: 'LX 9', windowStartSec: 130 }],
    ['label, time and performer', { cueLabel: 'LX 9', windowStartSec: 130, performer: 'Cy' }],
  ])('survives a new %s', (_name, fields) => {
    const production = buildProduction(ROWS);
    expect(planUpdate(production, editFirstRow(fields)).storedChanges).toEqual(production.changes);
  });

  test('survives labels that all move up by one', () => {
    const production = buildProduction(ROWS);
    const rows = [NEW_ROW, ...ROWS].map((row, index) => ({ ...row, cueLabel: `Q${index + 1}` }));
    expect(planUpdate(production, buildContent(rows)).storedChanges).toEqual([
      undefined,
      ...production.changes,
    ]);
  });

  test.each(['', 'Bo'])(
    'survives the performer "%s" becoming Cy in a sheet of only cues and performers',
    (performer) => {
      const production = buildProduction([{ cueLabel: 'Q1', performer }]);
      const content = buildContent([{ cueLabel: 'Q1', performer: 'Cy' }], {
        providedFields: ['cueLabel', 'performerId'],
      });
      expect(planUpdate(production, content).storedChanges).toEqual(production.changes);
    },
  );

  test('tells the changes of an ensemble apart by performer', () => {
    const rows = Array.from({ length: 40 }, (_, index) =>
      buildRow('Q1', 100, `Dancer ${index}`, 'Sailor', 'Robot'),
    );
    const production = buildProduction(rows);
    const revised = rows.map((row) => ({ ...row, cueLabel: 'LX 9', windowStartSec: 130 })).reverse();
    expect(planUpdate(production, buildContent(revised)).storedChanges).toEqual(
      [...production.changes].reverse(),
    );
  });

  test('does not pair another performer and other looks at the same cue', () => {
    const plan = planUpdate(
      buildProduction(ROWS),
      editFirstRow({ performer: 'Cy', fromLook: 'Page', toLook: 'Herald' }),
    );
    expect(countUpdates(plan.items)).toEqual({ added: 1, changed: 0, removed: 1 });
  });

  test('does not take a later act for a revision', () => {
    const rows = ROWS.map((row) => ({
      ...row,
      cueLabel: `${row.cueLabel}0`,
      windowStartSec: row.windowStartSec + 4000,
    }));
    expect(planUpdate(buildProduction(ROWS), buildContent(rows)).isLikelyRevision).toBe(false);
  });
});

describe('a changed row', () => {
  test('is described field by field', () => {
    const { items } = planUpdate(
      approveAll(buildProduction(ROWS)),
      editFirstRow({ windowStartSec: 130, dressers: ['Kim', 'Sam'] }),
    );
    expect(items).toMatchObject([
      { title: 'Q1 (Ada)', lines: ['Start: 1:40 → 2:10', 'Dressers: Kim → Kim, Sam', 'Returns to draft'] },
    ]);
  });

  test('is the only one that loses its approval', () => {
    const { changes } = updateProduction(
      approveAll(buildProduction(ROWS)),
      editFirstRow({ windowStartSec: 130 }),
    );
    expect(changes.map((change) => change.status)).toEqual(['draft', 'approved', 'approved']);
  });

  test('keeps the fields that the sheet has no column for', () => {
    const kept = { notes: 'Mind the hem', waitSec: 10, section: 'Act 1' };
    const production = editChange(buildProduction(ROWS), 0, kept);
    expect(updateProduction(production, editFirstRow({ windowStartSec: 130 })).changes[0]).toMatchObject(
      kept,
    );
  });

  test('keeps its tries', () => {
    const production = buildProduction(ROWS);
    const [first, ...others] = production.changes;
    const steps = first.steps.map(({ id, description }) => ({ stepId: id, description, measuredMs: 7000 }));
    const attempts = [v.parse(attemptSchema, { recordedAt: production.createdAt, steps })];
    const withAttempt = { ...production, changes: [{ ...first, attempts }, ...others] };
    const content = editFirstRow({ steps: [{ description: 'Mic', durationSec: 2 }, ...ROWS[0].steps] });
    expect(updateProduction(withAttempt, content).changes[0].attempts).toEqual(attempts);
  });

  test('keeps the id, owner and grouping of each step', () => {
    const [wig, boots] = ROWS[0].steps;
    const production = buildProduction([
      {
        ...ROWS[0],
        steps: [
          { ...wig, by: 'Kim' },
          { ...boots, by: 'Self', isWithPrevious: true },
        ],
      },
    ]);
    const content = buildContent([
      { ...ROWS[0], steps: [{ description: 'Mic', durationSec: 2 }, wig, boots] },
    ]);
    expect(updateProduction(production, content).changes[0].steps.slice(1)).toEqual(
      production.changes[0].steps,
    );
  });

  test('keeps its steps when the sheet has only a total time', () => {
    const production = buildProduction([ROWS[0]]);
    const content = buildContent([{ ...ROWS[0], steps: [{ description: 'Change', durationSec: 40 }] }], {
      providedStepFields: ['durationSec'],
    });
    expect(updateProduction(production, content)).toBe(production);
  });

  test('gives the steps of a replaced dresser to the new one', () => {
    const production = buildProduction([{ ...ROWS[0], steps: [{ ...ROWS[0].steps[0], by: 'Kim' }] }]);
    const updated = updateProduction(production, editFirstRow({ dressers: ['Sam'] }));
    expect(getOwnerName(updated, updated.changes[0].steps[0].ownerId)).toBe('Sam');
  });

  test('with a smaller team is not short-handed', () => {
    const production = buildProduction([{ ...ROWS[0], dressers: ['Kim', 'Sam'] }]);
    expect(updateProduction(production, buildContent([ROWS[0]])).changes[0].teamSize).toBe(1);
  });

  test('takes its looks to a new performer when the sheet has no looks', () => {
    const content = buildContent([{ cueLabel: 'Q1', performer: 'Cy' }], {
      providedFields: ['cueLabel', 'performerId'],
    });
    const updated = updateProduction(buildProduction([ROWS[0]]), content);
    expect(resolveNames(updated, updated.changes[0])).toMatchObject({
      performer: 'Cy',
      fromLook: 'Maid',
      toLook: 'Queen',
    });
  });

  test('creates no record when it is declined', () => {
    const production = buildProduction(ROWS);
    expect(
      updateProduction(production, editFirstRow({ performer: 'Cy', dressers: ['Sam'] }), () => false),
    ).toBe(production);
  });
});

describe('a missing change', () => {
  test('is kept by default', () => {
    const production = buildProduction(ROWS);
    expect(updateProduction(production, buildContent(ROWS.slice(1)), isAcceptedByDefault)).toBe(production);
  });

  test('is deleted when accepted', () => {
    expect(listLabels(updateProduction(buildProduction(ROWS), buildContent(ROWS.slice(1))).changes)).toEqual([
      'Q2',
      'Q3',
    ]);
  });
});

describe('cue order', () => {
  const reversed = buildContent([...ROWS].reverse());

  test('alone is no change', () => {
    expect(countUpdates(planUpdate(buildProduction(ROWS), reversed).items)).toEqual({
      added: 0,
      changed: 0,
      removed: 0,
    });
  });

  test('follows the rows', () => {
    const production = buildProduction(ROWS);
    expect(listIds(updateProduction(production, reversed).changes)).toEqual(
      listIds(production.changes).reverse(),
    );
  });

  test('stays when its item is declined', () => {
    const production = buildProduction(ROWS);
    expect(updateProduction(production, reversed, () => false)).toBe(production);
  });

  test('takes the numbers of a sheet that has them', () => {
    const content = buildContent(
      ROWS.map((row, index) => ({ ...row, cueOrder: index * 10 + 10 })),
      { providedFields: [...PLOT_FIELDS, 'cueOrder'] },
    );
    expect(updateProduction(buildProduction(ROWS), content).changes.map((change) => change.cueOrder)).toEqual(
      [10, 20, 30],
    );
  });

  test('keeps custom numbers around an added change', () => {
    const production = buildProduction(ROWS.map((row, index) => ({ ...row, cueOrder: index * 10 + 10 })));
    const { changes } = updateProduction(production, buildContent([ROWS[0], NEW_ROW, ...ROWS.slice(1)]));
    expect(changes.map((change) => change.cueOrder)).toEqual([10, 11, 20, 30]);
  });

  test('puts an added change among kept ones by its time', () => {
    const { changes } = updateProduction(
      buildProduction(ROWS),
      buildContent([NEW_ROW, ROWS[2]]),
      isAcceptedByDefault,
    );
    expect(listLabels(changes)).toEqual(['Q1', 'Q1a', 'Q2', 'Q3']);
  });
});

describe('records', () => {
  const production = setVenue(buildProduction(ROWS), {
    stations: { SR: { area: 'Right' } },
    walks: { 'Left|Right': 14 },
  });
  const records = {
    looks: [{ performer: 'Ada', name: 'Maid', garmentNotes: 'Apron\nCap' }],
    stations: [{ name: 'sr', capacity: 2 }],
    walks: [{ areas: ['Right', 'Left'], durationSec: 20 }],
  };

  test('that differ are described', () => {
    const { items } = planUpdate(production, buildContent(ROWS, { records }));
    expect(items.flatMap((item) => item.lines)).toEqual([
      'Garment notes: none → Apron, Cap',
      'Holds: 1 → 2',
      'Time: 14 s → 20 s',
    ]);
  });

  test('are updated only where accepted', () => {
    const updated = updateProduction(production, buildContent(ROWS, { records }), (item) =>
      item.title.startsWith('Station'),
    );
    expect(updated).toEqual({ ...production, stations: [{ ...production.stations[0], capacity: 2 }] });
  });
});

describe('a revised running order', () => {
  const readOrder = (rows) => proposeFromSheet(`Number|Length|Cast\nSailors|2:00|Kit, Tom\n${rows}`).content;
  const backToBack = readOrder('Snow|3:00|Kit');
  const withGap = readOrder('Robots|1:00|Bo\nSnow|3:00|Kit');

  test('keeps the measured length of a change that is still back to back', () => {
    const production = editChange(buildProduction(backToBack.changes), 0, { windowLengthSec: 20 });
    expect(updateProduction(production, backToBack).changes[0].windowLengthSec).toBe(20);
  });

  test('clears the length of a change that becomes back to back', () => {
    expect(
      updateProduction(buildProduction(withGap.changes), backToBack).changes[0].windowLengthSec,
    ).toBeNull();
  });

  test('refreshes the next entrance and keeps the rest of the notes', () => {
    const production = editChange(buildProduction(withGap.changes), 0, {
      notes: `${withGap.changes[0].notes} Mind the hem.`,
    });
    expect(updateProduction(production, backToBack).changes[0].notes).toBe(
      'Next on in Snow, straight after. Mind the hem.',
    );
  });
});
