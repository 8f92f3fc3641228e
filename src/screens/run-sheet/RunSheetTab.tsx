import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRootNavigation } from '../../commands/routes';
import { useApproveChanges } from '../../commands/useApproveChanges';
import { SheetEntryCard } from '../../components/SheetEntryCard';
import { formatCount } from '../../format/text';
import { buildSheetEntry } from '../../paperwork/sheetEntry';
import { describeCounts, SAFETY_REMINDER } from '../../paperwork/sheetScope';
import { listApprovableDrafts } from '../../production/completeness';
import { useProduction } from '../../store/storeHooks';
import { useSheetScope } from '../../store/useSheetScope';
import { Button, ButtonRow } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ActionBar } from '../../ui/Footer';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';
import { SheetFilterBar } from './SheetFilterBar';

export function RunSheetTab(): ReactElement {
  const production = useProduction();
  const navigation = useRootNavigation();
  const approveChanges = useApproveChanges(production);
  const scope = useSheetScope(production);
  const isEmpty = scope.approved.length === 0;
  const approvableCount = isEmpty ? listApprovableDrafts(scope.drafts).length : 0;
  // In large text a pinned reminder would leave no room for the list, so it follows the list instead.
  const isReminderPinned = useWindowDimensions().fontScale <= MAX_BAR_FONT_SCALE;
  const reminder = (
    <Text variant="footnote" color="muted">
      {SAFETY_REMINDER}
    </Text>
  );

  return (
    <Column grows gap="none">
      <SheetFilterBar production={production} scope={scope} />
      <List
        data={scope.approved}
        keyExtractor={(change) => change.id}
        scrollResetKey={scope.label}
        renderItem={({ item }) => <SheetEntryCard entry={buildSheetEntry(production, item)} />}
        ListHeaderComponent={
          <Text variant="label" color="muted">
            {describeCounts(scope)}
          </Text>
        }
        ListFooterComponent={isReminderPinned ? null : reminder}
        ListEmptyComponent={
          <EmptyState
            icon="document-text-outline"
            title="Nothing approved yet"
            message="Approve at least one change to export"
          >
            {approvableCount > 0 && (
              <Button
                label={`Approve ${formatCount(approvableCount, 'complete draft')}`}
                onPress={() => approveChanges(scope.drafts)}
              />
            )}
          </EmptyState>
        }
      />
      <ActionBar>
        {isReminderPinned && reminder}
        <ButtonRow>
          <Button
            grows
            icon="moon-outline"
            label="Wings view"
            disabled={isEmpty && scope.unstaffed.length === 0}
            onPress={() => navigation.navigate('Wings')}
          />
          <Button
            grows
            variant="primary"
            icon="share-outline"
            label="Export"
            disabled={isEmpty}
            onPress={() => navigation.navigate('Export')}
          />
        </ButtonRow>
      </ActionBar>
    </Column>
  );
}
