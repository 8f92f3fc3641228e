import { sumBy } from 'es-toolkit/math';
import { solve, type Constraint } from 'yalps';
import type { Task, Teams } from './task';

/** Bounds the branch-and-bound phase of one solve, which blocks the JavaScript thread. */
const SOLVE_TIMEOUT_MS = 1000;

type Constraints = Map<string, Constraint>;
type Column = { coefficients: [constraintKey: string, coefficient: number][] };

/** Assigns `dresserId` to a task or, when `dresserId` is null, counts its unnamed substitutes. */
type Variable = Column & { task: Task; taskIndex: number; dresserId: string | null };

export type RelaxedSolution = { teams: Teams; substituteCounts: number[] };

/** Lists the maximal sets of `variables` whose tasks are all active at one instant. */
function listMaximalCliques(variables: readonly Variable[]): Variable[][] {
  const cliques: Variable[][] = [];
  let active: Variable[] = [];
  for (const variable of variables) {
    const stillActive = active.filter((other) => other.task.endSec > variable.task.startSec);
    if (stillActive.length < active.length) cliques.push(active);
    active = [...stillActive, variable];
  }
  return active.length > 0 ? [...cliques, active] : cliques;
}

function createVariables(task: Task, taskIndex: number, isExplicit: boolean): Variable[] {
  const dresserIds = isExplicit
    ? task.candidateIds
    : [...task.candidateIds.filter((id) => task.rehearsedIds.includes(id)), null];
  return dresserIds.map((dresserId) => ({ task, taskIndex, dresserId, coefficients: [] }));
}

/** Adds the constraint sum(`columns`) <= `max` and returns its key. */
function addUpperBound(constraints: Constraints, columns: readonly Column[], max: number): string {
  const key = String(constraints.size);
  constraints.set(key, { max });
  for (const column of columns) column.coefficients.push([key, 1]);
  return key;
}

/** Limits `clique` to `capacity` dressers, unless the team sizes already do. */
function addCapacity(constraints: Constraints, clique: readonly Variable[], capacity: number): void {
  const demand = sumBy([...new Set(clique.map((variable) => variable.task))], (task) => task.teamSize);
  if (demand > capacity) addUpperBound(constraints, clique, capacity);
}

/**
 * Maximizes staffed tasks, then filled slots, then rehearsed dressers kept. Tasks outside
 * `explicitTasks` only count their substitutes, which relaxes the problem and keeps the model small.
 * Returns null if optimality is not proven within SOLVE_TIMEOUT_MS.
 */
export function solveRelaxation(
  tasks: readonly Task[],
  explicitTasks: ReadonlySet<Task>,
): RelaxedSolution | null {
  // Each weight exceeds the largest possible sum of the lower ones, which makes the objective lexicographic.
  const slotWeight = sumBy(tasks, (task) => task.teamSize) + 1;
  const staffedWeight = slotWeight * slotWeight;
  const variablesByTask = tasks.map((task, index) => createVariables(task, index, explicitTasks.has(task)));
  const variables = variablesByTask.flat();
  for (const { task, dresserId, coefficients } of variables) {
    const keptWeight = dresserId !== null && task.rehearsedIds.includes(dresserId) ? 1 : 0;
    coefficients.push(['score', staffedWeight + slotWeight + keptWeight]);
  }

  const constraints: Constraints = new Map();
  for (const dresserId of new Set(tasks.flatMap((task) => task.candidateIds))) {
    const dresserVariables = variables.filter((variable) => variable.dresserId === dresserId);
    for (const clique of listMaximalCliques(dresserVariables)) addCapacity(constraints, clique, 1);
  }
  const surplusColumns: Column[] = [];
  tasks.forEach((task, index) => {
    const teamKey = addUpperBound(constraints, variablesByTask[index], 1);
    if (task.teamSize === 1) return;
    // Each member after the first needs one unit of surplus, which cancels that member's staffedWeight.
    const surplus: Column = {
      coefficients: [
        ['score', -staffedWeight],
        [teamKey, -1],
      ],
    };
    addUpperBound(constraints, [surplus], task.teamSize - 1);
    surplusColumns.push(surplus);
  });
  for (const clique of listMaximalCliques(variables)) {
    addCapacity(constraints, clique, new Set(clique.flatMap((variable) => variable.task.candidateIds)).size);
  }

  const solution = solve<Variable | null, string>(
    {
      direction: 'maximize',
      objective: 'score',
      constraints,
      variables: [
        ...variables.map((variable) => [variable, variable.coefficients] as const),
        ...surplusColumns.map((column) => [null, column.coefficients] as const),
      ],
      integers: variables,
    },
    { timeout: SOLVE_TIMEOUT_MS, precision: 1e-7 },
  );
  if (solution.status !== 'optimal') return null;

  const result: RelaxedSolution = { teams: tasks.map(() => []), substituteCounts: tasks.map(() => 0) };
  for (const [variable, value] of solution.variables) {
    if (variable === null || Math.round(value) === 0) continue;
    if (variable.dresserId === null) result.substituteCounts[variable.taskIndex] = Math.round(value);
    else result.teams[variable.taskIndex].push(variable.dresserId);
  }
  return result;
}
