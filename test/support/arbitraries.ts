import * as fc from 'fast-check';
import { setStatus } from '../../src/edits/approval';
import { deleteChanges, saveChange } from '../../src/edits/changes';
import { copyChangeFields, copyToPerformers } from '../../src/edits/copying';
import { moveChange } from '../../src/edits/cueOrder';
import { renameProduction } from '../../src/edits/productions';
import { createRecord, deleteRecord, saveRecord } from '../../src/edits/recordEdits';
import { shiftWindows } from '../../src/edits/shift';
import { getRecords, RECORD_TYPES } from '../../src/production/records';
import { SELF_OWNER_ID } from '../../src/production/schema';
import { applyMeasuredDurations, createAttempt, setAttempts } from '../../src/rehearsal/attempts';
import { buildProduction, listIds } from './builders';

/** Text that tends to break CSV, HTML, formulas or name matching. */
export const specialText = fc
  .array(
    fc.constantFrom(
      '=',
      '+',
      '-',
      '@',
      "'",
      '"',
      ',',
      '&',
      '/',
      ' and ',
      '→',
      '<b>',
      'Zoë',
      '衣装',
      '🎭',
      'TBC',
      'Act 1',
      '(8s)',
      '\t',
      '\n',
      '5',
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((parts) => parts.join('').trim() || 'x');

const defineOptional = (arbitrary) => fc.option(arbitrary, { freq: 8 });

const changeArbitrary = fc.record({
  cueLabel: specialText,
  windowStartSec: defineOptional(fc.nat(120)),
  windowLengthSec: defineOptional(fc.integer({ min: 1, max: 60 })),
  performer: fc.constantFrom('Ada', 'Bo', '=Cy'),
  fromLook: fc.constantFrom('', 'Maid', 'A → B'),
  toLook: fc.constantFrom('', 'Queen', '-'),
  station: fc.constantFrom('', 'SR', 'SL', 'TBC'),
  dressers: fc.shuffledSubarray(['Kim', '@Sam', 'Lee, Jo & Co']),
  notes: fc.oneof(fc.constant(''), specialText),
  steps: fc.array(
    fc.record({ description: specialText, durationSec: defineOptional(fc.integer({ min: 1, max: 40 })) }),
    { maxLength: 4 },
  ),
});

export function defineProduction(maxChangeCount = 12) {
  return fc
    .array(changeArbitrary, { minLength: 1, maxLength: maxChangeCount, size: 'max' })
    .map((changes) => buildProduction(changes));
}

const pickItem = (items, number) => items[number % items.length];

const CHANGE_EDITS = {
  setCueOrder: (production, change, { number }, context) =>
    saveChange(production, { ...change, cueOrder: number % 15 }, context),
  setLabel: (production, change, { text }, context) =>
    saveChange(production, { ...change, cueLabel: text.repeat(3) }, context),
  deleteStep: (production, change, _, context) =>
    saveChange(production, { ...change, steps: change.steps.slice(1) }, context),
  setLook: (production, change, { number }, context) =>
    saveChange(production, { ...change, toLookId: pickItem(production.looks, number)?.id ?? null }, context),
  duplicate: (production, change, _, context) =>
    saveChange(production, copyChangeFields(production, change, context.createId), context),
  copyToPerformers: (production, change, _, context) =>
    copyToPerformers(production, change, listIds(production.performers), context),
  takeTurn: (production, change, { number }, context) =>
    saveChange(production, { ...change, waitSec: number }, context),
  setExitArea: (production, change, { number }, context) =>
    saveChange(
      production,
      { ...change, exitAreaId: pickItem(production.areas, number)?.id ?? null },
      context,
    ),
  shareSteps(production, change, { number }, context) {
    const steps = change.steps.map((step, index) => ({
      ...step,
      ownerId: pickItem([SELF_OWNER_ID, ...change.dresserIds], number + index),
      isWithPrevious: true,
    }));
    return saveChange(production, { ...change, steps }, context);
  },
  approve: (production, change, _, context) => setStatus(production, [change.id], 'approved', context),
  delete: (production, change) => deleteChanges(production, [change.id]),
  move: (production, change, { number }) =>
    moveChange(production, production.changes.indexOf(change), number % production.changes.length),
  recordAttempt: (production, change, { number }, context) =>
    setAttempts(production, change.id, [
      ...change.attempts,
      createAttempt(
        change,
        change.steps.map((_, index) => (index + 1) * number * 100),
        context.now,
      ),
    ]),
  applyAttempt: (production, change, _, context) =>
    applyMeasuredDurations(production, change, 'slowestSec', context),
};

const PRODUCTION_EDITS = {
  rename: (production, { text }) => renameProduction(production, { title: text, venue: text }),
  shift: (production, { number }, context) =>
    shiftWindows(production, listIds(production.changes), number - 30, context),
  addRecord: (production, { type, text, number }, context) =>
    saveRecord(
      production,
      type,
      createRecord(type, context.createId(), text, pickItem(production.performers, number)?.id),
      context,
    ),
  markDresserOut(production, { number }, context) {
    const dresser = pickItem(production.dressers, number);
    return dresser ? saveRecord(production, 'dresser', { ...dresser, isOut: true }, context) : production;
  },
  deleteRecord: (production, { type, number }, context) =>
    deleteRecord(production, type, pickItem(getRecords(production, type), number)?.id, context),
  reassignLook(production, { index, number }, context) {
    const look = pickItem(production.looks, index);
    return look
      ? saveRecord(
          production,
          'look',
          { ...look, performerId: pickItem(production.performers, number).id },
          context,
        )
      : production;
  },
};

/** A printable description of an edit. Some are invalid and must be rejected. */
export const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(CHANGE_EDITS), ...Object.keys(PRODUCTION_EDITS)),
  type: fc.constantFrom(...RECORD_TYPES),
  index: fc.nat(50),
  number: fc.nat(200),
  text: specialText,
});

export function createEdit(command) {
  return (production, context) => {
    if (command.name in PRODUCTION_EDITS) return PRODUCTION_EDITS[command.name](production, command, context);
    const change = pickItem(production.changes, command.index);
    return change ? CHANGE_EDITS[command.name](production, change, command, context) : production;
  };
}
