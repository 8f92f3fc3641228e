import { maxBy, sortBy } from 'es-toolkit/array';
import { isOverlapping } from '../schedule/intervals';
import { searchExactly } from './exactSearch';
import type { Search, Task, Teams } from './task';

const NEIGHBOURHOOD_SIZE = 30;

/** Gives one dresser to as many tasks as possible. Earliest end first with best fit is optimal for that. */
function staffGreedily(tasks: readonly Task[]): Teams {
  const teams: Teams = tasks.map(() => []);
  const endSecByDresserId = new Map<string, number>();
  const getEndSec = (id: string): number => endSecByDresserId.get(id) ?? -1;
  for (const [index, task] of sortBy([...tasks.entries()], [([, { endSec }]) => endSec])) {
    const dresserId = maxBy(
      task.candidateIds.filter((id) => getEndSec(id) <= task.startSec),
      getEndSec,
    );
    if (dresserId === undefined) continue;
    teams[index].push(dresserId);
    endSecByDresserId.set(dresserId, task.endSec);
  }
  return teams;
}

/** Returns tasks[startIndex, endIndex) without the candidates that `teams` uses in overlapping tasks outside it. */
function buildNeighbourhood(
  tasks: readonly Task[],
  teams: Teams,
  startIndex: number,
  endIndex: number,
): Task[] {
  return tasks.slice(startIndex, endIndex).map((task) => {
    const fixedTeams = teams.filter(
      (team, index) =>
        team.length > 0 && (index < startIndex || index >= endIndex) && isOverlapping(task, tasks[index]),
    );
    const busyIds = new Set(fixedTeams.flat());
    return { ...task, candidateIds: task.candidateIds.filter((id) => !busyIds.has(id)) };
  });
}

/** For components too large for `searchExactly`: improves greedy teams by solving overlapping ranges exactly. */
export function* searchLocally(tasks: readonly Task[]): Search<Teams> {
  const teams = staffGreedily(tasks);
  for (let startIndex = 0; startIndex < tasks.length; startIndex += NEIGHBOURHOOD_SIZE / 2) {
    const neighbourhood = buildNeighbourhood(tasks, teams, startIndex, startIndex + NEIGHBOURHOOD_SIZE);
    const improvedTeams = yield* searchExactly(neighbourhood);
    if (improvedTeams) teams.splice(startIndex, improvedTeams.length, ...improvedTeams);
  }
  return teams;
}
