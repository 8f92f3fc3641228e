import { uniq } from 'es-toolkit/array';
import { formatOptionalClock } from '../format/showClock';
import { formatList } from '../format/text';
import { getChangeName, getPerformerLabel } from '../production/changeNames';
import { getRecordName } from '../production/records';
import type { Production } from '../production/schema';
import type { Warning } from './warnings';

export const WARNING_TITLES: Record<Warning['type'], string> = {
  performerOverlap: 'Performer in two places',
  overrunDelay: 'Overrun holds up the next change',
  shortTravel: 'No time to cross',
  brokenChain: 'Looks do not follow on',
  cueOrder: 'Cue order and clock disagree',
};

export function describeWarning(production: Production, warning: Warning): string {
  const [first, second] = warning.changes;
  const [firstName, secondName] = [first, second].map((change) => getChangeName(production, change));
  switch (warning.type) {
    case 'performerOverlap': {
      const performer = getRecordName(production, 'performer', warning.performerId);
      const cueLabels = uniq(warning.changes.map((change) => change.cueLabel));
      return cueLabels.length === warning.changes.length
        ? `${performer} is in ${formatList(cueLabels)}, which overlap`
        : `${performer} has ${warning.changes.length} changes at ${formatList(cueLabels)}, which overlap`;
    }
    case 'overrunDelay': {
      const resource = getRecordName(production, warning.resourceType, warning.resourceId);
      return `${firstName} overruns and keeps ${resource} ${warning.delaySec} s into ${secondName}`;
    }
    case 'shortTravel': {
      const dresser = getRecordName(production, 'dresser', warning.dresserId);
      const [from, to] = [first, second].map((change) =>
        getRecordName(production, 'station', change.stationId),
      );
      return `${dresser} has ${warning.gapSec} s for the ${warning.walkSec} s walk from ${firstName} at ${from} to ${secondName} at ${to}`;
    }
    case 'brokenChain': {
      const worn = getRecordName(production, 'look', first.toLookId);
      const removed = getRecordName(production, 'look', second.fromLookId);
      return `${getPerformerLabel(production, first)} goes into ${worn} at ${first.cueLabel}, but comes out of ${removed} at ${second.cueLabel}`;
    }
    case 'cueOrder': {
      const [firstStart, secondStart] = [first, second].map((change) =>
        formatOptionalClock(change.windowStartSec),
      );
      return `${secondName} at ${secondStart} is cued after ${firstName} at ${firstStart}`;
    }
  }
}
