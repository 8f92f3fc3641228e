import { getChangeName } from '../production/changeNames';
import { describeApprovalBlock, isApprovable } from '../production/completeness';
import type { Production, QuickChange } from '../production/schema';
import { hasApprovalIssues, listApprovalIssues } from '../schedule/changeIssues';
import type { QuestionDetail } from '../ui/QuestionDialog';

/** Builds the list of an approval confirmation: blocked changes first, then those with issues. */
export function listApprovalDetails(
  production: Production,
  changes: readonly QuickChange[],
): QuestionDetail[] {
  const blocked = changes.filter((change) => !isApprovable(change));
  const flagged = changes.filter((change) => isApprovable(change) && hasApprovalIssues(production, change));
  return [
    ...blocked.map((change) => ({
      heading: `${getChangeName(production, change)} can’t be approved`,
      listLines: () => [describeApprovalBlock(production, change)],
    })),
    ...flagged.map((change) => ({
      heading: getChangeName(production, change),
      listLines: () => listApprovalIssues(production, change),
    })),
  ];
}
