import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStatus, InlineMarks, TotalBar } from '../../components/ChangeLines';
import { BufferBadge } from '../../components/changeParts';
import type { ChangeRowText } from '../../components/changeRowText';
import { joinParts } from '../../format/text';
import type { QuickChange } from '../../production/schema';
import type { Timing } from '../../schedule/timing';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import type { CellName, TableColumn } from './tableColumns';

/** The left padding of a row that has a checkbox. */
export const CHECKBOX_INDENT = 40;

type Content = { change: QuickChange; text: ChangeRowText; timing: Timing };

function Cell({ name, change, text, timing }: Content & { name: CellName }): ReactElement | null {
  switch (name) {
    case 'cue':
      return <Text variant="strong">{change.cueLabel}</Text>;
    case 'performer':
      return (
        <View style={styles.performer}>
          <Text variant="strong">{text.performer}</Text>
          <Text variant="badge">
            <InlineMarks dangerMarks={text.dangerMarks} warningMarks={text.warningMarks} />
          </Text>
        </View>
      );
    case 'status':
      return (
        <Text variant="footnote" color={change.status === 'approved' ? 'accent' : 'muted'}>
          {formatStatus(change.status)}
        </Text>
      );
    case 'bar':
      return (
        <View style={styles.bar}>
          <TotalBar timing={timing} />
        </View>
      );
    case 'buffer':
      return <BufferBadge timing={timing} />;
    case 'start':
    case 'looks':
    case 'station':
      return <Text variant="caption">{text[name]}</Text>;
    case 'stationAndTeam':
      return (
        <Text variant="footnote" color="muted">
          {joinParts([text.station, text.team])}
        </Text>
      );
    case 'team':
    case 'totals':
      return text[name] === '' ? null : (
        <Text variant="footnote" color="muted">
          {text[name]}
        </Text>
      );
  }
}

export function TableCells({ columns, ...content }: Content & { columns: TableColumn[] }): ReactElement[] {
  return columns.map(({ title, weight, cells }) => (
    <View key={title} style={[{ flex: weight }, cells.includes('buffer') && styles.badgeColumn]}>
      {cells.map((name) => (
        <Cell key={name} name={name} {...content} />
      ))}
    </View>
  ));
}

type HeadingProps = { section: string; columns: TableColumn[]; isIndented: boolean };

/** Starts each section with the column titles. The section's name takes the place of the first title. */
export function TableHeading({ section, columns, isIndented }: HeadingProps): ReactElement {
  const [first, ...others] = columns;
  return (
    <View style={[styles.heading, isIndented && styles.indented]}>
      <Text role="heading" variant="label" style={{ flex: first.weight }}>
        {section || first.title}
      </Text>
      {others.map(({ title, weight }) => (
        <Text key={title} aria-hidden variant="small" color="muted" style={{ flex: weight }}>
          {title}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  performer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  badgeColumn: { alignItems: 'flex-start', gap: 1 },
  bar: { paddingBottom: SPACE.xs, paddingRight: SPACE.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
  },
  indented: { paddingLeft: CHECKBOX_INDENT },
});
