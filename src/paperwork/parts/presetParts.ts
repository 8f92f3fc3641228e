import { partition, sortBy } from 'es-toolkit/array';
import { formatCount, joinParts } from '../../format/text';
import type { Production } from '../../production/schema';
import { listFirstChanges, listPieces, listPresets } from '../../schedule/costumes';
import { appendToGroup } from '../../schedule/grouping';
import type { SheetScope } from '../sheetScope';
import { assignCarries, type AssignedCarry } from '../tracks/carryAssignment';
import type { PartContent, SheetRow } from './sheetRows';
import {
  createCarryRow,
  createPresetRow,
  createTopOfShowRow,
  getLookName,
  UNASSIGNED_CARRIES_HEADING,
} from './taskRows';

function buildPresetsPart(production: Production, scope: SheetScope): PartContent {
  const scopeChanges = new Set(scope.changes);
  const presets = listPresets(production).filter(({ use }) => scopeChanges.has(use));
  const rowsByStationId = new Map<string | null, SheetRow[]>();
  for (const preset of presets)
    appendToGroup(rowsByStationId, preset.use.stationId, createPresetRow(production, preset));
  const carries = assignCarries(production).filter(
    ({ trip, use }) => scopeChanges.has(use) || (trip !== null && trip.dresserId === scope.filter?.id),
  );
  const [assigned, unassigned] = partition(carries, ({ trip }) => trip !== null);
  const createRow = (carry: AssignedCarry): SheetRow => createCarryRow(production, carry, null);
  return {
    listKey: 'presets',
    heading: 'Presets',
    subheading: joinParts([
      formatCount(presets.length, 'preset'),
      formatCount(carries.length, 'carry', 'carries'),
      unassigned.length > 0 && `${unassigned.length} with nobody`,
    ]),
    readerId: null,
    groups: [
      ...production.stations.map(({ id, name, locationNote }) => ({
        heading: joinParts([name, locationNote]),
        rows: rowsByStationId.get(id) ?? [],
      })),
      { heading: 'No station', rows: rowsByStationId.get(null) ?? [] },
      {
        heading: 'Top of show',
        rows: listFirstChanges(production.changes)
          .filter((change) => scopeChanges.has(change))
          .map((change) => createTopOfShowRow(production, change)),
      },
      { heading: UNASSIGNED_CARRIES_HEADING, rows: unassigned.map(createRow) },
      { heading: 'Carries', rows: sortBy(assigned, [({ trip }) => trip?.startSec]).map(createRow) },
    ],
  };
}

function buildCheckInPart(production: Production, scope: SheetScope): PartContent {
  const rowsByPerformerId = new Map<string, SheetRow[]>();
  for (const look of production.looks) {
    const pieces = listPieces(look);
    appendToGroup(rowsByPerformerId, look.performerId, {
      kind: 'checkIn',
      key: look.id,
      name: getLookName(production, look.id),
      pieces: pieces.length === 0 ? ['Whole look'] : pieces,
    });
  }
  const scopePerformerIds = new Set(scope.changes.map((change) => change.performerId));
  return {
    listKey: 'check-in',
    heading: 'Check-in',
    subheading: 'Tick each piece at every show',
    readerId: null,
    groups: production.performers
      .filter(({ id }) => scope.filter === null || scope.filter.id === id || scopePerformerIds.has(id))
      .map(({ id, name }) => ({ heading: name, rows: rowsByPerformerId.get(id) ?? [] })),
  };
}

export function listPresetParts(production: Production, scope: SheetScope): PartContent[] {
  return [buildPresetsPart(production, scope), buildCheckInPart(production, scope)];
}
