import type { ReactElement } from 'react';
import { RecordPicker } from '../../../components/RecordPicker';
import { acceptSmallerTeam, setSelfChange, setTeam } from '../../../edits/change-form/teamEdits';
import { CHANGE_FIELDS } from '../../../production/changeFields';
import { listPresentDressers } from '../../../production/records';
import { getStaffingProblem } from '../../../schedule/staffing';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { useChangeForm, useFormValues } from '../formContext';
import { useBusyWarnings } from './useBusyWarnings';

export function TeamField(): ReactElement {
  const { production, editForm } = useChangeForm();
  const team = useFormValues('dresserIds', 'teamSize', 'isSelfChange');
  const busyWarnings = useBusyWarnings('dresser');
  const dresserCount = team.dresserIds.length;
  return (
    <>
      <RecordPicker
        label={CHANGE_FIELDS.dresserIds.label}
        type="dresser"
        isMultiple
        records={listPresentDressers(production)}
        warningsById={busyWarnings}
        selectedIds={team.dresserIds}
        onChange={(ids) => editForm(setTeam(ids))}
      />
      {getStaffingProblem(team) === 'shortHanded' && (
        <Row wraps spreads gap="none">
          <Text variant="caption" color="muted">
            {`Planned with ${team.teamSize} dressers.`}
          </Text>
          <Chip
            label={`${dresserCount} ${dresserCount === 1 ? 'is' : 'are'} enough`}
            onPress={() => editForm(acceptSmallerTeam)}
          />
        </Row>
      )}
    </>
  );
}

export function SelfChangeSwitch(): ReactElement {
  const { editForm } = useChangeForm();
  const { isSelfChange } = useFormValues('isSelfChange');
  return (
    <SwitchRow
      label={CHANGE_FIELDS.isSelfChange.label}
      value={isSelfChange}
      onChange={(value) => editForm(setSelfChange(value))}
    />
  );
}
