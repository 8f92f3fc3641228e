import { buildProduction } from '../support/builders';
import { expect, test } from './fixtures';

/** Finds cue `cueNumber` by two words in reverse order, picks it, and opens the picker again. */
async function reopenPicker(app, optionCount, cueNumber) {
  const changes = Array.from({ length: optionCount }, (_, index) => ({ windowStartSec: index * 30 }));
  await app.seedProduction(buildProduction(changes));
  await app.tap('Shift times');
  await app.tap(/^First cue after/);
  await app.getControl('Search', 'searchbox').fill(`${cueNumber} qc`);
  await app.tapLocator(getOption(app, cueNumber));
  await app.tap(/^First cue after/);
}

function getOption(app, cueNumber) {
  return app.getControl(new RegExp(`^QC ${cueNumber}, `), 'radio');
}

for (const [optionCount, cueNumber, otherCueNumber] of [
  [1000, 900, 905],
  [47, 47, 36],
  [12, 12, 3],
]) {
  test(`a picker reopens at option ${cueNumber} of ${optionCount}, with no blank rows`, async ({ app }) => {
    await reopenPicker(app, optionCount, cueNumber);
    await expect(getOption(app, cueNumber)).toBeInViewport();
    await expect(getOption(app, otherCueNumber)).toBeInViewport();
  });
}

test('a cue that is searched for by name comes before cues at a matching time', async ({ app }) => {
  await app.seedProduction(buildProduction(Array(12).fill({})));
  await app.tap('Shift times');
  await app.tap(/^First cue after/);
  await app.getControl('Search', 'searchbox').fill('QC 12');
  const getTop = async (cueNumber) => (await getOption(app, cueNumber).boundingBox()).y;
  await expect.poll(async () => (await getTop(2)) - (await getTop(12))).toBeGreaterThan(0);
});
