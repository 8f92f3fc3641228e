import type { ReactElement } from 'react';
import { useOpenChange } from '../../commands/useOpenChange';
import { ChangeCard } from '../../components/ChangeCard';
import { describeUsage } from '../../edits/recordEdits';
import { listChangesUsing } from '../../production/records';
import type { Production } from '../../production/schema';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { RecordActions, type RecordAction } from './RecordActions';
import type { RecordItem } from './setupItems';
import type { SetupCommands } from './useSetupCommands';

type Props = { production: Production; item: RecordItem; commands: SetupCommands };

/** On a wide screen, the selected record with its actions and the changes that use it. */
export function RecordPane({ production, item, commands }: Props): ReactElement {
  const openChange = useOpenChange();
  const { recordType, record, detail, changeCount } = item;
  const editAction: RecordAction = {
    label: 'Edit',
    icon: 'pencil-outline',
    run: () => commands.editRecord(item),
  };
  return (
    <List
      data={listChangesUsing(production, recordType, record.id)}
      keyExtractor={(change) => change.id}
      scrollResetKey={record.id}
      renderItem={({ item: change }) => (
        <ChangeCard production={production} change={change} onPress={openChange} />
      )}
      ListHeaderComponent={
        <Column gap="xs">
          <Text role="heading" variant="title">
            {record.name}
          </Text>
          {detail !== '' && <Text color="muted">{detail}</Text>}
          <RecordActions actions={[editAction, ...commands.listActions(production, item)]} />
          <SectionHeading>
            {changeCount === 0 ? 'Not used by any change' : describeUsage(changeCount)}
          </SectionHeading>
        </Column>
      }
    />
  );
}
