import * as fc from 'fast-check';
import { runEdit } from '../../src/edits/edit';
import {
  DEFAULT_CHART_ANSWERS,
  listUncastCharacters,
  setCastingText,
} from '../../src/spreadsheet/charts/chartAnswers';
import { proposeChartChanges } from '../../src/spreadsheet/charts/chartProposal';
import { transposeGrid } from '../../src/spreadsheet/charts/grid';
import { recognizeChart } from '../../src/spreadsheet/charts/recognizeChart';
import { applyImportContent } from '../../src/spreadsheet/importContent';
import { buildProduction, context } from '../support/builders';
import { listLookChanges, parseSheet } from '../support/charts';

const SEED_SHEETS = [
  'Actor|1.1|1.2|Interval|2.1\nLength|2:00|3:00|15:00|4:00\nKit|Puck|Snug / Puck||Puck\nTom|Flute|||Mote',
  '||Act 1||Act 2\nCharacter|Actor|1|2|1\nPuck|Kit|x||x\nSnug|Kit||x\nMote||x|x',
  '|Sailors|Robots|Snow\nPuck (Kit)|x||x\nSnug (Kit)||x',
  'Actor|Act|Scene|Costume|Pieces\nKit|1|1|Rags|Shawl\n|1|2|Gown|Fan\nTom|2|Ball|Suit\nTom|2|3|Cape',
  'Number|Length|Cast\nSailors|2:00|Kit, Tom\nInterval|15:00\nSnow|3:00|All except Tom\nBows|1:00|All',
].map(parseSheet);

const cellText = fc
  .oneof(
    fc.constantFrom(
      ...SEED_SHEETS.flat(2),
      '',
      'Total',
      'TBC',
      '"',
      '/',
      '()',
      '__proto__',
      'constructor',
      '0',
      '99:59:59',
      '9'.repeat(400),
      'Long name '.repeat(80),
    ),
    fc.string({ unit: 'binary', maxLength: 8 }),
  )
  .map((text) => text.trim());

const damagedSheet = fc
  .tuple(
    fc.constantFrom(...SEED_SHEETS),
    fc.array(fc.tuple(fc.nat(6), fc.nat(6), cellText), { maxLength: 8 }),
  )
  .map(([rows, edits]) => {
    const grid = Array.from({ length: 7 }, (_, rowIndex) =>
      Array.from({ length: 7 }, (__, index) => rows[rowIndex]?.[index] ?? ''),
    );
    for (const [rowIndex, columnIndex, text] of edits) grid[rowIndex][columnIndex] = text;
    return grid;
  });

test('whatever is recognized in a damaged chart can be stored, under any answers', () => {
  const flags = fc.record({ isTransposed: fc.boolean(), areNamesSwapped: fc.boolean() });
  fc.assert(
    fc.property(damagedSheet, flags, cellText, (rows, answerFlags, performerText) => {
      const chart = recognizeChart(rows);
      fc.pre(chart !== null);
      const uncastAnswers = { ...DEFAULT_CHART_ANSWERS, ...answerFlags };
      const answers = listUncastCharacters(chart, uncastAnswers).reduce(
        (result, character) => setCastingText(result, character, performerText),
        uncastAnswers,
      );
      const { content } = proposeChartChanges(chart, answers);
      const result = runEdit(
        buildProduction([]),
        (production) => applyImportContent(production, content, context),
        context,
      );
      expect(result.message).toBeUndefined();
    }),
    { numRuns: 1000 },
  );
});

test('any ragged grid is either a chart with scenes or no chart', () => {
  fc.assert(
    fc.property(fc.array(fc.array(cellText, { maxLength: 7 }), { maxLength: 7 }), (rows) => {
      expect(recognizeChart(rows)?.scenes).not.toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

const PERFORMERS = ['Kit', 'Tom', 'Ada'];
const SCENES = ['1.1', '1.2', '1.10', '2.1', '2.2'];
const CHARACTERS = [
  ['Puck', 'Snug', 'Egeus'],
  ['Flute', 'Mote'],
  ['Hermia', 'Fairy'],
];

function buildLooksSheet(tracks) {
  return [['Actor', ...SCENES], ...tracks.map((track, index) => [PERFORMERS[index], ...track])];
}

function buildMarksSheet(tracks) {
  const rows = tracks.flatMap((track, index) =>
    CHARACTERS[index].map((character) => [
      character,
      PERFORMERS[index],
      ...track.map((look) => (look === character ? 'x' : '')),
    ]),
  );
  return [['Character', 'Actor', ...SCENES], ...rows];
}

function buildCostumePlot(tracks) {
  const rows = tracks.flatMap((track, index) =>
    track.flatMap((look, sceneIndex) => (look ? [[PERFORMERS[index], SCENES[sceneIndex], look]] : [])),
  );
  return [['Actor', 'Scene', 'Costume'], ...rows];
}

test.each([
  ['looks by scene', buildLooksSheet],
  ['looks with scenes down', (tracks) => transposeGrid(buildLooksSheet(tracks))],
  ['marks by scene', buildMarksSheet],
  ['marks with scenes down', (tracks) => transposeGrid(buildMarksSheet(tracks))],
  ['a costume plot', buildCostumePlot],
])('any show written as %s gives a change wherever a look differs from the last', (_name, buildSheet) => {
  const show = fc.tuple(
    ...CHARACTERS.map((looks) => fc.tuple(...SCENES.map(() => fc.constantFrom('', ...looks)))),
  );
  fc.assert(
    fc.property(show, (tracks) => {
      const expected = tracks.flatMap((track, index) => {
        const looks = track.filter(Boolean);
        return looks
          .slice(1)
          .flatMap((look, lookIndex) =>
            look === looks[lookIndex] ? [] : `${PERFORMERS[index]}: ${looks[lookIndex]} > ${look}`,
          );
      });
      fc.pre(expected.length > 0);
      expect(listLookChanges(proposeChartChanges(recognizeChart(buildSheet(tracks))))).toEqual(
        expected.sort(),
      );
    }),
  );
});
