import { difference, sortBy } from 'es-toolkit/array';
import type { ChangePatch } from '../../edits/changes';
import { formatCount } from '../../format/text';
import { CHANGE_FIELDS } from '../../production/changeFields';
import { getChangeName } from '../../production/changeNames';
import { findChange, getRecordName, listPresentDressers } from '../../production/records';
import type { Dresser, Production, QuickChange } from '../../production/schema';
import { getBooking, getSchedule } from '../../schedule/schedule';
import type { Fix } from './fix';
import { describeNewTurn, findPlacement } from './placement';

const SELF_LABEL = CHANGE_FIELDS.isSelfChange.label;

/** Lists the present dressers who are not on the team of `change`, those with the fewest bookings first. */
export function listCandidateDressers(production: Production, change: QuickChange): Dresser[] {
  const bookingsByDresserId = getSchedule(production).byResource.dresser;
  const candidates = listPresentDressers(production).filter(({ id }) => !change.dresserIds.includes(id));
  return sortBy(candidates, [({ id }) => bookingsByDresserId.get(id)?.length ?? 0]);
}

/** `newcomerText` names the new dresser, and the new turn if one is needed. */
type TeamPlacement = { changeName: string; newcomerText: string; patches: ChangePatch[] };

/** Finds the first of `candidates` that adds no clash. Each is a change with one new dresser. */
export function findTeamPlacement(
  production: Production,
  candidates: readonly QuickChange[],
): TeamPlacement | undefined {
  const staffed = findPlacement(production, candidates);
  if (!staffed) return undefined;
  const { id, dresserIds, steps, waitSec } = staffed;
  const [newcomerId] = difference(dresserIds, findChange(production, id)?.dresserIds ?? []);
  return {
    changeName: getChangeName(production, staffed),
    newcomerText: getRecordName(production, 'dresser', newcomerId) + describeNewTurn(production, staffed),
    patches: [{ id, dresserIds, steps, waitSec }],
  };
}

function findCoverFix(production: Production, change: QuickChange): Fix | undefined {
  const candidates = listCandidateDressers(production, change).map((dresser) => ({
    ...change,
    dresserIds: [...change.dresserIds, dresser.id],
  }));
  const placement = findTeamPlacement(production, candidates);
  if (!placement) return undefined;
  const { changeName, newcomerText, patches } = placement;
  return { label: `Add ${newcomerText}`, description: `Covered ${changeName} with ${newcomerText}`, patches };
}

function createSelfChangeFix(label: string, subject: string, changes: readonly QuickChange[]): Fix {
  const patches = changes.map(({ id }) => ({ id, isSelfChange: true }));
  return { label, description: `Marked ${subject} “${SELF_LABEL}”`, patches };
}

/** Lists the fixes of a change that has no dresser or is short-handed. `note` says why there is no cover. */
export function getStaffingAdvice(
  production: Production,
  change: QuickChange,
): { note: string; fixes: Fix[] } {
  const selfFixes =
    change.dresserIds.length === 0
      ? [createSelfChangeFix(SELF_LABEL, getChangeName(production, change), [change])]
      : [];
  if (listPresentDressers(production).length === 0)
    return { note: 'Add a dresser under Setup.', fixes: selfFixes };
  if (!getBooking(production, change))
    return { note: 'Give it a time to see who is free.', fixes: selfFixes };
  const coverFix = findCoverFix(production, change);
  return coverFix
    ? { note: '', fixes: [coverFix, ...selfFixes] }
    : { note: 'Nobody is free.', fixes: selfFixes };
}

/** Marks every change that was planned with no dresser as a self-change. One that lost its team still needs it. */
export function findBulkSelfChangeFix(production: Production): Fix | undefined {
  const unstaffed = getSchedule(production).understaffed.filter((change) => change.dresserIds.length === 0);
  const changes = unstaffed.filter((change) => change.teamSize === 0);
  if (changes.length < 2) return undefined;
  const scope =
    changes.length === unstaffed.length
      ? `all ${changes.length}`
      : `the ${changes.length} that never had a dresser`;
  return createSelfChangeFix(`Mark ${scope} “${SELF_LABEL}”`, formatCount(changes.length, 'change'), changes);
}
