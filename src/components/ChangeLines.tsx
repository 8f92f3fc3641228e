import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { QuickChange } from '../production/schema';
import type { Timing } from '../schedule/timing';
import { Icon } from '../ui/Icon';
import { useSafeWidth } from '../ui/layout';
import { Text } from '../ui/Text';
import { SPACE } from '../ui/theme';
import { BufferBadge, STATUS_LABELS } from './changeParts';
import type { ChangeRowText } from './changeRowText';
import { StepBar } from './StepBar';

const LEADING_WIDTH = 76;
/** In points per unit of font scale. */
const MIN_COLUMNS_WIDTH = 350;

/** True on a small phone or with large text, where three columns would break words. */
export function useIsNarrow(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeWidth() / fontScale < MIN_COLUMNS_WIDTH;
}

/** Belongs inside a Text, with which it shares one native view. */
export function InlineMarks({
  dangerMarks,
  warningMarks,
}: Pick<ChangeRowText, 'dangerMarks' | 'warningMarks'>): ReactElement {
  return (
    <>
      {dangerMarks !== '' && (
        <Text variant="badge" color="danger">
          <Icon name="warning" color="danger" size={12} />
          {`\u00A0${dangerMarks}${warningMarks && ' · '}`}
        </Text>
      )}
      {warningMarks !== '' && (
        <Text variant="badge" color="warning">
          {warningMarks}
        </Text>
      )}
    </>
  );
}

export function formatStatus(status: QuickChange['status']): string {
  return status === 'approved' ? `✓ ${STATUS_LABELS.approved}` : STATUS_LABELS.draft;
}

/** The step bar at a size where single steps could not be told apart. */
export function TotalBar({ timing }: { timing: Timing }): ReactElement {
  return <StepBar timing={timing} spans={[{ startSec: 0, endSec: timing.totalSec }]} />;
}

type Props = { change: QuickChange; text: ChangeRowText; timing: Timing; isNarrow: boolean };

/** A change in three lines of three columns: when, who and where, and how long. With `isNarrow`, a text that does not fit takes its own line. */
export function ChangeLines({ change, text, timing, isNarrow }: Props): ReactElement {
  const { cueLabel, status } = change;
  const { start, performer, looks, station, team, totals, dangerMarks, warningMarks, hasLongMarks } = text;
  const middleStyle = isNarrow ? styles.unbrokenMiddle : styles.middle;
  const marks = <InlineMarks dangerMarks={dangerMarks} warningMarks={warningMarks} />;
  return (
    <>
      <View style={styles.line}>
        <Text variant="strong" style={styles.leading}>
          {cueLabel}
        </Text>
        <Text variant="strong" style={middleStyle}>
          {`${performer}  `}
          {!hasLongMarks && marks}
        </Text>
        <BufferBadge timing={timing} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="muted" style={styles.leading}>
          {start}
        </Text>
        <Text style={[middleStyle, styles.looks]}>{looks}</Text>
        {!isNarrow && (
          <View style={styles.bar}>
            <TotalBar timing={timing} />
          </View>
        )}
      </View>
      <View style={styles.line}>
        <Text variant="caption" color={status === 'approved' ? 'accent' : 'muted'} style={styles.leading}>
          {formatStatus(status)}
        </Text>
        <Text variant="caption" color="muted" style={middleStyle}>
          {team === '' ? station : `${station} · ${team}`}
        </Text>
        <Text variant="caption" color="muted">
          {totals}
        </Text>
      </View>
      {hasLongMarks && (
        <Text variant="badge" style={styles.marks}>
          {marks}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  leading: { minWidth: LEADING_WIDTH },
  marks: { marginLeft: LEADING_WIDTH + SPACE.sm },
  middle: { flexGrow: 1, flexBasis: 96 },
  unbrokenMiddle: { flexGrow: 1 },
  looks: { fontSize: 14 },
  bar: { width: 68 },
});
