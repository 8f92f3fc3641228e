import { useState, type ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { appendApproval, listRevertedChanges } from '../../edits/approval';
import type { Edit } from '../../edits/edit';
import { formatCount } from '../../format/text';
import { listApprovableDrafts } from '../../production/completeness';
import type { Production } from '../../production/schema';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { SwitchRow } from '../../ui/SwitchRow';
import { useApplyPlan } from './useApplyPlan';

type Props = {
  production: Production;
  planned: Production;
  edit: Edit;
  absentName: string;
  description?: string;
};

/** The preview above lists every issue, so it stands in for the confirmation of a re-approval. */
export function PlanActions({ production, planned, edit, absentName, description }: Props): ReactElement {
  const navigation = useRootNavigation();
  const { applyHere, makeTonightsCopy } = useApplyPlan(production);
  const [reapproves, setReapproves] = useState(true);
  if (planned === production)
    return (
      <Footer>
        <Button label="Close" onPress={() => navigation.goBack()} />
      </Footer>
    );
  const reapprovable = listApprovableDrafts(listRevertedChanges(production, planned));
  const finalEdit = reapproves ? appendApproval(edit, reapprovable) : edit;
  const isAbsence = absentName !== '';
  return (
    <Footer>
      {reapprovable.length > 0 && (
        <SwitchRow
          label={`Re-approve ${formatCount(reapprovable.length, 'change')}`}
          value={reapproves}
          onChange={setReapproves}
        />
      )}
      <ButtonRow>
        {description !== undefined && (
          <Button
            grows
            variant={isAbsence ? 'secondary' : 'primary'}
            label="Apply here"
            onPress={() => applyHere(description, finalEdit)}
          />
        )}
        <Button
          grows
          variant={isAbsence ? 'primary' : 'secondary'}
          label="Make a copy for tonight"
          onPress={() => makeTonightsCopy(absentName, finalEdit)}
        />
      </ButtonRow>
    </Footer>
  );
}
