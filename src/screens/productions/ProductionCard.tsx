import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeLastBackup, formatDateTime } from '../../format/dateText';
import { formatCount, joinParts } from '../../format/text';
import { listReadinessMarks } from '../../schedule/readiness';
import type { LibraryEntry } from '../../store/librarySlice';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { createStyleHook, MIN_TARGET_SIZE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useEntryCommands } from './useEntryCommands';

export function ProductionCard({ entry }: { entry: LibraryEntry }): ReactElement {
  const styles = useStyles();
  const { title, showProduction, showMenu } = useEntryCommands(entry);
  if (!entry.summary) {
    return (
      <Card>
        <Spinner label="Loading production" />
      </Card>
    );
  }

  const { venue, changeCount, readiness, updatedAt, lastBackupAt } = entry.summary;
  const marks = readiness ? listReadinessMarks(readiness, changeCount) : [];
  const contentText = joinParts([venue, formatCount(changeCount, 'change')]);
  const approvalText =
    readiness && changeCount > 0 && `${readiness.approvedCount} of ${changeCount} approved`;
  const datesText = `Edited ${formatDateTime(updatedAt)}\n${describeLastBackup(lastBackupAt)}`;
  const label = joinParts(
    [title, contentText, approvalText, ...marks.map(({ text }) => text), datesText],
    ', ',
  );
  return (
    <Card style={styles.card}>
      <Touchable label={label} onPress={showProduction} style={styles.content}>
        <Column gap="xs" style={styles.heading}>
          <Text variant="title">{title}</Text>
          <Text>{contentText}</Text>
        </Column>
        {approvalText && (
          <Row wraps>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(100 * readiness.approvedCount) / changeCount}%` }]} />
            </View>
            <Text variant="label">{approvalText}</Text>
          </Row>
        )}
        {marks.length > 0 && (
          <Row wraps gap="xs">
            {marks.map(({ text, severity }) => (
              <Badge key={text} text={text} tone={severity} />
            ))}
          </Row>
        )}
        <Text variant="caption" color="muted" style={styles.dates}>
          {datesText}
        </Text>
      </Touchable>
      <IconButton
        label={`More for ${title}`}
        icon="ellipsis-horizontal"
        onPress={showMenu}
        style={styles.menuButton}
      />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg },
  heading: { paddingEnd: MIN_TARGET_SIZE - SPACE.sm },
  track: {
    flexGrow: 1,
    minWidth: 80,
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
  dates: { marginTop: 'auto' },
  menuButton: { position: 'absolute', top: 6, end: 6 },
}));
