import type { ReactElement } from 'react';
import { ProblemDiff } from '../../../components/ProblemDiff';
import { previewEdit } from '../../../edits/edit';
import type { Production } from '../../../production/schema';
import { applyUpdate } from '../../../spreadsheet/update/applyUpdate';
import type { UpdatePlan } from '../../../spreadsheet/update/updatePlan';
import { Notice } from '../../../ui/Notice';

type Props = { production: Production; plan: UpdatePlan; acceptedKeys: ReadonlySet<string> };

/** Shows the problems that the accepted items would bring or clear, or why they cannot be saved. */
export function UpdateEffects({ production, plan, acceptedKeys }: Props): ReactElement {
  const preview = previewEdit(production, (current, context) =>
    applyUpdate(current, plan, acceptedKeys, context),
  );
  return preview.ok ? (
    <ProblemDiff previous={production} next={preview.value} />
  ) : (
    <Notice tone="danger" text={preview.message} />
  );
}
