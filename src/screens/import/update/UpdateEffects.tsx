import { useState, type ReactElement } from 'react';
import { ProblemDiff } from '../../../components/ProblemDiff';
import { previewEdit } from '../../../edits/edit';
import type { Production } from '../../../production/schema';
import { summarizeNewProblems } from '../../../schedule/problemDiffText';
import { applyUpdate } from '../../../spreadsheet/update/applyUpdate';
import type { UpdatePlan } from '../../../spreadsheet/update/updatePlan';
import { Notice } from '../../../ui/Notice';
import { OptionRow } from '../../../ui/OptionRow';

/** `isCollapsible` shows one line until it is tapped, so that the rows below it stay put while they are ticked. */
type Props = {
  production: Production;
  plan: UpdatePlan;
  acceptedKeys: ReadonlySet<string>;
  isCollapsible: boolean;
};

/** Shows the problems that the accepted items would bring or clear, or why they cannot be saved. */
export function UpdateEffects({ production, plan, acceptedKeys, isCollapsible }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = previewEdit(production, (current, context) =>
    applyUpdate(current, plan, acceptedKeys, context),
  );
  if (!preview.ok) return <Notice tone="danger" text={preview.message} />;
  const details = <ProblemDiff previous={production} next={preview.value} />;
  if (!isCollapsible) return details;
  const summary = summarizeNewProblems(production, preview.value);
  return (
    <>
      <OptionRow
        label={summary === '' ? 'No new problems' : `Brings ${summary}`}
        color={summary === '' ? 'muted' : 'danger'}
        icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && details}
    </>
  );
}
