import type { ReactElement } from 'react';
import { usePlanSearch } from '../../commands/usePlanSearch';
import { CueListNotice } from '../../components/CueListNotice';
import { compareWithExtraDresser, tryExtraDresser } from '../../planning/extraDresser';
import type { Production } from '../../production/schema';
import { Notice } from '../../ui/Notice';

type Props = { production: Production; planned: Production; absentId?: string };

/** Plans again in the background with one more dresser, and says what that would clear. */
export function ExtraDresserNotice({ production, planned, absentId }: Props): ReactElement {
  const { result: plannedWithExtra } = usePlanSearch(tryExtraDresser, { production, absentId });
  if (!plannedWithExtra)
    return <Notice tone="accent" text="Working out what one more dresser would clear…" />;
  const { description, helpedChanges } = compareWithExtraDresser(production, planned, plannedWithExtra);
  if (helpedChanges.length === 0) return <Notice tone="accent" text={description} />;
  return <CueListNotice production={planned} tone="accent" title={description} changes={helpedChanges} />;
}
