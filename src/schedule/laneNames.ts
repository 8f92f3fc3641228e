import { getOwnerName } from '../production/changeNames';
import { getRecordName } from '../production/records';
import { SELF_OWNER_ID, type Production } from '../production/schema';

/** Names the step lane of `ownerId`, which is a dresser, SELF_OWNER_ID, or null for nobody in particular. */
export function getLaneName(
  production: Production,
  performerId: string | null,
  ownerId: string | null,
): string {
  const performer = ownerId === SELF_OWNER_ID && getRecordName(production, 'performer', performerId);
  return performer || getOwnerName(production, ownerId) || 'Anyone';
}
