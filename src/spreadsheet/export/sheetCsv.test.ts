import { readFileSync } from 'node:fs';
import { buildProduction } from '../../../test/support/builders';
import { getSamplePath, importSample } from '../../../test/support/samples';
import { renderCsv } from './sheetCsv';

function renderRows(change) {
  const production = buildProduction([change]);
  return renderCsv(production, production.changes).split('\r\n').slice(1, -1);
}

test('an imported sample exports byte for byte', async () => {
  const production = await importSample('farce.csv');
  expect(renderCsv(production, production.changes)).toBe(readFileSync(getSamplePath('farce.csv'), 'utf8'));
});

test.each(['=1+1', '+1', '-1', '@a', '\ta', '\ra', "'=1", '=1\n2'])(
  '%j gets a leading apostrophe',
  (cueLabel) => {
    expect(renderRows({ cueLabel })[0]).toContain(`"1","'${cueLabel}",`);
  },
);

test('a negative buffer is a plain number', () => {
  expect(renderRows({ steps: [65] })[0]).toMatch(/,"-5"$/);
});

test('unknown times and what depends on them are empty cells', () => {
  expect(renderRows({ windowStartSec: null, steps: [null, 5] })).toEqual([
    '"1","QC 1","","0:01:00","Performer 1","","","SR","Kim","1","Action 1","","",""',
    '"1","QC 1","","0:01:00","Performer 1","","","SR","Kim","2","Action 2","5","",""',
  ]);
});
