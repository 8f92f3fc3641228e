import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useElapsedSec } from '../../commands/useElapsedSec';
import { formatClock, formatOptionalClock, formatWindow } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { getChangeName } from '../../production/changeNames';
import { getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { getMarkedTimes } from '../../rehearsal/measuredWindows';
import { addMarks, getChangeProgress, isPending, type ChangeMarks } from '../../rehearsal/runMarks';
import { MARK_LABELS } from '../../rehearsal/runText';
import type { Stopwatch } from '../../rehearsal/stopwatch';
import { listChangeMarks } from '../../schedule/changeIssues';
import { Icon } from '../../ui/Icon';
import { useGutter } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRecordTap } from './useRecordTap';
import { useShowMarkMenu } from './useShowMarkMenu';

const ACTION_WIDTH = 104;
const MENU_ICON_SIZE = 16;

type OffstageTimeProps = { stopwatch: Stopwatch; exitMs: number; windowLengthSec: number | null };

function OffstageTime({ stopwatch, exitMs, windowLengthSec }: OffstageTimeProps): string {
  const offstageSec = useElapsedSec(stopwatch, exitMs);
  return joinParts([`Off ${formatClock(offstageSec)}`, formatOptionalClock(windowLengthSec, '')], ' of ');
}

function describeMarks(change: QuickChange, { exit, entrance, skip }: ChangeMarks): string {
  if (!exit || skip) return formatWindow(change.windowStartSec, change.windowLengthSec);
  const { startSec, lengthSec } = getMarkedTimes(exit, entrance);
  return formatWindow(startSec, lengthSec);
}

/** The marks are separate props because each keeps its identity, so a tap re-renders only its own row. */
type Props = ChangeMarks & {
  production: Production;
  change: QuickChange;
  isUnplanned: boolean;
  stopwatch: Stopwatch;
};

/** One change. Its height, and the position of its button, are the same in every state. */
export function RunTimerRow({
  production,
  change,
  isUnplanned,
  stopwatch,
  exit,
  entrance,
  skip,
}: Props): ReactElement {
  const styles = useStyles();
  const gutter = useGutter();
  const recordTap = useRecordTap();
  const showMarkMenu = useShowMarkMenu(production);
  const marks = { exit, entrance, skip };
  const isOffstage = getChangeProgress(marks) === 'offstage';
  const nextType = isOffstage ? 'entrance' : 'exit';
  const changeName = getChangeName(production, change);
  const performer = getRecordName(production, 'performer', change.performerId);
  const notes = isUnplanned
    ? [!performer && 'Tap to say who']
    : listChangeMarks(production, change).map(({ text }) => text);
  const noteText = joinParts(notes);
  return (
    <View style={[styles.row, isPending(marks) && styles.pendingRow, { paddingHorizontal: gutter }]}>
      <Touchable
        label={`Mend or skip ${changeName}`}
        onPress={() => showMarkMenu({ change, isUnplanned, marks })}
        style={styles.summary}
      >
        <View style={styles.menuIcon}>
          <Icon name="ellipsis-vertical" color="muted" size={MENU_ICON_SIZE} />
        </View>
        <View style={styles.title}>
          <Text variant="strong" color={isPending(marks) ? 'text' : 'muted'} numberOfLines={1}>
            {performer || change.cueLabel}
          </Text>
          {performer ? (
            <Text color="muted" numberOfLines={1}>
              {change.cueLabel}
            </Text>
          ) : null}
        </View>
        <Text
          variant={isOffstage ? 'label' : 'caption'}
          color={isOffstage ? 'accent' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {exit && isOffstage ? (
            <OffstageTime
              stopwatch={stopwatch}
              exitMs={exit.showMs}
              windowLengthSec={change.windowLengthSec}
            />
          ) : (
            upperFirst(describeMarks(change, marks))
          )}
          {noteText && ` · ${noteText}`}
        </Text>
      </Touchable>
      {isPending(marks) ? (
        <Touchable
          label={`${MARK_LABELS[nextType]} ${changeName}`}
          onPress={() => recordTap((run, nowMs) => addMarks(run, [change], nextType, nowMs))}
          style={[styles.action, isOffstage ? styles.entrance : styles.exit]}
        >
          <Text
            variant="strong"
            color={isOffstage ? 'onAccent' : 'accent'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {MARK_LABELS[nextType]}
          </Text>
        </Touchable>
      ) : (
        <Text isCentered color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.result}>
          {skip ? 'Skipped' : '✓ Timed'}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pendingRow: { backgroundColor: colors.surface },
  summary: {
    flex: 1,
    justifyContent: 'center',
    marginStart: -SPACE.sm,
    paddingStart: MENU_ICON_SIZE + SPACE.xs,
  },
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  menuIcon: { position: 'absolute', start: 0 },
  action: {
    width: ACTION_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    // Separates adjacent buttons without shrinking their targets, as a margin would.
    borderWidth: 3,
    borderColor: colors.surface,
  },
  exit: { backgroundColor: colors.accentSoft },
  entrance: { backgroundColor: colors.accentFill },
  result: { width: ACTION_WIDTH },
}));
