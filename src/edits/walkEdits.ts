import * as v from 'valibot';
import { fieldSchemas } from '../production/fieldSchemas';
import { WALK_RANGE } from '../production/limits';
import type { Production, Walk } from '../production/schema';
import { getWalkSec } from '../schedule/walks';

/** Returns null for an empty `text`, and NaN for one that is not a number. */
export function parseWalkText(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

export const walkFormSchema = v.object({
  durationText: v.pipe(
    v.string(),
    v.check((text) => v.is(v.nullable(fieldSchemas.walkSec), parseWalkText(text)), WALK_RANGE.message),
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
