import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useAppSelector } from '../../store/storeHooks';
import { useGutter } from '../../ui/layout';
import { OptionRow } from '../../ui/OptionRow';
import { createStyleHook, SPACE } from '../../ui/theme';

export function RunThroughBanner(): ReactElement | null {
  const styles = useStyles();
  const gutter = useGutter();
  const navigation = useRootNavigation();
  const isInProgress = useAppSelector(
    (state) => state.openProduction.workspace.runThrough?.isFinished === false,
  );
  if (!isInProgress) return null;
  return (
    <OptionRow
      icon="stopwatch"
      color="accent"
      label="Return to the run-through"
      onPress={() => navigation.navigate('RunThrough')}
      style={[styles.banner, { paddingHorizontal: gutter }]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { marginBottom: SPACE.sm, backgroundColor: colors.accentSoft },
}));
