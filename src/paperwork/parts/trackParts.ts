import { formatCount, joinParts } from '../../format/text';
import { findRecord, getRecordName, getRecords, listPresentDressers } from '../../production/records';
import type { Production } from '../../production/schema';
import { getResourceIds, type ResourceType } from '../../schedule/schedule';
import type { SheetScope } from '../sheetScope';
import { getReaderId } from '../stepText';
import { buildTrack, type Track, type TrackStop } from '../tracks/track';
import type { TrackOwner } from '../tracks/trackOrder';
import { describeGap, describeMove } from '../tracks/transition';
import { findUnassignedWork } from '../tracks/unassignedWork';
import {
  createChangeRow,
  groupChangeRows,
  groupChangesBySection,
  type PartContent,
  type SheetRow,
} from './sheetRows';
import { createCarryRow, createDeliveryRow, createPresetRow, UNASSIGNED_CARRIES_HEADING } from './taskRows';

const BEFORE_SHOW_HEADING = 'Before the show';
const DURING_SHOW_HEADING = 'During the show';

function listStopRows(production: Production, stop: TrackStop, owner: TrackOwner): SheetRow[] {
  const { change, delivery, carries, transition } = stop;
  const isStation = owner.type === 'station';
  const nextText = transition ? `Next: ${describeGap(production, transition)}` : 'Last change';
  const rows = [
    { ...createChangeRow(change), nextText: isStation ? '' : nextText },
    ...carries.map((carry) => createCarryRow(production, carry, owner.id)),
  ];
  // The move starts from wherever the last carry ends.
  if (transition) rows[rows.length - 1].moveText = describeMove(production, transition);
  return delivery && (isStation || !delivery.trip)
    ? [createDeliveryRow(production, delivery), ...rows]
    : rows;
}

/** Formats "18 changes · 2 not approved · 3 carries". */
export function summarizeTrack({ stops, openingCarries }: Track): string {
  const draftCount = stops.filter(({ change }) => change.status === 'draft').length;
  const carryCount = stops.reduce((count, stop) => count + stop.carries.length, openingCarries.length);
  return joinParts([
    formatCount(stops.length, 'change'),
    draftCount > 0 && `${draftCount} not approved`,
    carryCount > 0 && formatCount(carryCount, 'carry', 'carries'),
  ]);
}

function describeOwner(production: Production, { type, id }: TrackOwner): string {
  if (type === 'performer') return findRecord(production, type, id)?.role ?? '';
  if (type === 'station') return findRecord(production, type, id)?.locationNote ?? '';
  return '';
}

export function buildTrackPart(production: Production, owner: TrackOwner): PartContent {
  const track = buildTrack(production, owner);
  const presetRows = track.presets.map((preset) => createPresetRow(production, preset));
  const openingRows = track.openingCarries.map((carry) => createCarryRow(production, carry, owner.id));
  const sectionGroups = groupChangesBySection(production, track.stops, (stop) => stop.change).map(
    ({ section, items }) => ({
      heading: section,
      rows: items.flatMap((stop) => listStopRows(production, stop, owner)),
    }),
  );
  const [firstGroup = { heading: '', rows: [] }, ...laterGroups] = sectionGroups;
  return {
    listKey: owner.id,
    isTrack: true,
    heading: getRecordName(production, owner.type, owner.id),
    subheading: joinParts([describeOwner(production, owner), summarizeTrack(track)]),
    readerId: getReaderId(owner),
    groups: [
      { heading: BEFORE_SHOW_HEADING, rows: presetRows },
      { heading: firstGroup.heading || DURING_SHOW_HEADING, rows: [...openingRows, ...firstGroup.rows] },
      ...laterGroups,
    ],
  };
}

/** The changes and carries that are on no track of `type`, so that none is left off the sheet. */
function buildUnassignedPart(production: Production, scope: SheetScope, type: ResourceType): PartContent {
  const { changes, carries } = findUnassignedWork(production, scope, type);
  return {
    listKey: `no ${type}`,
    heading: `No ${type}`,
    subheading: joinParts([
      changes.length > 0 && formatCount(changes.length, 'change'),
      carries.length > 0 && formatCount(carries.length, 'carry', 'carries'),
    ]),
    readerId: null,
    groups: [
      ...groupChangeRows(production, changes),
      {
        heading: UNASSIGNED_CARRIES_HEADING,
        rows: carries.map((carry) => createCarryRow(production, carry, null)),
      },
    ],
  };
}

/** A filter chooses which tracks are printed. It never shortens one. */
export function listTrackParts(production: Production, scope: SheetScope, type: ResourceType): PartContent[] {
  const { filter } = scope;
  const selectedIds = new Set(
    filter?.type === type ? [filter.id] : scope.changes.flatMap((change) => getResourceIds(change, type)),
  );
  const owners = type === 'dresser' ? listPresentDressers(production) : getRecords(production, type);
  const records = owners.filter(({ id }) => filter === null || selectedIds.has(id));
  return [
    ...records.map(({ id }) => buildTrackPart(production, { type, id })),
    buildUnassignedPart(production, scope, type),
  ];
}
