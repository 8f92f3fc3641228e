import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { listRecordOptions } from '../../components/pickerOptions';
import { usePicker } from '../../components/usePicker';
import type { Production } from '../../production/schema';
import { getConflicts } from '../../schedule/conflicts';
import { Button, ButtonRow } from '../../ui/Button';

export function DresserPlanButtons({ production }: { production: Production }): ReactElement | null {
  const navigation = useRootNavigation();
  const picker = usePicker();
  if (production.dressers.length === 0) return null;
  const hasDresserConflict = getConflicts(production).groups.some(
    (group) => group.resourceType === 'dresser',
  );

  async function pickAbsentDresser(): Promise<void> {
    const absentId = await picker.pickOption({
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
