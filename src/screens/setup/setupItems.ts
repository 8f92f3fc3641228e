import { listNearTwinPairs } from '../../edits/mergeRecords';
import { formatList, joinParts } from '../../format/text';
import { getRecordName, getRecords } from '../../production/records';
import type { Look, NamedRecord, Production, RecordType } from '../../production/schema';
import { appendToGroup } from '../../schedule/grouping';
import { countChangesByRecordId, listAreaPairs, type AreaPair } from '../../schedule/recordUsage';

/** Sides are listed under the stations. */
export type ListedType = Exclude<RecordType, 'area'>;

export type RecordItem = {
  type: 'record';
  recordType: RecordType;
  record: NamedRecord;
  detail: string;
  changeCount: number;
};

export type SetupItem = { key: string } & (
  | RecordItem
  | { type: 'heading'; title: string }
  | { type: 'nearTwins'; records: [NamedRecord, NamedRecord] }
  | { type: 'walk'; title: string; pair: AreaPair; pairIndex: number }
  | { type: 'addArea'; label: string }
);

function describeDetails(production: Production, record: NamedRecord): string {
  if ('role' in record) return record.role;
  if ('isOut' in record) return record.isOut ? 'Out' : '';
  if ('garmentNotes' in record) return joinParts(record.garmentNotes.split('\n'), ', ');
  if ('capacity' in record)
    return joinParts([
      getRecordName(production, 'area', record.areaId),
      record.capacity > 1 && `Holds ${record.capacity}`,
      record.locationNote,
    ]);
  const stations = production.stations.filter((station) => station.areaId === record.id);
  return stations.length === 0 ? '' : `Has ${formatList(stations, (station) => station.name)}`;
}

export function describeAreaPair(production: Production, { areaIds }: AreaPair): string {
  return areaIds.map((id) => getRecordName(production, 'area', id)).join(' to ');
}

function createHeading(key: string, title: string): SetupItem {
  return { key, type: 'heading', title };
}

function listRecordItems(production: Production, recordType: RecordType): SetupItem[] {
  const changeCounts = countChangesByRecordId(production, recordType);
  const createItem = (record: NamedRecord): SetupItem => ({
    key: record.id,
    type: 'record',
    recordType,
    record,
    detail: describeDetails(production, record),
    changeCount: changeCounts.get(record.id) ?? 0,
  });
  const twinItems = listNearTwinPairs(production, recordType).map((records): SetupItem => ({
    key: `twins ${records[0].id}`,
    type: 'nearTwins',
    records,
  }));
  if (recordType !== 'look') return [...twinItems, ...getRecords(production, recordType).map(createItem)];

  const looksByPerformerId = new Map<string, Look[]>();
  for (const look of production.looks) appendToGroup(looksByPerformerId, look.performerId, look);
  return twinItems.concat(
    production.performers.flatMap(({ id, name }) => {
      const looks = looksByPerformerId.get(id);
      return looks ? [createHeading(id, name), ...looks.map(createItem)] : [];
    }),
  );
}

/** Until a side exists, one button stands for sides and walks. */
function listVenueItems(production: Production): SetupItem[] {
  const createAddItem = (label: string): SetupItem => ({ key: 'addArea', type: 'addArea', label });
  if (production.areas.length === 0)
    return production.stations.length === 0 ? [] : [createAddItem('Add sides and walks')];
  const walkItems = listAreaPairs(production).map((pair, pairIndex): SetupItem => ({
    key: pair.areaIds.join(' '),
    type: 'walk',
    title: describeAreaPair(production, pair),
    pair,
    pairIndex,
  }));
  return [
    createHeading('areas', 'Sides'),
    ...listRecordItems(production, 'area'),
    createAddItem('Add side'),
    ...(walkItems.length > 0 ? [createHeading('walks', 'Walks, the same both ways'), ...walkItems] : []),
  ];
}

export function listSetupItems(production: Production, type: ListedType): SetupItem[] {
  return [...listRecordItems(production, type), ...(type === 'station' ? listVenueItems(production) : [])];
}
