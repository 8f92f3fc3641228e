import { approveChanges, listApprovableDrafts } from '../../src/edits/approval';
import { saveChange } from '../../src/edits/changes';
import { createProduction } from '../../src/edits/productions';
import { addRecordsFromText } from '../../src/edits/recordResolver';
import { findRecordByName, getRecords } from '../../src/production/records';
import { applyImport } from '../../src/spreadsheet/import/applyImport';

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
  return applyImport(
    createProduction({ title, venue: '' }, context),
    { changes: proposed, problems: [], skippedRows: [] },
    context,
  );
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
