import { describeTeamAndTurn } from '../../../components/changeRowText';
import { formatWindow, NOT_TIMED } from '../../../format/showClock';
import { formatList, joinParts } from '../../../format/text';
import {
  describePerformer,
  describeStationName,
  formatChangeNames,
  resolveNames,
} from '../../../production/changeNames';
import { describeLooks } from '../../../production/looks';
import { getRecordName } from '../../../production/records';
import type { Production, QuickChange } from '../../../production/schema';
import { findBusyResources } from '../../../schedule/busyResources';
import { getResourceIds, type ResourceType } from '../../../schedule/schedule';
import { describeShortage, getStaffingProblem, STAFFING_LABELS } from '../../../schedule/staffing';
import type { FieldGroup } from '../useEditorFocus';

/** `problem` is empty when the group has none. */
export type GroupSummary = { text: string; problem: string };

/** Formats "Kim busy: Q4 (Ada)" for the first of the change's own resources that another change books. */
function describeBusyResource(production: Production, change: QuickChange, type: ResourceType): string {
  const busyChanges = findBusyResources(production, type, change, getResourceIds(change, type));
  if (busyChanges.size === 0) return '';
  const names = formatList([...busyChanges.keys()], (id) => getRecordName(production, type, id));
  return `${type === 'dresser' ? `${names} busy` : 'Busy'}: ${formatChangeNames(production, [...new Set(busyChanges.values())])}`;
}

export function summarizeGroups(
  production: Production,
  change: QuickChange,
): Record<FieldGroup, GroupSummary> {
  const names = resolveNames(production, change);
  const staffingProblem = getStaffingProblem(change);
  const isUntimed = change.windowStartSec === null && change.windowLengthSec === null;
  return {
    Cue: {
      text: joinParts([change.cueLabel, change.cueOrder > 0 && `no. ${change.cueOrder}`, change.section]),
      problem: '',
    },
    Window: {
      text: joinParts([
        isUntimed ? NOT_TIMED : formatWindow(change.windowStartSec, change.windowLengthSec),
        joinParts(
          [names.exitArea && `off ${names.exitArea}`, names.entranceArea && `on ${names.entranceArea}`],
          ', ',
        ),
      ]),
      problem: '',
    },
    Who: {
      text: joinParts([describePerformer(names), describeLooks(names)]),
      problem: describeBusyResource(production, change, 'performer'),
    },
    Where: {
      text: describeStationName(names),
      problem: describeBusyResource(production, change, 'station'),
    },
    Dressers: {
      text: describeTeamAndTurn(production, change),
      problem: joinParts(
        [
          staffingProblem === 'noDresser' && STAFFING_LABELS.noDresser,
          staffingProblem === 'shortHanded' && describeShortage(change),
          describeBusyResource(production, change, 'dresser'),
        ],
        '\n',
      ),
    },
  };
}
