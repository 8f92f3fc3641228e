import * as v from 'valibot';
import { fieldSchemas } from '../production/fieldSchemas';
import type { Production, Walk } from '../production/schema';
import { getWalkSec } from '../schedule/walks';

/** Parses the typed seconds of a walk. An empty field is null, and other text NaN, which the range rejects. */
export const walkFormSchema = v.object({
  durationSec: v.pipe(
    v.string(),
    v.trim(),
    v.transform((text) => (text === '' ? null : Number(text))),
    v.nullable(fieldSchemas.walkSec),
  ),
});

/** Sets the time between two areas. A null `durationSec` clears it. No change returns to draft. */
export function setWalk(
  production: Production,
  areaIds: Walk['areaIds'],
  durationSec: number | null,
): Production {
  if (areaIds[0] === areaIds[1] || getWalkSec(production, ...areaIds) === durationSec) return production;
  const others = production.walks.filter((walk) => !areaIds.every((id) => walk.areaIds.includes(id)));
  return { ...production, walks: durationSec === null ? others : [...others, { areaIds, durationSec }] };
}
