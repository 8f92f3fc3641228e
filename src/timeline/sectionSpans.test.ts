import { buildProduction } from '../../test/support/builders';
import { getSectionSpans } from './sectionSpans';

test('a section runs from its first exit to the first exit of the next', () => {
  const production = buildProduction(['Act 1', 'Act 1', 'Act 2'].map((section) => ({ section })));
  expect(getSectionSpans(production)).toEqual([
    { section: 'Act 1', startSec: 600, endSec: 840 },
    { section: 'Act 2', startSec: 840, endSec: 910 },
  ]);
});

test('a show without sections has no spans', () => {
  expect(getSectionSpans(buildProduction())).toEqual([]);
});
