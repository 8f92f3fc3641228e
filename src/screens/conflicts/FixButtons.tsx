import { createContext, use, type ReactElement } from 'react';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { applyFix, type Fix } from '../../planning/fixes/fix';
import { Button, ButtonRow } from '../../ui/Button';

/** False while the cards may still move, so that no fix arrives under a finger that was aimed at another. */
export const FixesEnabledContext = createContext(true);

export function FixButtons({ fixes }: { fixes: readonly Fix[] }): ReactElement | null {
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const isEnabled = use(FixesEnabledContext);
  if (fixes.length === 0) return null;

  async function commitFix(fix: Fix): Promise<void> {
    const edit = await offerReapproval((current, context) => applyFix(current, fix, context));
    if (edit) commitEdit(fix.description, edit, { hasToast: true });
  }

  return (
    <ButtonRow>
      {fixes.map((fix) => (
        <Button
          key={fix.label}
          grows
          label={fix.label}
          disabled={!isEnabled}
          onPress={() => commitFix(fix)}
        />
      ))}
    </ButtonRow>
  );
}
