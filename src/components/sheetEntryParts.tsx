import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatOptionalClock, formatStepDuration } from '../format/showClock';
import { joinParts } from '../format/text';
import type { SheetEntry, SheetStep } from '../paperwork/sheetEntry';
import { describeStepOwner } from '../paperwork/stepText';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/theme';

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
