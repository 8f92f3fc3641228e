import { partition } from 'es-toolkit/array';
import { formatCount } from '../format/text';
import { formatChangeNames, getChangeName } from '../production/changeNames';
import { describeApprovalBlock, isApprovable } from '../production/completeness';
import type { Production, QuickChange } from '../production/schema';
import { describeMissingTimes, hasApprovalIssues, listApprovalIssues } from '../schedule/changeIssues';
import type { QuestionDetail } from '../ui/QuestionDialog';

/** More changes than this that lack only times are folded into one entry, so that they cannot bury a real problem. */
const MAX_UNFOLDED_UNTIMED_COUNT = 3;

function lacksOnlyTimes(production: Production, change: QuickChange): boolean {
  const missingTimeCount = describeMissingTimes(production, change).length;
  return missingTimeCount > 0 && missingTimeCount === listApprovalIssues(production, change).length;
}

/** Builds the list of an approval confirmation: blocked changes, then those with problems, then untimed ones. */
export function listApprovalDetails(
  production: Production,
  changes: readonly QuickChange[],
): QuestionDetail[] {
  const [approvable, blocked] = partition(changes, isApprovable);
  const [untimed, flagged] = partition(
    approvable.filter((change) => hasApprovalIssues(production, change)),
    (change) => lacksOnlyTimes(production, change),
  );
  const describeIssues = (change: QuickChange): QuestionDetail => ({
    heading: getChangeName(production, change),
    listLines: () => listApprovalIssues(production, change),
  });
  const untimedSummary = {
    heading: `${formatCount(untimed.length, 'change')} not fully timed, so not fully checked`,
    listLines: () => [formatChangeNames(production, untimed)],
  };
  return [
    ...blocked.map((change) => ({
      heading: describeApprovalBlock(production, change),
      listLines: () => ['It stays a draft.'],
    })),
    ...flagged.map(describeIssues),
    ...(untimed.length > MAX_UNFOLDED_UNTIMED_COUNT ? [untimedSummary] : untimed.map(describeIssues)),
  ];
}
