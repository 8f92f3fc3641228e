import { groupBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RecordDialog } from '../../components/RecordDialog';
import { createRecord } from '../../edits/recordEdits';
import { getRecords } from '../../production/records';
import type { NamedRecord, Production, RecordType } from '../../production/schema';
import { useProduction } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { Button, ButtonRow } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ActionBar } from '../../ui/Footer';
import type { IconName } from '../../ui/Icon';
import { Column, useGutter } from '../../ui/layout';
import { List } from '../../ui/List';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PasteNamesDialog } from './PasteNamesDialog';
import { PerformerField } from './PerformerField';
import { RecordRow } from './RecordRow';

type ListedType = Exclude<RecordType, 'area'>;

const TYPE_LABELS: Record<ListedType, string> = {
  performer: 'Performers',
  look: 'Looks',
  station: 'Stations',
  dresser: 'Dressers',
};

const EMPTY_STATES: Record<ListedType, { icon: IconName; message: string }> = {
  performer: { icon: 'person-outline', message: 'Add everyone who has a quick change.' },
  look: { icon: 'shirt-outline', message: 'A look is one costume of one performer.' },
  station: { icon: 'location-outline', message: 'Add each booth, wing or crossover where changes happen.' },
  dresser: { icon: 'people-outline', message: 'Add the crew who run the changes.' },
};

/** Looks are grouped by performer. Other records stay in the order in which they were added. */
function listRecords(production: Production, type: RecordType): NamedRecord[] {
  if (type !== 'look') return getRecords(production, type);
  const looksByPerformerId = groupBy(production.looks, (look) => look.performerId);
  return production.performers.flatMap((performer) => looksByPerformerId[performer.id] ?? []);
}

export function SetupTab(): ReactElement {
  const production = useProduction();
  const showOverlay = useShowOverlay();
  const { createId } = useServices();
  const [type, setType] = useState<ListedType>('performer');
  const defaultPerformerId = production.performers.length === 1 ? production.performers[0].id : '';

  function editRecord(record: NamedRecord, isNew: boolean): void {
    void showOverlay<NamedRecord>((close) => (
      <RecordDialog type={type} record={record} canAddAnother={isNew} onClose={close}>
        {type === 'look' && <PerformerField />}
      </RecordDialog>
    ));
  }

  return (
    <Column grows gap="xs">
      <View style={{ paddingHorizontal: useGutter() }}>
        <SegmentedControl
          label="People & Places"
          labelsByValue={TYPE_LABELS}
          value={type}
          onChange={setType}
        />
      </View>
      <List
        data={listRecords(production, type)}
        keyExtractor={(record) => record.id}
        scrollResetKey={type}
        renderItem={({ item }) => (
          <RecordRow
            production={production}
            type={type}
            record={item}
            onEdit={() => editRecord(item, false)}
          />
        )}
        ListEmptyComponent={<EmptyState title={`No ${type}s yet`} {...EMPTY_STATES[type]} />}
      />
      <ActionBar>
        <ButtonRow>
          <Button
            grows
            icon="clipboard-outline"
            label="Paste names"
            onPress={() =>
              showOverlay((close) => (
                <PasteNamesDialog type={type} performerId={defaultPerformerId} onClose={close} />
              ))
            }
          />
          <Button
            grows
            variant="primary"
            icon="add"
            label={`Add ${type}`}
            onPress={() => editRecord(createRecord(type, createId(), '', defaultPerformerId), true)}
          />
        </ButtonRow>
      </ActionBar>
    </Column>
  );
}
