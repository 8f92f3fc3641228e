import {
  describeApprovalBlock,
  hasApprovalIssues,
  isApprovable,
  listApprovalIssues,
} from '../edits/approval';
import type { Production, QuickChange } from '../production/schema';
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
      heading: `${change.cueLabel} can’t be approved`,
      listLines: () => [describeApprovalBlock(change)],
    })),
    ...flagged.map((change) => ({
      heading: change.cueLabel,
      listLines: () => listApprovalIssues(production, change),
    })),
  ];
}
