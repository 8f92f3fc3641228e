import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card } from './Card';
import { createStyleHook } from './theme';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each two. The rows supply their own padding. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
