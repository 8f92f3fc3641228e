import { readdirSync, readFileSync } from 'node:fs';
import { parseSheet } from '../../../test/support/charts';
import { getSamplePath, readExpected } from '../../../test/support/samples';
import { readSpreadsheetFile } from '../import/importFile';
import { proposeChartChanges } from './chartProposal';
import { recognizeChart } from './recognizeChart';

function listSamples(directory) {
  return readdirSync(getSamplePath(directory))
    .filter((name) => /\.(csv|tsv|txt|xlsx?|ods)$/.test(name))
    .map((name) => `${directory}/${name}`);
}

function readTables(fileName) {
  return readSpreadsheetFile(readFileSync(getSamplePath(fileName)));
}

function sortByPerformer(changes) {
  return [...changes].sort((first, second) => first.performer.localeCompare(second.performer));
}

test.each(listSamples('charts'))('%s gives the expected changes', async (fileName) => {
  const [table] = await readTables(fileName);
  const { content } = proposeChartChanges(recognizeChart(table.rows));
  expect(sortByPerformer(content.changes)).toMatchObject(sortByPerformer(readExpected(fileName)));
});

test.each(['.', 'reported', 'plays'].flatMap(listSamples))(
  'no plot in %s is taken for a chart',
  async (fileName) => {
    const plots = (await readTables(fileName)).filter((table) => table.name !== 'Who is on');
    expect(plots.map((table) => recognizeChart(table.rows))).toEqual(plots.map(() => null));
  },
);

test.each([
  ['both looks in a cell', 'Scene|Actor|Costume\n1.1|Kit|Rags → Gown\n1.2|Kit|Gown → Rags'],
  ['both looks in words', 'Scene|Actor|Look\n1.1|Kit|Rags to Gown\n1.2|Kit|Gown to Rags'],
  ['both looks around a slash', 'Scene|Actor|Costume\n1.1|Kit|Rags / Gown\n1.2|Kit|Gown / Rags'],
  ['one look and a window', 'Scene|Actor|Costume|Length\n1.1|Kit|Gown|45\n1.2|Kit|Rags|30'],
  [
    'a description and a window',
    'Scene|Actor|Costume|Description|Time\n1.1|Kit|Gown|Zip up|0:45\n1.2|Kit|Rags|Unzip|0:30',
  ],
  ['one look and a dresser', 'Scene|Actor|Costume|Dresser\n1.1|Kit|Gown|Pim\n1.2|Kit|Rags|Pim'],
  ['one look and a place', 'Scene|Actor|Costume|Location\n1.1|Kit|Gown|SL booth\n1.2|Kit|Rags|SR wing'],
  ['a character beside the actor', 'Scene|Actor|Character|Notes\n1.1|Kit|Puck|Wig\n1.2|Kit|Puck|Hat'],
  ['unusual headings', 'Scene|Person|Before|After\n1.1|Kit|Rags|Gown\n1.2|Kit|Gown|Rags'],
  ['unknown headings', 'Scene|Actor|Doffs|Dons\n1.1|Kit|Rags|Gown\n1.2|Kit|Gown|Rags'],
  [
    'German headings',
    'Szene|Darsteller|Von|Nach|Ort\n1.1|Kit|Magd|Fee|Links\n1.2|Kit|Fee|Magd|Links\n2.1|Tom|Koch|Graf|Rechts',
  ],
  ['no header', '1.1|Kit|Rags|Gown|Pim\n1.2|Kit|Gown|Rags|Pim\n1.3|Tom|Suit|Cape|'],
  ['no header and cues', 'Q1|Kit|Rags|Gown|45\nQ2|Kit|Gown|Rags|30\nQ3|Tom|Suit|Cape|'],
  ['group changes', 'Cue|Length|Actors\nQ1|45|Kit, Tom\nQ2|30|Kit, Ada'],
  ['group changes by song', 'Song|Cast|From|To\nSailors|Kit, Tom|Rags|Whites\nSnow|Kit, Ada|Whites|Furs'],
  [
    'a mark for each dresser',
    'Scene|Actor|Change|Pim|Wren|Sol\n1.1|Kit|Rags > Gown|x||\n1.2|Kit|Gown > Rags||x|x',
  ],
  ['only numbers', 'Actor|Scene|Seconds\nKit|1|45\nKit|2|30\nTom|2|20'],
  ['pages and one look', 'Page|Actor|Costume\n8|Kit|Rags\n19|Kit|Gown'],
  ['one look put on twice', 'Scene|Actor|Costume|Length|Dresser\n1|Kit|Gown|45|Pim\n2|Kit|Gown|30|Pim'],
  ['unknown headings and a window', 'Cue|Actor|Doffs|Dons|Length\nQ1|Kit|Rags|Gown|45\nQ2|Tom|Suit|Cape|70'],
  ['unknown headings and no cue', 'Actor|Doffs|Dons|Length\nKit|Rags|Gown|45\nTom|Suit|Cape|70'],
  ['songs and windows', 'Song|Dancer|Length\nSailors|Kit|0:45\nRobots|Tom|0:30\nSnow|Kit|1:00'],
  ['numbered steps', 'Actor|Cue|Step 1|Step 2|Step 3\nKit|Q1|Wig|Hat|\nKit|Q2|Wig|Boots|Wig'],
  [
    'steps under bare numbers',
    'Cue|Actor|1|2|3\nQ1|Kit|Wig (5s)|Hat (3s)|\nQ2|Kit|Wig (5s)|Boots (9s)|Cape (4s)',
  ],
])('a plot with %s is not a chart', (_name, sheet) => {
  expect(recognizeChart(parseSheet(sheet))).toBeNull();
});

test.each([
  ['an empty sheet', ''],
  [
    'a sheet whose only scene name is an interval',
    'Time|Step|Order\n====|Act 2|=|====|INTERVAL|Act 2\nAct 2|====|INTERVAL||and',
  ],
  ['a cast list', 'Character|Actor\nPuck|Kit\nSnug|Kit'],
  ['a contact sheet', 'Name|Phone|Agent\nKit|555 0101|Lee\nTom||Lee'],
  ['a measurement sheet', 'Actor|Chest|Waist|Shoe\nKit|38|32|9\nTom|40||10\nAda|34|28|5'],
])('%s is not a chart', (_name, sheet) => {
  expect(recognizeChart(parseSheet(sheet))).toBeNull();
});
