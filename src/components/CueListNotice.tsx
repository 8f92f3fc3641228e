import type { ReactElement } from 'react';
import { MAX_LISTED_ITEM_COUNT } from '../format/text';
import { formatChangeNames, getChangeName } from '../production/changeNames';
import type { Production, QuickChange } from '../production/schema';
import { Notice } from '../ui/Notice';
import type { Tone } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useDialogs } from '../ui/useDialogs';

type Props = { production: Production; title: string; changes: readonly QuickChange[]; tone: Tone };

/** Names `changes` under `title`. A long list is abbreviated and opens in full on a tap. */
export function CueListNotice({ production, title, changes, tone }: Props): ReactElement | null {
  const dialogs = useDialogs();
  if (changes.length === 0) return null;
  const text = `${title}: ${formatChangeNames(production, changes)}`;
  if (changes.length <= MAX_LISTED_ITEM_COUNT) return <Notice tone={tone} text={text} />;
  const label = `${text}. Tap to see all.`;
  const showAll = (): Promise<void> =>
    dialogs.alert(title, changes.map((change) => getChangeName(production, change)).join(', '));
  return (
    <Touchable label={label} onPress={showAll}>
      <Notice tone={tone} text={label} />
    </Touchable>
  );
}
