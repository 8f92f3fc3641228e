import type { ReactElement } from 'react';
import { useOpenChange } from '../../commands/useOpenChange';
import { formatWindow } from '../../format/showClock';
import { formatList, joinParts } from '../../format/text';
import { getStaffingAdvice } from '../../planning/fixes/staffingFixes';
import { getChangeName, resolveNames } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import { STAFFING_LABELS } from '../../schedule/staffing';
import { Card } from '../../ui/Card';
import { CardSummary } from './CardSummary';
import { FixButtons } from './FixButtons';

/** A change that has no dresser or is short-handed, with the cover that is free. */
export function StaffingCard({
  production,
  change,
}: {
  production: Production;
  change: QuickChange;
}): ReactElement {
  const openChange = useOpenChange();
  const { station, dressers } = resolveNames(production, change);
  const { note, fixes } = getStaffingAdvice(production, change);
  const title = getChangeName(production, change);
  const badgeText = dressers.length === 0 ? STAFFING_LABELS.noDresser : STAFFING_LABELS.shortHanded;
  const facts = joinParts([
    formatWindow(change.windowStartSec, change.windowLengthSec),
    station,
    change.teamSize > 0 && `planned with ${change.teamSize}`,
    dressers.length > 0 && `has ${formatList(dressers)}`,
  ]);
  const detail = joinParts([facts, note], '\n');
  return (
    <Card>
      <CardSummary
        label={`${title}, ${badgeText}, ${detail}`}
        title={title}
        badgeText={badgeText}
        detail={detail}
        onPress={() => openChange(change)}
      />
      <FixButtons fixes={fixes} />
    </Card>
  );
}
