import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatOptionalClock, formatStepDuration } from '../format/showClock';
import { joinParts } from '../format/text';
import type { SheetEntry, SheetStep } from '../paperwork/sheetEntry';
import { describeStepOwner } from '../paperwork/stepText';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/theme';
import { CueLine, PerformerLine } from './changeParts';

export function IconLine({
  icon,
  text,
  isLarge,
}: {
  icon: IconName;
  text: string;
  isLarge?: boolean;
}): ReactElement {
  return (
    <Row>
      <Icon name={icon} color="muted" size={isLarge ? 22 : 16} />
      <Text variant={isLarge ? 'large' : 'body'}>{text}</Text>
    </Row>
  );
}

type Props = { entry: SheetEntry; isLarge?: boolean };

export function EntryMarks({ entry, isLarge }: Props): ReactElement | null {
  if (entry.marks.length === 0) return null;
  return (
    <Row wraps gap="xs">
      {entry.marks.map(({ text, severity }) => (
        <Badge key={text} text={text} tone={severity} isLarge={isLarge} />
      ))}
    </Row>
  );
}

/** The top of a card: everything but the steps. `details` share one line. */
export function EntrySummary({ entry, details }: { entry: SheetEntry; details: string[] }): ReactElement {
  const { change, timing, turnText } = entry;
  return (
    <>
      <CueLine change={change} timing={timing} />
      <PerformerLine names={entry} />
      <Text color="muted">{joinParts(details)}</Text>
      <EntryMarks entry={entry} />
      {turnText !== '' && (
        <Text variant="strong" color="accent">
          {turnText}
        </Text>
      )}
      {change.notes !== '' && <IconLine icon="document-text" text={change.notes} />}
    </>
  );
}

/** The numbered steps. Given `readerId`, that person's steps stand out and other people's recede. */
export function EntrySteps({
  entry,
  isLarge,
  readerId = null,
}: Props & { readerId?: string | null }): ReactElement {
  function getColor({ ownerId }: SheetStep): ColorName {
    if (readerId === null || ownerId === null) return 'text';
    return ownerId === readerId ? 'accent' : 'muted';
  }

  return (
    <Column gap={isLarge ? 'sm' : 'xs'}>
      {entry.steps.map((step) => {
        const owner = describeStepOwner(step, readerId);
        return (
          <Row key={step.number}>
            <Text grows variant={isLarge ? 'large' : 'body'} color={getColor(step)}>
              {`${step.number}. ${step.description}`}
              {owner !== '' && (
                <Text variant={isLarge ? 'strong' : 'caption'} color={getColor(step)}>{` (${owner})`}</Text>
              )}
            </Text>
            <Text color="muted" style={styles.stepTimes}>
              {joinParts([formatStepDuration(step.durationSec), formatOptionalClock(step.cumulativeSec, '')])}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ stepTimes: { maxWidth: '40%', textAlign: 'right' } });
