import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParams } from '../../commands/routes';
import { formatCount } from '../../format/text';
import { countProblems } from '../../schedule/changeIssues';
import { useProduction } from '../../store/storeHooks';
import { Icon } from '../../ui/Icon';
import { Row, useGutter } from '../../ui/layout';
import { MessageSlot } from '../../ui/MessageSlot';
import { useIsWide } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePreloadedTabs } from './usePreloadedTabs';

const TAB_ICONS = {
  Changes: 'shirt',
  Conflicts: 'warning',
  'Run Sheet': 'document-text',
  Setup: 'people',
} as const;
const MAX_BADGE_COUNT = 99;

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  name: keyof TabParams;
  isSelected: boolean;
  isWide: boolean;
  problemCount: number;
};

function Tab({ navigation, name, isSelected, isWide, problemCount }: TabProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={problemCount > 0 ? `${name}, ${formatCount(problemCount, 'problem')}` : name}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, isWide && styles.wideTab]}
    >
      <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} size={24} />
      <Text variant={isWide ? 'label' : 'small'} color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {name}
      </Text>
      {problemCount > 0 && (
        <Text
          variant="small"
          color="onDanger"
          isCentered
          style={[styles.badge, !isWide && styles.cornerBadge]}
        >
          {problemCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : problemCount}
        </Text>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const gutter = useGutter();
  const isWide = useIsWide();
  const problemCount = countProblems(useProduction());
  usePreloadedTabs({ navigation, state });
  return (
    <>
      <MessageSlot position="tabBar" />
      <Row
        gap="none"
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom, paddingHorizontal: gutter - SPACE.lg }]}
      >
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            navigation={navigation}
            name={name as keyof TabParams}
            isSelected={index === state.index}
            isWide={isWide}
            problemCount={name === 'Conflicts' ? problemCount : 0}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  wideTab: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  cornerBadge: { position: 'absolute', top: SPACE.xs, start: '55%' },
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.dangerFill,
  },
}));
