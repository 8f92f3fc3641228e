import type { ReactElement } from 'react';
import { flushWrites } from '../store/editThunks';
import { selectHasFailedWrite } from '../store/selectors';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import { Button } from '../ui/Button';
import { Column, Row, useGutter } from '../ui/layout';
import { Text } from '../ui/Text';
import { createStyleHook, SPACE } from '../ui/theme';

export function NotSavedBanner(): ReactElement | null {
  const styles = useStyles();
  const gutter = useGutter();
  const dispatch = useAppDispatch();
  const hasFailedWrite = useAppSelector(selectHasFailedWrite);
  if (!hasFailedWrite) return null;
  return (
    <Row role="alert" style={[styles.banner, { paddingHorizontal: gutter }]}>
      <Column grows gap="none">
        <Text variant="strong" color="danger">
          Not saved
        </Text>
        <Text variant="caption" color="danger">
          Keep the app open. Free some space, or share a backup file.
        </Text>
      </Column>
      <Button variant="danger" label="Retry" onPress={() => dispatch(flushWrites())} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { paddingVertical: SPACE.sm, marginBottom: SPACE.sm, backgroundColor: colors.dangerSoft },
}));
