import { formatClock } from '../../format/showClock';
import { formatCount, joinParts } from '../../format/text';
import { MAX_LENGTH } from '../../production/limits';
import type { Chart, ChartType, Scene } from './chart';
import type { ChartChange } from './chartChanges';

const TYPE_DESCRIPTIONS: Record<ChartType, string> = {
  looks: 'a chart of looks',
  marks: 'a scene chart',
  costumePlot: 'a costume plot',
  runningOrder: 'a running order',
};

export function describeChart({ type, scenes }: Chart): string {
  const sceneCount = scenes.filter((scene) => !scene.isInterval).length;
  return `Read as ${TYPE_DESCRIPTIONS[type]} with ${formatCount(sceneCount, type === 'runningOrder' ? 'number' : 'scene')}.`;
}

function describeScene({ name, page }: Scene): string {
  if (page === '') return name;
  return `${name} (${/^\d/.test(page) ? 'p. ' : ''}${page})`;
}

/** Says where the performer is next on: "Next on in 2.2, after 3 scenes off." */
export function describeNextEntrance(change: ChartChange): string {
  const scene = describeScene(change.entranceScene);
  if (change.isDouble) return `Plays both in ${scene}: check which comes first.`;
  if (change.exitScene === change.entranceScene) return `Next on in ${scene}, in the same scene.`;
  if (change.isBackToBack) return `Next on in ${scene}, straight after.`;
  const gap = joinParts(
    [
      change.scenesBetweenCount > 0 && `${formatCount(change.scenesBetweenCount, 'scene')} off`,
      change.hasIntervalBetween && 'the interval',
    ],
    ' and ',
  );
  return `Next on in ${scene}, after ${gap}.`;
}

const NEXT_ENTRANCE_PATTERN =
  /(Next on|Plays both) in .+?(straight after|in the same scene|scenes? off|the interval|comes first)\./;

/** Replaces the sentence of `describeNextEntrance` in `storedNotes` if `incomingNotes` is such a sentence too. */
export function refreshNextEntrance(storedNotes: string, incomingNotes: string): string {
  if (!NEXT_ENTRANCE_PATTERN.test(incomingNotes) || storedNotes.includes(incomingNotes)) return storedNotes;
  const notes = storedNotes.replace(NEXT_ENTRANCE_PATTERN, () => incomingNotes);
  return notes.length > MAX_LENGTH.notes ? storedNotes : notes;
}

export function describeDouble({ performer, fromLook, toLook, exitScene }: ChartChange): string {
  return `${performer} is both ${fromLook} and ${toLook} in ${exitScene.name}. They are taken in the chart’s order: check which comes first.`;
}

export function describeLongAbsence({ performer, exitScene, offstageSec }: ChartChange): string {
  return `${performer} is off for ${formatClock(offstageSec ?? 0)} after ${exitScene.name}. A window is at most 1:00:00, so its length is left empty.`;
}
