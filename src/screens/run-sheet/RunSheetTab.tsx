import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRootNavigation } from '../../commands/routes';
import { SAFETY_REMINDER } from '../../paperwork/sheetScope';
import { useProduction } from '../../store/storeHooks';
import { useSheetScope } from '../../store/useSheetScope';
import { AfterFirstPaint } from '../../ui/AfterFirstPaint';
import { Button, ButtonRow } from '../../ui/Button';
import { ActionBar } from '../../ui/Footer';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';
import { RunSheetList } from './RunSheetList';
import { SheetFilterBar } from './SheetFilterBar';
import { TrackPane } from './TrackPane';

export function RunSheetTab(): ReactElement {
  const production = useProduction();
  const navigation = useRootNavigation();
  const scope = useSheetScope(production);
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  // In large text a pinned reminder would leave no room for the list, so it follows the list instead.
  const isReminderPinned = fontScale <= MAX_BAR_FONT_SCALE;
  const reminder = (
    <Text variant="footnote" color="muted">
      {SAFETY_REMINDER}
    </Text>
  );

  const main = (
    <>
      <SheetFilterBar production={production} scope={scope} />
      <RunSheetList production={production} scope={scope} footer={isReminderPinned ? undefined : reminder} />
      <ActionBar>
        {isReminderPinned && reminder}
        <ButtonRow>
          <Button
            grows
            icon="moon-outline"
            label="Wings view"
            disabled={production.changes.length === 0}
            onPress={() => navigation.navigate('Wings')}
          />
          <Button
            grows
            variant="primary"
            icon="share-outline"
            label="Export"
            disabled={scope.approved.length === 0}
            onPress={() => navigation.navigate('Export')}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
  const side = isWide && (
    <AfterFirstPaint>
      <TrackPane production={production} scope={scope} />
    </AfterFirstPaint>
  );
  return <SplitView main={main} side={side} />;
}
