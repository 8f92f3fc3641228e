import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useRunThrough } from '../../commands/useRunThrough';
import { isRunning } from '../../rehearsal/stopwatch';
import { useGutter } from '../../ui/layout';
import { OptionRow } from '../../ui/OptionRow';
import { createStyleHook, SPACE } from '../../ui/theme';

export function RunThroughBanner(): ReactElement | null {
  const styles = useStyles();
  const gutter = useGutter();
  const navigation = useRootNavigation();
  const run = useRunThrough();
  if (!run || run.isFinished) return null;
  return (
    <OptionRow
      icon={isRunning(run.stopwatch) ? 'stopwatch' : 'pause'}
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
