import type { NamedChange } from '../../edits/namedChanges';
import type { NamedRecords } from '../../edits/namedRecords';
import { formatCount, formatList, truncateText } from '../../format/text';
import type { ChangeField } from '../../production/changeFields';
import {
  isInRange,
  LIMIT_MESSAGES,
  MAX_CHANGE_COUNT,
  MAX_LENGTH,
  WINDOW_LENGTH_RANGE,
  WINDOW_START_RANGE,
  type TimeRange,
} from '../../production/limits';
import { appendToGroup } from '../../schedule/grouping';
import type { ImportContent } from '../importContent';
import type { Appearance, Chart } from './chart';
import {
  DEFAULT_CHART_ANSWERS,
  getCastingText,
  listCastAppearances,
  listUncastCharacters,
  orientChart,
  type ChartAnswers,
} from './chartAnswers';
import { findChartChanges, listPerformerTracks, type ChartChange } from './chartChanges';
import { describeDouble, describeLongAbsence, describeNextEntrance } from './chartText';

/** What importing a chart would add. Nothing is saved yet. */
export type ChartProposal = {
  content: ImportContent;
  /** The source of each of `content.changes`. */
  changes: ChartChange[];
  /** Includes the changes that `maxScenesBetween` leaves out. */
  allChanges: ChartChange[];
  /** What the user should check. */
  problems: string[];
  /** Why nothing can be imported, or null. */
  blocker: string | null;
};

/** Notes and sections are absent, so that an update from a revised chart keeps what the user has typed there. */
const PROVIDED_FIELDS: ChangeField[] = ['cueLabel', 'performerId', 'fromLookId', 'toLookId', 'isBackToBack'];

function keepInRange(seconds: number | null, range: TimeRange): number | null {
  return seconds !== null && isInRange(seconds, range) ? seconds : null;
}

function createNamedChange(change: ChartChange): NamedChange {
  const { performer, fromLook, toLook, isBackToBack, exitScene } = change;
  return {
    cueLabel: truncateText(exitScene.name, MAX_LENGTH.cueLabel),
    section: truncateText(exitScene.section, MAX_LENGTH.section),
    windowStartSec: keepInRange(change.exitSec, WINDOW_START_RANGE),
    windowLengthSec: keepInRange(change.offstageSec, WINDOW_LENGTH_RANGE),
    notes: truncateText(describeNextEntrance(change), MAX_LENGTH.notes),
    performer,
    fromLook,
    toLook,
    isBackToBack,
  };
}

function listLookPieces(track: readonly Appearance[]): { performer: string; name: string; text: string }[] {
  const piecesByLook = new Map<string, string[]>();
  for (const { look, pieces } of track) for (const piece of pieces) appendToGroup(piecesByLook, look, piece);
  return [...piecesByLook].map(([name, pieces]) => ({
    performer: track[0].performer,
    name,
    text: [...new Set(pieces)].join('\n'),
  }));
}

/** Lists as many of the performer's characters as fit. Returns undefined if there are none. */
function describeRole(track: readonly Appearance[]): string | undefined {
  const text = [...new Set(track.map((appearance) => appearance.character))]
    .filter(Boolean)
    .join(', ')
    .replace(/\s+/g, ' ');
  if (text.length <= MAX_LENGTH.role) return text || undefined;
  return `${truncateText(text, MAX_LENGTH.role - 1).replace(/,[^,]*$/, '')}…`;
}

function buildRecords(tracks: readonly Appearance[][]): { records: NamedRecords; problems: string[] } {
  const looks = tracks.flatMap(listLookPieces);
  return {
    records: {
      performers: tracks.map((track) => ({ name: track[0].performer, role: describeRole(track) })),
      looks: looks.map(({ text, ...look }) => ({
        ...look,
        garmentNotes: truncateText(text, MAX_LENGTH.garmentNotes),
      })),
    },
    problems: looks
      .filter((look) => look.text.length > MAX_LENGTH.garmentNotes)
      .map(
        (look) =>
          `The pieces of ${look.performer}’s ${look.name} are cut at ${MAX_LENGTH.garmentNotes} characters.`,
      ),
  };
}

function findBlocker(changeCount: number, omittedCount: number, uncastCount: number): string | null {
  if (changeCount > MAX_CHANGE_COUNT)
    return `${LIMIT_MESSAGES.changeCount} This chart gives ${formatCount(changeCount, 'change')}.`;
  if (changeCount > 0) return null;
  if (omittedCount > 0) return 'Every change is left out. Allow more scenes between.';
  return uncastCount > 0
    ? 'This chart does not say who plays whom. Name the performers who play more than one part.'
    : 'Nobody in this chart changes from one look to another.';
}

/** Proposes a change wherever a performer's look differs from their last. */
export function proposeChartChanges(
  chart: Chart,
  answers: ChartAnswers = DEFAULT_CHART_ANSWERS,
): ChartProposal {
  const { scenes, problems: chartProblems } = orientChart(chart, answers);
  const tracks = listPerformerTracks(scenes, listCastAppearances(chart, answers));
  const allChanges = findChartChanges(scenes, tracks);
  const changes = allChanges.filter(
    (change) => change.scenesBetweenCount <= (answers.maxScenesBetween ?? Infinity),
  );
  const uncast = listUncastCharacters(chart, answers).filter(
    (character) => getCastingText(answers, character).trim() === '',
  );
  const { records, problems } = buildRecords(tracks);
  const isTimed = changes.some((change) => change.exitSec !== null || change.offstageSec !== null);
  return {
    content: {
      changes: changes.map(createNamedChange),
      records,
      providedFields: isTimed ? [...PROVIDED_FIELDS, 'windowStartSec', 'windowLengthSec'] : PROVIDED_FIELDS,
      providedStepFields: [],
    },
    changes,
    allChanges,
    problems: [
      ...chartProblems,
      ...(uncast.length > 0 && changes.length > 0
        ? [`Nobody plays ${formatList(uncast)}, so they give no changes.`]
        : []),
      ...changes.filter((change) => change.isDouble).map(describeDouble),
      ...changes
        .filter((change) => (change.offstageSec ?? 0) > WINDOW_LENGTH_RANGE.maxSec)
        .map(describeLongAbsence),
      ...problems,
    ],
    blocker:
      chart.limitMessage ?? findBlocker(changes.length, allChanges.length - changes.length, uncast.length),
  };
}
