import { formatList } from '../format/text';
import { CHANGE_FIELDS } from '../production/changeFields';
import { MAX_TEAM_SIZE } from '../production/limits';
import type { ChangeFields } from '../production/schema';

export const STAFFING_LABELS = { noDresser: 'No dresser', shortHanded: 'Short-handed' };
export type StaffingProblem = keyof typeof STAFFING_LABELS;

export function getStaffingProblem({
  dresserIds,
  teamSize,
  isSelfChange,
}: Pick<ChangeFields, 'dresserIds' | 'teamSize' | 'isSelfChange'>): StaffingProblem | null {
  if (isSelfChange) return null;
  if (dresserIds.length === 0) return 'noDresser';
  return dresserIds.length < teamSize ? 'shortHanded' : null;
}

/** Formats a team as "Ana, Ben", "Dresses self" or "No dresser". */
export function describeTeam(dresserNames: readonly string[], isSelfChange = false): string {
  if (isSelfChange) return CHANGE_FIELDS.isSelfChange.label;
  // Only a team stored by format 1 can be this large.
  if (dresserNames.length > MAX_TEAM_SIZE) return formatList(dresserNames);
  return dresserNames.join(', ') || STAFFING_LABELS.noDresser;
}

export function describeShortage({
  dresserIds,
  teamSize,
}: Pick<ChangeFields, 'dresserIds' | 'teamSize'>): string {
  return `${STAFFING_LABELS.shortHanded}: ${dresserIds.length} of ${teamSize} dressers`;
}
