import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinParts } from '../../format/text';
import type { SheetExample } from '../../spreadsheet/import/examples';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook, SPACE } from '../../ui/theme';

export function ExampleCard({ example }: { example: SheetExample }): ReactElement {
  const styles = useStyles();
  const spokenRows = example.rows.map((cells) => joinParts(cells, ', ')).join('. ');
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{example.title}</Text>
        <Text variant="caption" color="muted">
          {example.description}
        </Text>
      </Column>
      <View accessible role="img" aria-label={`Example: ${spokenRows}`} style={styles.grid}>
        {example.rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map((text, columnIndex) => (
              <Text
                key={columnIndex}
                grows
                variant="small"
                color={rowIndex === 0 ? 'accent' : 'text'}
                style={[styles.cell, rowIndex === 0 && styles.heading]}
              >
                {text}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { gap: 1, padding: 1, backgroundColor: colors.border },
  row: { flexDirection: 'row', gap: 1 },
  cell: { padding: SPACE.xs, backgroundColor: colors.surface },
  heading: { backgroundColor: colors.accentSoft },
}));
