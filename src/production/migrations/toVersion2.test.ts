import { omit } from 'es-toolkit/object';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { context, editChange, listIds } from '../../../test/support/builders';
import { duplicateProduction } from '../../edits/productions';
import { readDocument } from '../document';
import { assertStorable } from '../integrity';
import { MAX_DOCUMENT_BYTES } from '../limits';

// Written by format 1. Every later version must open it, so never edit it.
const documentV1 = JSON.parse(readFileSync('test/fixtures/schema-1/backup.json', 'utf8'));

/** Replaces step ids, which the migration shortens, with step indexes. */
function indexSteps(change) {
  const stepIds = listIds(change.steps);
  return {
    ...change,
    steps: change.steps.map((step) => omit(step, ['id'])),
    attempts: change.attempts.map((attempt) => ({
      ...attempt,
      steps: attempt.steps.map((step) => ({ ...step, stepId: stepIds.indexOf(step.stepId) })),
    })),
  };
}

test('a format 1 document opens whole', () => {
  const { production } = readDocument(documentV1);
  expect({ ...production, changes: production.changes.map(indexSteps) }).toMatchObject({
    ...documentV1,
    schemaVersion: 2,
    changes: documentV1.changes.map(indexSteps),
  });
});

test('a format 1 team is the planned team', () => {
  expect(readDocument(documentV1).production.changes[0].teamSize).toBe(2);
});

function buildLargestDocumentV1(createChange) {
  const source = { ...documentV1, changes: [] };
  const countFreeBytes = () => MAX_DOCUMENT_BYTES - Buffer.byteLength(JSON.stringify(source));
  const createNumberedChange = (index) => ({
    ...documentV1.changes[0],
    attempts: [],
    ...createChange(),
    id: randomUUID(),
    cueOrder: 1000 + index,
  });
  const changeCount = Math.floor(
    countFreeBytes() / (Buffer.byteLength(JSON.stringify(createNumberedChange(0))) + 1),
  );
  source.changes = Array.from({ length: changeCount }, (_, index) => createNumberedChange(index));
  let freeByteCount = countFreeBytes();
  for (const change of source.changes) {
    const padding = 'x'.repeat(Math.min(freeByteCount, 100));
    change.notes += padding;
    freeByteCount -= padding.length;
  }
  expect(countFreeBytes()).toBe(0);
  return source;
}

test.each([
  [
    'steps',
    () => ({
      steps: Array.from({ length: 50 }, () => ({ id: randomUUID(), description: 'Hat', durationSec: 1 })),
    }),
  ],
  ['notes', () => ({ steps: [], status: 'draft', notes: '衣'.repeat(900) })],
])('a format 1 document filled to the size limit with %s can still grow', (_, createChange) => {
  const { production } = readDocument(buildLargestDocumentV1(createChange));
  const edited = editChange(production, 0, { section: 'Act 1' });
  expect(() =>
    assertStorable(duplicateProduction(edited, 'Copy', { ...context, createId: randomUUID })),
  ).not.toThrow();
});

test('a stored team above the limit opens and stays editable', () => {
  const dressers = Array.from({ length: 30 }, (_, index) => ({
    id: `dresser-${index}`,
    name: `Dresser ${index}`,
  }));
  const changes = [{ ...documentV1.changes[0], dresserIds: listIds(dressers) }];
  const { production } = readDocument({ ...documentV1, dressers, changes });
  expect(editChange(production, 0, { windowStartSec: 1 }).changes[0].dresserIds).toHaveLength(30);
});
