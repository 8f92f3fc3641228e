import { CHANGE_FIELDS } from '../production/changeFields';
import { getRecords, listPresentDressers } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getConflicts } from '../schedule/conflicts';
import { getResourceIds, getSchedule, type Booking, type ResourceType } from '../schedule/schedule';
import { getDresserWalkSec, isStationMove } from '../schedule/walks';
import { indexWarningsByChangeId } from '../schedule/warnings';
import { createBlock, type Block } from './blocks';

const UNASSIGNED_LANE_ID = 'unassigned';
const SELF_LANE_ID = 'self';

export type Lane = { id: string; name: string; blocks: Block[] };

/** Returns the id of the first lane of `type` in which `change` appears. */
export function getLaneId(change: QuickChange, type: ResourceType): string {
  if (type === 'dresser' && change.isSelfChange) return SELF_LANE_ID;
  return getResourceIds(change, type).at(0) ?? UNASSIGNED_LANE_ID;
}

function buildResourceBlocks(production: Production, type: ResourceType, resourceId: string): Block[] {
  const { groupsByChangeId } = getConflicts(production);
  const warningsByChangeId = indexWarningsByChangeId(production);
  const bookings = getSchedule(production).byResource[type].get(resourceId) ?? [];
  return bookings.map((booking, index) => {
    const { change } = booking;
    const previous: Booking | undefined = bookings[index - 1];
    const walkSec =
      type === 'dresser' && previous && isStationMove(previous.change, change)
        ? getDresserWalkSec(production, previous.change.stationId, change.stationId)
        : 0;
    const isConflicted =
      type === 'performer'
        ? warningsByChangeId.get(change.id)?.some((warning) => warning.type === 'performerOverlap')
        : groupsByChangeId.get(change.id)?.some((group) => group.resourceId === resourceId);
    return createBlock(booking, walkSec, isConflicted ?? false);
  });
}

/** Builds one lane for each resource of `type`, then those of the changes that have none. */
export function buildLanes(production: Production, type: ResourceType): Lane[] {
  const records = type === 'dresser' ? listPresentDressers(production) : getRecords(production, type);
  const buildExtraLane = (id: string, name: string): Lane => ({
    id,
    name,
    blocks: getSchedule(production)
      .bookings.filter(({ change }) => getLaneId(change, type) === id)
      .map((booking) => createBlock(booking, 0, false)),
  });
  const extraLanes = [
    buildExtraLane(UNASSIGNED_LANE_ID, `No ${type}`),
    buildExtraLane(SELF_LANE_ID, CHANGE_FIELDS.isSelfChange.label),
  ];
  return [
    ...records.map(({ id, name }) => ({ id, name, blocks: buildResourceBlocks(production, type, id) })),
    ...extraLanes.filter((lane) => lane.blocks.length > 0),
  ];
}
