import { joinParts } from '../../format/text';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import type { ConflictPair } from '../../schedule/conflicts';
import { createTurnFix, listResourceFixes } from './conflictFixes';
import type { Fix } from './fix';
import { findTurnOrder } from './turnOrder';
import { findTurnShortfall } from './turnShortfall';

const NO_FIX_MESSAGES = { station: 'No other station is free.', dresser: 'Nobody else is free.' };

/** `changes` are those to draw, with the turns that `note` speaks of. */
export type ConflictAdvice = { note: string; changes: QuickChange[]; fixes: Fix[] };

function setsTurn(production: Production, { patches }: Fix): boolean {
  return patches.some(({ id, waitSec }) => waitSec !== findChange(production, id)?.waitSec);
}

/** With `needsDecision` no turn is offered, because it would only pass the conflict on to a neighbor. */
export function getConflictAdvice(
  production: Production,
  pair: ConflictPair,
  needsDecision: boolean,
): ConflictAdvice {
  const fixes = listResourceFixes(production, pair);
  const order = needsDecision ? undefined : findTurnOrder(production, pair);
  if (order) {
    // A fix that needs a turn as well is pointless where a turn alone is enough.
    const alternatives = fixes.filter((fix) => !setsTurn(production, fix));
    return {
      note: 'In turn they fit.',
      changes: order,
      fixes: [createTurnFix(production, order), ...alternatives],
    };
  }
  const shortfall = findTurnShortfall(production, pair);
  const note = joinParts(
    [
      shortfall && `In turn they need ${shortfall.shortfallSec} s more.`,
      fixes.length === 0 && NO_FIX_MESSAGES[pair.resourceType],
    ],
    ' ',
  );
  return { note, changes: shortfall?.queue ?? [pair.changeA, pair.changeB], fixes };
}
