import { pick } from 'es-toolkit/object';
import * as fc from 'fast-check';
import { resolveNames } from '../../src/production/changeNames';
import { planUpdate } from '../../src/spreadsheet/update/updatePlan';
import { buildProduction } from '../support/builders';
import { readExpected } from '../support/samples';
import { buildContent, updateProduction } from '../support/updates';

const ROW_EDITS = {
  label: (row) => ({ ...row, cueLabel: `${row.cueLabel} end` }),
  start: (row) => ({ ...row, windowStartSec: row.windowStartSec + 7 }),
  length: (row) => ({ ...row, windowLengthSec: row.windowLengthSec - 1 }),
  performer: (row) => ({ ...row, performer: 'Cover' }),
  dressers: (row) => ({ ...row, dressers: ['Relief'] }),
  steps: (row) => ({ ...row, steps: [...row.steps, { description: 'Check mic', durationSec: 3 }] }),
};

const ROW_KEYS = [
  'cueLabel',
  'windowStartSec',
  'windowLengthSec',
  'performer',
  'fromLook',
  'toLook',
  'station',
  'dressers',
];

function toRow(change) {
  return {
    ...pick(change, ROW_KEYS),
    steps: change.steps.map((step) => pick(step, ['description', 'durationSec'])),
  };
}

/** Generates the rows of a revised sheet. `sourceIndex` is the index in `rows`, or undefined for an added row. */
function generateRevision(rows) {
  const rowIndex = fc.nat(rows.length - 1);
  return fc
    .record({
      edits: fc.array(fc.tuple(rowIndex, fc.subarray(Object.keys(ROW_EDITS), { minLength: 1 })), {
        maxLength: 12,
      }),
      removedIndexes: fc.array(rowIndex, { maxLength: 3 }),
      copiedIndexes: fc.array(rowIndex, { maxLength: 3 }),
      shiftSec: fc.constantFrom(0, 0, 45),
      isRenumbered: fc.boolean(),
    })
    .map(({ edits, removedIndexes, copiedIndexes, shiftSec, isRenumbered }) => {
      const editNamesByIndex = new Map(edits);
      const entries = rows.flatMap((row, index) => {
        const edited = (editNamesByIndex.get(index) ?? []).reduce(
          (result, name) => ROW_EDITS[name](result),
          row,
        );
        return [
          ...(removedIndexes.includes(index) ? [] : [{ sourceIndex: index, row: edited }]),
          ...(copiedIndexes.includes(index)
            ? [{ row: { ...row, performer: 'Teo', fromLook: 'Page', toLook: 'Herald' } }]
            : []),
        ];
      });
      return entries.map(({ sourceIndex, row }, index) => ({
        sourceIndex,
        row: {
          ...row,
          windowStartSec: row.windowStartSec + shiftSec,
          cueLabel: isRenumbered ? `QC ${index + 1}` : row.cueLabel,
        },
      }));
    });
}

describe.each([
  ['plays/dream.xlsx', 'scenes', (row) => row],
  ['plays/antony.xlsx', 'scenes', (row) => row],
  ['plays/antony.xlsx', 'running numbers', (row, index) => ({ ...row, cueLabel: `QC ${index + 1}` })],
])('a revision of %s labelled by %s', (fileName, _labels, relabel) => {
  const rows = readExpected(fileName).changes.map(toRow).map(relabel);
  const production = buildProduction(rows);

  function assertForRevisions(check) {
    fc.assert(
      fc.property(generateRevision(rows), (entries) =>
        check(buildContent(entries.map((entry) => entry.row)), entries),
      ),
      { numRuns: 40 },
    );
  }

  test('matches each row with the change that it came from', () => {
    assertForRevisions((content, entries) => {
      const matchedIds = planUpdate(production, content).storedChanges.map((change) => change?.id);
      expect(matchedIds).toEqual(entries.map(({ sourceIndex }) => production.changes[sourceIndex]?.id));
    });
  });

  test('leaves the production equal to the sheet', () => {
    assertForRevisions((content) => {
      const updated = updateProduction(production, content);
      expect(updated.changes.map((change) => toRow({ ...change, ...resolveNames(updated, change) }))).toEqual(
        content.changes,
      );
    });
  });

  test('differs in nothing once it is applied', () => {
    assertForRevisions((content) => {
      expect(planUpdate(updateProduction(production, content), content).items).toEqual([]);
    });
  });
});
