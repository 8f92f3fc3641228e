import type { ReactElement } from 'react';
import { StorageBanner } from '../../components/StorageBanner';
import { selectRecoveredTitles } from '../../store/selectors';
import { recoveryAcknowledged } from '../../store/storageStatusSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { Button } from '../../ui/Button';

export function RecoveryBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const titles = useAppSelector(selectRecoveredTitles);
  if (titles === '') return null;
  return (
    <StorageBanner
      tone="warning"
      title="Recovered from a second copy"
      message={`This device’s storage had lost or damaged ${titles}. Check your latest edits, and share a backup file.`}
    >
      <Button label="OK" onPress={() => dispatch(recoveryAcknowledged())} />
    </StorageBanner>
  );
}
