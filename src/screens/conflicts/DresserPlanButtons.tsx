import type { ReactElement } from 'react';
import { getConflicts } from '../../production/conflicts';
import type { Production } from '../../production/schema';
import { Button, ButtonRow } from '../../ui/Button';
import { useDialogs } from '../../ui/useDialogs';
import { useRootNavigation } from '../routes';
import { listRecordOptions } from '../shared/pickerOptions';

export function DresserPlanButtons({ production }: { production: Production }): ReactElement | null {
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  if (production.dressers.length === 0) return null;
  const hasDresserConflict = getConflicts(production).groups.some(
    (group) => group.resourceType === 'dresser',
  );

  async function pickAbsentDresser(): Promise<void> {
    const absentId = await dialogs.pickOption({
      title: 'Who is out?',
      options: listRecordOptions(production.dressers),
    });
    if (absentId !== undefined) navigation.navigate('DresserPlan', { absentId });
  }

  return (
    <ButtonRow>
      <Button grows label="A dresser is out" onPress={pickAbsentDresser} />
      {hasDresserConflict && (
        <Button
          grows
          variant="primary"
          label="Fix dresser conflicts"
          onPress={() => navigation.navigate('DresserPlan', {})}
        />
      )}
    </ButtonRow>
  );
}
