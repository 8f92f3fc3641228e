import { approveChanges } from '../../src/edits/approval';
import { saveChange } from '../../src/edits/changes';
import { appendNamedChanges } from '../../src/edits/namedChanges';
import { createProduction } from '../../src/edits/productions';
import { addRecordsFromText, createRecordResolver } from '../../src/edits/recordResolver';
import { listApprovableDrafts } from '../../src/production/completeness';
import { findRecordByName, getRecords } from '../../src/production/records';

let lastId = 0;
export const context = { now: '2027-01-08T19:30:00.000Z', createId: () => `id-${(lastId += 1)}` };

/**
 * Builds a production from partial changes that refer to records by name. The defaults are complete
 * and do not overlap. A step may be given as just its duration.
 */
export function buildProduction(changes = [{}], title = 'Test show') {
  const proposed = changes.map(({ steps = [20], ...fields }, index) => ({
    cueLabel: `QC ${index + 1}`,
    cueOrder: index + 1,
    windowStartSec: (600 + index * 120) % 36_000,
    windowLengthSec: 60,
    performer: `Performer ${index + 1}`,
    fromLook: '',
    toLook: '',
    station: 'SR',
    dressers: ['Kim'],
    notes: '',
    steps: steps.map((step, stepIndex) =>
      step?.description ? step : { description: `Action ${stepIndex + 1}`, durationSec: step },
    ),
    ...fields,
  }));
  return appendNamedChanges(createProduction({ title, venue: '' }, context), proposed, context);
}

/** Sets up places by name, as in `{ stations: { Booth: { area: 'SL', capacity: 2 } }, walks: { 'SL|SR': 14 } }`. */
export function setVenue(production, { stations = {}, walks = {} }) {
  const resolver = createRecordResolver(production, context);
  const resolveAreaId = (name) => resolver.resolveId('area', name);
  const stationFields = Object.entries(stations).map(([name, { area, capacity = 1 }]) => ({
    id: resolver.resolveId('station', name),
    areaId: area ? resolveAreaId(area) : null,
    capacity,
  }));
  const resolvedWalks = Object.entries(walks).map(([names, durationSec]) => ({
    areaIds: names.split('|').map(resolveAreaId),
    durationSec,
  }));
  const next = resolver.getProduction();
  return {
    ...next,
    walks: resolvedWalks,
    stations: next.stations.map((station) => ({
      ...station,
      ...stationFields.find(({ id }) => id === station.id),
    })),
  };
}

export function approveAll(production) {
  return approveChanges(production, listApprovableDrafts(production.changes), context);
}

export function editChange(production, index, fields) {
  return saveChange(production, { ...production.changes[index], ...fields }, context);
}

export function addRecords(production, type, ...names) {
  return addRecordsFromText(production, type, names.join('\n'), production.performers[0]?.id, context);
}

export function getRecordId(production, type, name) {
  return findRecordByName(getRecords(production, type), name).id;
}

export function listLabels(changes) {
  return changes.map((change) => change.cueLabel);
}

export function listIds(items) {
  return items.map((item) => item.id);
}

/** Replaces each id with its order of first appearance, so that a copy equals its original. */
export function normalizeIds(production) {
  const numbersById = new Map();
  return JSON.parse(
    JSON.stringify(production).replace(/"id-\d+"/g, (id) => {
      if (!numbersById.has(id)) numbersById.set(id, numbersById.size);
      return numbersById.get(id);
    }),
  );
}
