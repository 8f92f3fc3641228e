import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProduction } from '../../store/storeHooks';
import { Button, ButtonRow } from '../../ui/Button';
import { ActionBar } from '../../ui/Footer';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { SPACE } from '../../ui/theme';
import { RecordPane } from './RecordPane';
import { listSetupItems, type ListedType } from './setupItems';
import { SetupList } from './SetupList';
import { useSetupCommands } from './useSetupCommands';

const TYPE_LABELS: Record<ListedType, string> = {
  performer: 'Performers',
  look: 'Looks',
  station: 'Stations',
  dresser: 'Dressers',
};

export function SetupTab(): ReactElement {
  const production = useProduction();
  const commands = useSetupCommands();
  const isWide = useIsWide();
  const [type, setType] = useState<ListedType>('performer');
  const [selectedId, setSelectedId] = useState('');
  const items = listSetupItems(production, type);
  const recordItems = items.filter((item) => item.type === 'record');
  const selectedItem = isWide
    ? (recordItems.find((item) => item.key === selectedId) ?? recordItems.at(0))
    : undefined;

  const main = (
    <>
      <View style={styles.header}>
        <SegmentedControl
          label="People & Places"
          labelsByValue={TYPE_LABELS}
          value={type}
          onChange={setType}
        />
      </View>
      <SetupList
        type={type}
        items={items}
        commands={commands}
        selectedId={selectedItem?.key}
        onPressRecord={isWide ? (item) => setSelectedId(item.record.id) : commands.editRecord}
      />
      <ActionBar>
        <ButtonRow>
          <Button
            grows
            icon="clipboard-outline"
            label="Paste names"
            onPress={() => commands.pasteNames(type)}
          />
          <Button
            grows
            variant="primary"
            icon="add"
            label={`Add ${type}`}
            onPress={() => commands.addRecord(type)}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );

  return (
    <SplitView
      main={main}
      side={selectedItem && <RecordPane production={production} item={selectedItem} commands={commands} />}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
