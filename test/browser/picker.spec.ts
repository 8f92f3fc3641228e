import { buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

test('a picker of 1,000 options finds one by its words, and reopens at it', async ({ app }) => {
  await app.seedProduction(
    buildProduction(Array.from({ length: 1000 }, (_, index) => ({ windowStartSec: index * 30 }))),
  );
  await app.tap('Shift times');
  await app.tap(/^First cue after/);
  await app.getControl('Search', 'searchbox').fill('900 qc');
  await app.tap(/^QC 900, /, 'radio');
  await app.tap(/^First cue after/);
  await expect(app.getControl(/^QC 900, /, 'radio')).toBeInViewport();
});
