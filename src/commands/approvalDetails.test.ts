import { buildProduction } from '../../test/support/builders';
import { listApprovalDetails } from './approvalDetails';

test('an overrun is listed before one entry for all the untimed changes', () => {
  const production = buildProduction([...Array(5).fill({ windowStartSec: null }), { steps: [65] }]);
  expect(listApprovalDetails(production, production.changes).map((detail) => detail.heading)).toEqual([
    'QC 6 (Performer 6)',
    '5 changes not fully timed, so not fully checked',
  ]);
});
