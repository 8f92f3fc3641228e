import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { listRecordOptions } from '../../components/pickerOptions';
import { usePicker } from '../../components/usePicker';
import { formatList } from '../../format/text';
import { listAbsentDresserNames, listPresentDressers } from '../../production/records';
import type { NamedRecord, Production } from '../../production/schema';
import { Button, ButtonRow } from '../../ui/Button';
import { Text } from '../../ui/Text';

export function AbsenceButtons({ production }: { production: Production }): ReactElement {
  const navigation = useRootNavigation();
  const picker = usePicker();
  const dressers = listPresentDressers(production);
  const absentNames = listAbsentDresserNames(production);
  const castIds = new Set(production.changes.map((change) => change.performerId));
  const performers = production.performers.filter(({ id }) => castIds.has(id));

  async function pickAbsentPerson(
    route: 'DresserPlan' | 'PerformerCover',
    people: readonly NamedRecord[],
  ): Promise<void> {
    const absentId = await picker.pickOption({ title: 'Who is out?', options: listRecordOptions(people) });
    if (absentId !== undefined) navigation.navigate(route, { absentId });
  }

  return (
    <>
      <ButtonRow>
        {dressers.length > 0 && (
          <Button grows label="A dresser is out" onPress={() => pickAbsentPerson('DresserPlan', dressers)} />
        )}
        {performers.length > 0 && (
          <Button
            grows
            label="A performer is out"
            onPress={() => pickAbsentPerson('PerformerCover', performers)}
          />
        )}
      </ButtonRow>
      {absentNames.length > 0 && (
        <Text variant="caption" color="muted" isCentered>
          {`Out until marked back in under Setup: ${formatList(absentNames)}`}
        </Text>
      )}
    </>
  );
}
