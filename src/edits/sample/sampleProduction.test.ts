import { context, listLabels } from '../../../test/support/builders';
import { assertStorable } from '../../production/integrity';
import { getConflicts } from '../../schedule/conflicts';
import { listCarries } from '../../schedule/costumes';
import { getSchedule } from '../../schedule/schedule';
import { getWarnings } from '../../schedule/warnings';
import { describeWarning } from '../../schedule/warningText';
import { createSampleProduction } from './sampleProduction';

const production = createSampleProduction(context);

test('the sample show can be stored', () => {
  expect(() => assertStorable(production)).not.toThrow();
});

test('the sample show has a conflict, an overrun, a change with nobody, carries and no warning', () => {
  const { overruns, understaffed } = getSchedule(production);
  expect({
    conflictCount: getConflicts(production).pairCount,
    overruns: listLabels(overruns),
    understaffed: listLabels(understaffed),
    carryCount: listCarries(production).length,
    warnings: getWarnings(production).map((warning) => describeWarning(production, warning)),
  }).toEqual({ conflictCount: 1, overruns: ['Horns'], understaffed: ['LX 92'], carryCount: 2, warnings: [] });
});
