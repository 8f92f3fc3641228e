import type { ReactElement } from 'react';
import { Row } from '../../ui/layout';
import { formatOptionalClock } from '../../format/showClock';
import { formatList, joinParts } from '../../format/text';
import { formatChangeNames, getPerformerLabel } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import { MARK_LABELS } from '../../rehearsal/runText';
import { Text } from '../../ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** `group` is empty once every change has exited or been skipped. */
type Props = {
  production: Production;
  group: readonly QuickChange[];
  onExit: () => void;
  onSkip: () => void;
};

function describeGroup(
  production: Production,
  group: readonly QuickChange[],
): { title: string; detail: string } {
  if (group.length === 0) return { title: 'No more exits', detail: 'Finish after the last entrance' };
  const [{ cueLabel, windowStartSec }] = group;
  return {
    title: `Exit ${formatList(group, (change) => getPerformerLabel(production, change))}`,
    detail: joinParts([
      group.length > 1 ? `${group.length} together` : 'Next',
      cueLabel,
      formatOptionalClock(windowStartSec, ''),
    ]),
  };
}

/** A button in a fixed position that records the next exit, of one performer or of a group. */
export function NextExitBar({ production, group, onExit, onSkip }: Props): ReactElement {
  const styles = useStyles();
  const isEmpty = group.length === 0;
  const { title, detail } = describeGroup(production, group);
  const changeNames = isEmpty ? 'none' : formatChangeNames(production, group);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, isCentered: true };
  return (
    <Row>
      <Touchable label={`Skip: ${changeNames}`} disabled={isEmpty} onPress={onSkip} style={styles.button}>
        <Text {...textProps} variant="strong" color="accent">
          {MARK_LABELS.skip}
        </Text>
      </Touchable>
      <Touchable
        label={`Next exit: ${changeNames}`}
        disabled={isEmpty}
        onPress={onExit}
        style={[styles.button, styles.exit]}
      >
        <Text {...textProps} variant="heading" color="onAccent">
          {title}
        </Text>
        <Text {...textProps} variant="caption" color="onAccent">
          {detail}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { minHeight: 56, justifyContent: 'center', paddingHorizontal: SPACE.sm },
  exit: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.accentFill },
}));
