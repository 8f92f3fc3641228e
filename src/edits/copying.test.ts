import {
  addRecords,
  approveAll,
  buildProduction,
  context,
  listIds,
  normalizeIds,
} from '../../test/support/builders';
import { resolveNames } from '../production/changeNames';
import { createAttempt, setAttempts } from '../rehearsal/attempts';
import { saveChange } from './changes';
import { copyChangeFields, copyToPerformers } from './copying';
import { createDistinctTitle, duplicateProduction } from './productions';

const approved = approveAll(
  addRecords(
    buildProduction([
      { performer: 'Ada', toLook: 'Finale' },
      { performer: 'Bo', toLook: 'finale' },
    ]),
    'performer',
    'Cy',
  ),
);
const production = setAttempts(approved, approved.changes[0].id, [
  createAttempt(approved.changes[0], [21_000], context.now),
]);

test('a duplicated production keeps everything, statuses and attempts included', () => {
  expect(normalizeIds(duplicateProduction(production, production.title, context))).toEqual(
    normalizeIds(production),
  );
});

test('a duplicated production shares no id with its original', () => {
  const originalIds = JSON.stringify(production).match(/id-\d+/g);
  expect(
    JSON.stringify(duplicateProduction(production, '', context))
      .match(/id-\d+/g)
      .filter((id) => originalIds.includes(id)),
  ).toEqual([]);
});

test('the title of a duplicate fits 80 characters without splitting an emoji', () => {
  expect(createDistinctTitle('🎭'.repeat(40), 'copy', [])).toBe(`${'🎭'.repeat(36)} (copy)`);
});

test('a duplicated change is a last draft without attempts', () => {
  const { changes } = saveChange(
    production,
    copyChangeFields(production, production.changes[0], context.createId),
    context,
  );
  expect(changes[2]).toMatchObject({ cueLabel: 'QC 1', cueOrder: 3, status: 'draft', attempts: [] });
});

test('ensemble copies follow their source, each with the look of its own performer', () => {
  const copied = copyToPerformers(
    production,
    production.changes[0],
    listIds(production.performers.slice(1)),
    context,
  );
  const describeChange = (change) =>
    [change.cueLabel, resolveNames(copied, change).performer, resolveNames(copied, change).toLook].join(' ');
  expect(copied.changes.map(describeChange)).toEqual([
    'QC 1 Ada Finale',
    'QC 1 Bo finale',
    'QC 1 Cy Finale',
    'QC 2 Bo finale',
  ]);
});

test('a look that is created for a copy keeps its garment notes', () => {
  const noted = {
    ...production,
    looks: production.looks.map((look) => ({ ...look, garmentNotes: 'Top hat' })),
  };
  const { looks } = copyToPerformers(noted, noted.changes[0], [noted.performers[2].id], context);
  expect(looks.at(-1)).toMatchObject({ performerId: noted.performers[2].id, garmentNotes: 'Top hat' });
});

test('a performer who already has the cue gets no second copy', () => {
  const copyToCy = (current) =>
    copyToPerformers(current, current.changes[0], [current.performers[2].id], context);
  const copied = copyToCy(production);
  expect(copyToCy(copied)).toBe(copied);
});

test('a second duplicate is numbered', () => {
  expect(createDistinctTitle('Tour', 'copy', ['Tour', 'Tour (copy)'])).toBe('Tour (copy 2)');
});
