import { minBy } from 'es-toolkit/array';
import { isOverlapping } from '../schedule/intervals';
import { solveRelaxation, type RelaxedSolution } from './integerProgram';
import type { Search, Task, Teams } from './task';

/** Above this many explicit variables, one solve blocks the JavaScript thread for too long. */
const MAX_EXPLICIT_VARIABLE_COUNT = 700;

/** Greedily names the counted substitutes, most constrained task first, and reports where that fails. */
function assignSubstitutes(
  tasks: readonly Task[],
  solution: RelaxedSolution,
): { teams: Teams; failedTasks: Task[] } {
  const teams = solution.teams.map((team) => [...team]);
  const failedTasks: Task[] = [];
  const pendingRequests = new Set(
    tasks.flatMap((task, index) => {
      const count = solution.substituteCounts[index];
      if (count === 0) return [];
      const busyIds = new Set(teams.filter((_, otherIndex) => isOverlapping(task, tasks[otherIndex])).flat());
      return [
        {
          task,
          team: teams[index],
          count,
          freeIds: new Set(task.candidateIds.filter((id) => !busyIds.has(id))),
        },
      ];
    }),
  );
  for (;;) {
    const request = minBy([...pendingRequests], ({ freeIds, count }) => freeIds.size - count);
    if (!request) return { teams, failedTasks };
    const neighbours = [...pendingRequests].filter((other) => isOverlapping(other.task, request.task));
    const dresserId = minBy(
      [...request.freeIds],
      (id) => neighbours.filter((other) => other.freeIds.has(id)).length,
    );
    if (dresserId === undefined) {
      failedTasks.push(request.task);
      pendingRequests.delete(request);
      continue;
    }
    for (const neighbour of neighbours) neighbour.freeIds.delete(dresserId);
    request.team.push(dresserId);
    request.count -= 1;
    if (request.count === 0) pendingRequests.delete(request);
  }
}

/**
 * Finds optimal teams, yielding between solves. If every substitute of the relaxed optimum can be
 * named, it is a true optimum; otherwise the tasks that failed become explicit and it is solved again.
 * Returns null when a time or size limit is reached.
 */
export function* searchExactly(tasks: readonly Task[]): Search<Teams | null> {
  const explicitTasks = new Set<Task>();
  let explicitVariableCount = 0;
  while (explicitVariableCount <= MAX_EXPLICIT_VARIABLE_COUNT) {
    yield tasks[0].startSec;
    const solution = solveRelaxation(tasks, explicitTasks);
    if (!solution) return null;
    const { teams, failedTasks } = assignSubstitutes(tasks, solution);
    if (failedTasks.length === 0) return teams;
    for (const task of failedTasks) {
      explicitTasks.add(task);
      explicitVariableCount += task.candidateIds.length;
    }
  }
  return null;
}
