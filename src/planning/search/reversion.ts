import type { Interval } from '../../schedule/intervals';
import { countConflicts, listNewNearConflicts } from './conflictCount';
import { getWaitSec, isYieldDue, type Model, type Task } from './model';

function hasNewTurn(task: Task): boolean {
  return getWaitSec(task) !== task.booking.change.waitSec;
}

/** Returns the interval that `task`, which has a new turn, would hold with its stored `waitSec`. */
function getRevertedInterval({ placement, booking, currentStartSec }: Task): Interval {
  const workEndSec = currentStartSec + placement.endSec - placement.startSec;
  const endSec = booking.change.waitSec === null ? Math.max(booking.endSec, workEndSec) : workEndSec;
  return { startSec: booking.startSec, endSec };
}

function countAvoidedConflicts(model: Model, task: Task): number {
  return countConflicts(model, task, getRevertedInterval(task)) - countConflicts(model, task, task.placement);
}

function shouldRevertTurn(model: Model, task: Task): boolean {
  const avoidedCount = countAvoidedConflicts(model, task);
  if (avoidedCount <= 0 && task.booking.change.waitSec === null) return true;
  const others = listNewNearConflicts(model, task, task.placement);
  if (others.length !== 1) return others.length > 1;
  // Of two new turns in a near conflict, the less useful is reverted.
  return !hasNewTurn(others[0]) || avoidedCount <= countAvoidedConflicts(model, others[0]);
}

/** Restores the stored `waitSec` of every task whose new turn avoids no conflict, or only hides one. */
export function* revertTurns(model: Model): Generator<number, void> {
  for (let isChanged = true; isChanged;) {
    isChanged = false;
    for (const task of model.tasks.filter(hasNewTurn)) {
      if (shouldRevertTurn(model, task)) {
        task.placement = { ...task.placement, ...getRevertedInterval(task) };
        task.hasTurn = task.booking.change.waitSec !== null;
        isChanged = true;
      }
      if (isYieldDue(model)) yield 1;
    }
  }
}
