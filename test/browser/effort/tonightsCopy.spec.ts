import { approveAll } from '../../support/builders';
import { importSample } from '../../support/samples';
import { expect, test } from '../fixtures';

test('in 3 taps, tonight’s copy of the musical without Kim has every staffed change approved', async ({
  app,
}) => {
  const production = approveAll(await importSample('musical.csv'));
  await app.seedProduction(production);
  await app.openTab('Conflicts');
  app.resetCounts();
  await app.tap('A dresser is out');
  await app.tap('Kim', 'radio');
  await app.tap('Make a copy for tonight');
  await expect.poll(() => app.readStoredProductions()).toHaveLength(2);
  const copy = (await app.readStoredProductions()).find(({ id }) => id !== production.id);
  expect(
    copy.changes.filter(({ status, dresserIds }) => status === 'draft' && dresserIds.length > 0),
  ).toEqual([]);
  expect(app.tapCount).toBe(3);
});
