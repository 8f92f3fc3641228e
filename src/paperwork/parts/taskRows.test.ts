import { buildProduction } from '../../../test/support/builders';
import { listCarries } from '../../schedule/costumes';
import { summarizeCarries } from './taskRows';

test('summarizeCarries names each destination once', () => {
  const production = buildProduction([
    ...['Ada', 'Bo', 'Cy'].map((performer) => ({ performer, fromLook: 'Maid' })),
    { performer: 'Ada', toLook: 'Maid', station: 'SL' },
    { performer: 'Bo', toLook: 'Maid', station: 'SL' },
    { performer: 'Cy', toLook: 'Maid', station: 'Upstage' },
  ]);
  expect(summarizeCarries(production, listCarries(production))).toBe(
    'Ada’s Maid and Bo’s Maid to SL; Cy’s Maid to Upstage',
  );
});
