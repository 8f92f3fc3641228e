import type { ReactElement } from 'react';
import { formatList, MAX_LISTED_ITEM_COUNT } from '../format/text';
import type { QuickChange } from '../production/schema';
import { Notice } from '../ui/Notice';
import type { Tone } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useDialogs } from '../ui/useDialogs';

export function joinCueLabels(changes: readonly QuickChange[]): string {
  return changes.map((change) => change.cueLabel).join(', ');
}

/** Names `changes` under `title`. A long list is abbreviated and opens in full on a tap. */
export function CueListNotice({
  title,
  changes,
  tone,
}: {
  title: string;
  changes: readonly QuickChange[];
  tone: Tone;
}): ReactElement | null {
  const dialogs = useDialogs();
  if (changes.length === 0) return null;
  const text = `${title}: ${formatList(changes, (change) => change.cueLabel)}`;
  if (changes.length <= MAX_LISTED_ITEM_COUNT) return <Notice tone={tone} text={text} />;
  const label = `${text}. Tap to see all.`;
  return (
    <Touchable label={label} onPress={() => dialogs.alert(title, joinCueLabels(changes))}>
      <Notice tone={tone} text={label} />
    </Touchable>
  );
}
