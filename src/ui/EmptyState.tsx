import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { createStyleHook, SPACE } from './theme';

type Props = { icon: IconName; title: string; message?: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={34} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" isCentered>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { width: '100%', maxWidth: 340, alignSelf: 'center', paddingVertical: SPACE.xl },
  icon: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
}));
