import * as v from 'valibot';
import { STEP_ID_LENGTH } from '../steps';

/** The part of format 1 that this migration reads. Everything else passes through to validation. */
const changeV1Schema = v.looseObject({
  dresserIds: v.array(v.string()),
  steps: v.array(v.looseObject({ id: v.string() })),
  attempts: v.array(v.looseObject({ steps: v.array(v.looseObject({ stepId: v.nullable(v.string()) })) })),
});
const documentV1Schema = v.looseObject({ changes: v.array(changeV1Schema) });

function migrateChange(change: v.InferOutput<typeof changeV1Schema>): object {
  const stepIds = new Map<string | null, string>(
    change.steps.map((step, index) => [step.id, String(index + 1).padStart(STEP_ID_LENGTH, '0')]),
  );
  return {
    ...change,
    teamSize: change.dresserIds.length,
    steps: change.steps.map((step) => ({ ...step, id: stepIds.get(step.id) })),
    attempts: change.attempts.map((attempt) => ({
      ...attempt,
      steps: attempt.steps.map((step) => ({ ...step, stepId: stepIds.get(step.stepId) ?? null })),
    })),
  };
}

/** Adds areas, walks and team sizes. Shorter step ids leave a document at the size limit room to grow. */
export function migrateToVersion2(json: unknown): object {
  const source = v.parse(documentV1Schema, json, { abortEarly: true });
  return { ...source, schemaVersion: 2, areas: [], walks: [], changes: source.changes.map(migrateChange) };
}
