import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TabParams } from '../../commands/routes';
import { formatCount } from '../../format/text';
import { countProblems } from '../../schedule/changeIssues';
import { useProduction } from '../../store/storeHooks';
import { Icon } from '../../ui/Icon';
import { Row, useGutter } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook, SPACE } from '../../ui/theme';
import { Toast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';

const TAB_ICONS = {
  Changes: 'shirt',
  Conflicts: 'warning',
  'Run Sheet': 'document-text',
  Setup: 'people',
} as const;
const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const gutter = useGutter();
  const production = useProduction();
  const problemCount = countProblems(production);
  return (
    <View>
      <Toast />
      <Row
        gap="none"
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom, paddingHorizontal: gutter - SPACE.lg }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'muted';
          const hasBadge = name === 'Conflicts' && problemCount > 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={hasBadge ? `${name}, ${formatCount(problemCount, 'problem')}` : name}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
                size={24}
              />
              <Text variant="small" color={color}>
                {name}
              </Text>
              {hasBadge && (
                <Text variant="small" color="onDanger" isCentered style={styles.badge}>
                  {problemCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : problemCount}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.dangerFill,
  },
}));
