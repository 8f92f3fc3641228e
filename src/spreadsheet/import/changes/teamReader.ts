import { uniqBy } from 'es-toolkit/array';
import { getStepDresser, type NamedStep } from '../../../edits/namedChanges';
import { normalizeName, splitParts } from '../../../format/text';
import { LIMIT_MESSAGES, MAX_TEAM_SIZE } from '../../../production/limits';
import { isSelfText, MAX_LIST_LENGTH } from '../cells/peopleText';
import { isPlaceholder, isSameText } from '../cellText';
import { isExportedRow } from '../columns/columns';
import type { Cell, CellReader } from './cellReader';
import type { NameConventions } from './nameConventions';

export type Team = { dressers: string[]; isSelfChange: boolean; teamSize: number };

const DRESSER_COUNT_PATTERN =
  /^(?:needs? |x ?)(\d{1,3})$|^(?:needs? )?(\d{1,3}) ?(?:x|dressers?|people|crew|hands?|needed)$/i;

/** Adds what one cell of the dressers column says to `team`. */
function readDresserCell(
  reader: CellReader,
  cell: Cell,
  { parseDressers }: NameConventions,
  team: Team,
): void {
  if (cell.text.length > MAX_LIST_LENGTH) return reader.reportProblem(cell, LIMIT_MESSAGES.teamSize, true);
  // A name cannot contain a semicolon, so that separator is safe even between literal names.
  const parts = splitParts(cell.text, ';');
  const hasLiteralName = parts.some((text) => reader.isLiteralName({ ...cell, text }, 'dresser'));
  for (const part of hasLiteralName ? parts : [cell.text]) {
    const isWhole =
      reader.isLiteralName({ ...cell, text: part }, 'dresser') || isPlaceholder(part) || isSelfText(part);
    const { names, hasRemark } = isWhole ? { names: [part], hasRemark: false } : parseDressers(part);
    if (names.length === 0) reader.moveToNotes({ ...cell, text: part }, 'is not read as a dresser');
    if (hasRemark) reader.copyToNotes(cell);
    for (const text of names) {
      const isLiteral = reader.isLiteralName({ ...cell, text }, 'dresser');
      const count = isLiteral ? null : DRESSER_COUNT_PATTERN.exec(text);
      if (count) team.teamSize += Number(count[1] ?? count[2]);
      else if (!isLiteral && (isSelfText(text) || isSameText(text, reader.getCell('performer').text)))
        team.isSelfChange = true;
      else if (!isLiteral && /^[0xyn✓]$/i.test(text))
        reader.moveToNotes({ ...cell, text }, 'is not read as a dresser');
      else team.dressers.push(reader.readName({ ...cell, text }, 'dresser'));
    }
  }
}

function readTeamSize(reader: CellReader): number {
  const cell = reader.getSingleCell('teamSize');
  if (/^\d*$/.test(cell.text)) return Number(cell.text);
  reader.moveToNotes(cell, 'is not a number of dressers');
  return 0;
}

/** Whoever does one of `steps` is on the team too. */
export function readTeam(
  reader: CellReader,
  conventions: NameConventions,
  steps: readonly NamedStep[],
): Team {
  const team: Team = {
    dressers: [],
    isSelfChange: reader.readFlag(reader.getSingleCell('isSelfChange')),
    teamSize: 0,
  };
  for (const cell of reader.listCells('dressers')) readDresserCell(reader, cell, conventions, team);
  const listedNames = uniqBy(team.dressers.filter(Boolean), normalizeName);
  const owners = steps.map(getStepDresser).filter(Boolean);
  const dressers = uniqBy([...listedNames, ...owners], normalizeName);
  const cell = reader.getCell('dressers');
  for (const name of cell.text === '' ? [] : dressers.slice(listedNames.length))
    reader.reportProblem(cell, `${name} does a step of this change, so is added to its dressers.`);

  const teamSize = Math.max(dressers.length, team.teamSize, readTeamSize(reader));
  // An exported team may have been stored before the limit. Saving still refuses it if it is new.
  if (teamSize > MAX_TEAM_SIZE && !isExportedRow(reader.group.rows[0], reader.context.columns))
    reader.reportProblem(cell, `${LIMIT_MESSAGES.teamSize} This one has ${teamSize}.`, true);
  return { dressers, teamSize, isSelfChange: team.isSelfChange && dressers.length === 0 };
}
