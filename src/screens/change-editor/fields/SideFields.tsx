import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatOptionalClock } from '../../../format/showClock';
import { CHANGE_FIELDS } from '../../../production/changeFields';
import { findRecord } from '../../../production/records';
import type { ChangeFields, Production } from '../../../production/schema';
import { getPerformerWalks } from '../../../schedule/walks';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useChangeForm, useFormValues } from '../formContext';
import { SingleRecordPicker } from './SingleRecordPicker';

const SIDE_FIELDS = ['exitAreaId', 'entranceAreaId'] as const;

type Route = Pick<ChangeFields, 'exitAreaId' | 'stationId' | 'entranceAreaId'>;

function describeWalks(production: Production, route: Route): string {
  const station = findRecord(production, 'station', route.stationId);
  if (!station || (route.exitAreaId === null && route.entranceAreaId === null))
    return 'The walks to the station and back come out of the window.';
  if (station.areaId === null)
    return `No walk is counted until ${station.name} has a side. Give it one in Setup.`;
  const { walkInSec, walkOutSec } = getPerformerWalks(production, route);
  const advice = walkInSec === null || walkOutSec === null ? ' Time the walks in Setup.' : '';
  return `Walk to ${station.name}: ${formatOptionalClock(walkInSec, 'not timed')}. Walk to the entrance: ${formatOptionalClock(walkOutSec, 'not timed')}.${advice}`;
}

/** In a production that has named no sides, the fields wait behind a button. */
export function SideFields(): ReactElement {
  const { production, editForm } = useChangeForm();
  const route = useFormValues('exitAreaId', 'stationId', 'entranceAreaId');
  const [isRequested, setIsRequested] = useState(false);
  if (!isRequested && production.areas.length === 0) {
    return (
      <Button
        variant="plain"
        icon="add"
        label="Exit and entrance sides"
        onPress={() => setIsRequested(true)}
        style={styles.button}
      />
    );
  }
  return (
    <>
      {SIDE_FIELDS.map((field) => (
        <SingleRecordPicker
          key={field}
          label={CHANGE_FIELDS[field].label}
          type="area"
          records={production.areas}
          selectedId={route[field]}
          onChange={(id) => editForm((values) => ({ ...values, [field]: id }))}
        />
      ))}
      <Text variant="caption" color="muted">
        {describeWalks(production, route)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingLeft: 0 } });
