import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import { formatFlag } from './changeRows';

/** `widths` are in characters, by heading. */
type RecordSheet = { name: string; widths: Record<string, number>; rows: (string | number)[][] };

export function buildRecordSheets(production: Production): RecordSheet[] {
  const getAreaName = (id: string | null): string => getRecordName(production, 'area', id);
  return [
    {
      name: 'Stations',
      widths: { Station: 22, Side: 14, Holds: 8, 'Location note': 50 },
      rows: production.stations.map(({ name, areaId, capacity, locationNote }) => [
        name,
        getAreaName(areaId),
        capacity,
        locationNote,
      ]),
    },
    {
      name: 'Walks',
      widths: { From: 16, To: 16, Seconds: 10 },
      rows: production.walks.map(({ areaIds, durationSec }) => [...areaIds.map(getAreaName), durationSec]),
    },
    {
      name: 'Looks',
      widths: { Actor: 20, Look: 26, Pieces: 50 },
      rows: production.looks.map(({ performerId, name, garmentNotes }) => [
        getRecordName(production, 'performer', performerId),
        name,
        garmentNotes,
      ]),
    },
    {
      name: 'Performers',
      widths: { Actor: 20, Role: 50 },
      rows: production.performers.map(({ name, role }) => [name, role]),
    },
    {
      name: 'Dressers',
      widths: { Dresser: 20, Out: 8 },
      rows: production.dressers.map(({ name, isOut }) => [name, formatFlag(isOut)]),
    },
    { name: 'Sides', widths: { Side: 20 }, rows: production.areas.map(({ name }) => [name]) },
  ];
}
