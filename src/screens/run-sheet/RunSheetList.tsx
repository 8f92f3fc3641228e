import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useRootNavigation } from '../../commands/routes';
import { useApproveChanges } from '../../commands/useApproveChanges';
import { CueListNotice } from '../../components/CueListNotice';
import { SheetEntryCard } from '../../components/SheetEntryCard';
import { formatCount } from '../../format/text';
import { groupChangesBySection } from '../../paperwork/parts/sheetRows';
import { getSheetEntry } from '../../paperwork/sheetEntry';
import {
  describeCounts,
  describeOmittedDrafts,
  NOTHING_APPROVED_MESSAGE,
  type SheetScope,
} from '../../paperwork/sheetScope';
import { listApprovableDrafts } from '../../production/completeness';
import type { Production } from '../../production/schema';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, useGutter } from '../../ui/layout';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const TYPICAL_CARD_HEIGHT = 300;

type Props = { production: Production; scope: SheetScope };

function NothingApproved({ production, scope }: Props): ReactElement {
  const navigation = useRootNavigation();
  const approveChanges = useApproveChanges(production);
  const approvableCount = listApprovableDrafts(scope.drafts).length;
  return (
    <EmptyState icon="document-text-outline" title="Nothing approved yet" message={NOTHING_APPROVED_MESSAGE}>
      {approvableCount > 0 && (
        <Button
          label={`Approve ${formatCount(approvableCount, 'complete draft')}`}
          onPress={() => approveChanges(scope.drafts)}
        />
      )}
      {production.changes.length > 0 && (
        <Button
          icon="print-outline"
          label="Print tracks with drafts"
          onPress={() => navigation.navigate('Export')}
        />
      )}
    </EmptyState>
  );
}

/** A FlatList, which paints its first cards without the measuring passes that FlashList needs. */
export function RunSheetList({ production, scope, footer }: Props & { footer?: ReactElement }): ReactElement {
  const gutter = useGutter();
  const { height } = useWindowDimensions();
  const items = groupChangesBySection(production, scope.approved, (change) => change).flatMap(
    ({ section, items: changes }) =>
      changes.map((change, index) => ({ change, heading: index === 0 ? section : '' })),
  );
  return (
    <FlatList
      data={items}
      keyExtractor={({ change }) => change.id}
      key={scope.label}
      tabIndex={0}
      initialNumToRender={Math.ceil(height / TYPICAL_CARD_HEIGHT)}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      renderItem={({ item: { change, heading } }) => (
        <Column>
          {heading !== '' && <SectionHeading>{heading}</SectionHeading>}
          <SheetEntryCard entry={getSheetEntry(production, change)} />
        </Column>
      )}
      ListHeaderComponent={
        <Column>
          <Text variant="label" color="muted">
            {describeCounts(scope)}
          </Text>
          <CueListNotice
            production={production}
            tone="warning"
            title={describeOmittedDrafts(scope)}
            changes={scope.drafts}
          />
        </Column>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={<NothingApproved production={production} scope={scope} />}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.sm, paddingVertical: SPACE.sm } });
