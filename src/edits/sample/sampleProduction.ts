import { listApprovableDrafts } from '../../production/completeness';
import type { Production } from '../../production/schema';
import { hasApprovalIssues } from '../../schedule/changeIssues';
import { approveChanges } from '../approval';
import type { EditContext } from '../edit';
import { appendNamedChanges } from '../namedChanges';
import { applyNamedRecords } from '../namedRecords';
import { createProduction } from '../productions';
import { SAMPLE_CHANGES } from './sampleChanges';
import { SAMPLE_RECORDS } from './sampleRecords';

/** The changes that have nothing wrong are approved. */
export function createSampleProduction(context: EditContext): Production {
  const empty = createProduction({ title: 'A Midsummer Night’s Dream', venue: 'Sample show' }, context);
  const production = appendNamedChanges(
    applyNamedRecords(empty, SAMPLE_RECORDS, context),
    SAMPLE_CHANGES,
    context,
  );
  const clearChanges = listApprovableDrafts(production.changes).filter(
    (change) => !hasApprovalIssues(production, change),
  );
  return approveChanges(production, clearChanges, context);
}
