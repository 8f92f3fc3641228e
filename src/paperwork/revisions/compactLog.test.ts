import { range } from 'es-toolkit/math';
import { buildProduction, editChange, listIds } from '../../../test/support/builders';
import { deleteChanges } from '../../edits/changes';
import { countUtf8Bytes } from '../../format/text';
import { MAX_DOCUMENT_BYTES } from '../../production/limits';
import { advanceLog } from './advanceLog';
import { compactLog } from './compactLog';
import { confirmIssue } from './issues';

const countLogBytes = (production) =>
  countUtf8Bytes(JSON.stringify(compactLog(advanceLog(null, production))));

test('the log of 1,000 changes, most with a carry, is under 600 kB', () => {
  const changes = range(1000).map((index) => ({
    performer: `Performer ${index % 50}`,
    fromLook: `Look ${Math.floor(index / 50) % 3}`,
    toLook: `Look ${(Math.floor(index / 50) + 1) % 3}`,
    windowStartSec: index * 30,
    station: `Station ${index % 7}`,
    dressers: [`Dresser ${index % 12}`, `Dresser ${(index + 5) % 12}`],
  }));
  expect(countLogBytes(buildProduction(changes))).toBeLessThan(600_000);
});

test('the log of a stored team of thousands still fits one stored value', () => {
  const dressers = range(5000).map((index) => ({ id: `d${index}`, name: `Dresser ${index}`, isOut: false }));
  const production = buildProduction(Array(15).fill({}));
  const changes = production.changes.map((change) => ({ ...change, dresserIds: listIds(dressers) }));
  expect(countLogBytes({ ...production, dressers, changes })).toBeLessThan(MAX_DOCUMENT_BYTES);
});

test('a removed row is forgotten once every copy has moved past it', () => {
  const first = buildProduction([{}, { cueLabel: 'Cut' }]);
  const second = deleteChanges(first, [first.changes[1].id]);
  const third = editChange(second, 0, { notes: 'Later' });
  const log = [first, second, third].reduce(
    (stored, production) => confirmIssue(advanceLog(stored, production), [], true),
    null,
  );
  expect(Object.values(compactLog(log).names).join()).not.toContain('Cut');
});
