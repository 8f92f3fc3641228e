import { approveChanges } from '../../edits/approval';
import type { EditContext } from '../../edits/edit';
import { appendNamedChanges } from '../../edits/namedChanges';
import { applyNamedRecords } from '../../edits/namedRecords';
import { createProduction } from '../../edits/productions';
import { SAMPLE_CHANGES } from '../../edits/sample/sampleChanges';
import { SAMPLE_RECORDS } from '../../edits/sample/sampleRecords';
import { listApprovableDrafts } from '../../production/completeness';
import type { Production } from '../../production/schema';
import { hasApprovalIssues } from '../../schedule/changeIssues';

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
