import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StorageBanner } from '../../components/StorageBanner';
import { formatList, joinParts } from '../../format/text';
import { acknowledgeFieldFailures } from '../../store/libraryThunks';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { getWorkspaceLabel } from '../../store/workspace';
import { Button } from '../../ui/Button';

/** Names the fields of the open workspace that could not be loaded from either copy. */
export function FieldFailureBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const failures = useAppSelector((state) => state.storageStatus.fieldFailures);
  if (failures.length === 0) return null;
  const [damagedText, unreadableText] = partition(failures, ({ reason }) => reason === 'damaged').map(
    (group) => formatList(group, ({ field }) => `the ${getWorkspaceLabel(field)}`),
  );
  const sentences = [
    damagedText && `Damaged and lost: ${damagedText}.`,
    unreadableText && `Could not read ${unreadableText}. Open the show again to retry.`,
    'Every change is here.',
  ];
  return (
    <StorageBanner tone="warning" title="Not everything could be opened" message={joinParts(sentences, ' ')}>
      <Button label="OK" onPress={() => dispatch(acknowledgeFieldFailures())} />
    </StorageBanner>
  );
}
