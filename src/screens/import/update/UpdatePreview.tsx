import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useCommitEdit } from '../../../commands/useCommitEdit';
import type { Edit } from '../../../edits/edit';
import { joinParts } from '../../../format/text';
import type { Production } from '../../../production/schema';
import { applyUpdate } from '../../../spreadsheet/update/applyUpdate';
import {
  countUpdates,
  isAcceptedByDefault,
  listKeys,
  type UpdateItem,
} from '../../../spreadsheet/update/updateItem';
import type { UpdatePlan } from '../../../spreadsheet/update/updatePlan';
import { Button, ButtonRow } from '../../../ui/Button';
import { Footer } from '../../../ui/Footer';
import { Column, Row } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { ScrollArea } from '../../../ui/ScrollArea';
import { SectionHeading } from '../../../ui/SectionHeading';
import { SplitView, useIsWide } from '../../../ui/SplitView';
import { Text } from '../../../ui/Text';
import { UpdateEffects } from './UpdateEffects';
import { UpdateItemCard } from './UpdateItemCard';
import { listUpdateRows, type UpdateRow } from './updateRows';

type Props = {
  production: Production;
  plan: UpdatePlan;
  /** Scrolls with the list, above everything else. */
  header?: ReactNode;
  onAddInstead: () => void;
  /** Called after the update is saved, or when there is nothing to update. */
  onDone: () => void;
};

function describeCounts(items: readonly UpdateItem[], removalWord: 'missing' | 'deleted'): string {
  const { added, changed, removed } = countUpdates(items);
  return joinParts(
    [
      added > 0 && `${added} added`,
      changed > 0 && `${changed} changed`,
      removed > 0 && `${removed} ${removalWord}`,
    ],
    ', ',
  );
}

/** Lists the differences between a production and a sheet, and saves the ticked ones as one edit. */
export function UpdatePreview({ production, plan, header, onAddInstead, onDone }: Props): ReactElement {
  const commitEdit = useCommitEdit();
  const isWide = useIsWide();
  /** The user's choices by item key. The other items have their default. */
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const acceptedItems = plan.items.filter((item) => choices.get(item.key) ?? isAcceptedByDefault(item));
  const acceptedKeys = listKeys(acceptedItems);
  // A tick is painted before the preview of the whole show is recomputed.
  const deferredKeys = useDeferredValue(acceptedKeys);
  const hasDifferences = plan.items.length > 0;

  function setAccepted(items: readonly UpdateItem[], isAccepted: boolean): void {
    setChoices(new Map([...choices, ...items.map((item) => [item.key, isAccepted] as const)]));
  }

  function saveUpdate(): void {
    const description = joinParts(['Updated from the sheet', describeCounts(acceptedItems, 'deleted')], ': ');
    const edit: Edit = (current, context) => applyUpdate(current, plan, acceptedKeys, context);
    if (commitEdit(description, edit, { hasToast: true })) onDone();
  }

  function renderRow({ item: row }: { item: UpdateRow }): ReactElement {
    if (row.type === 'item')
      return (
        <UpdateItemCard
          item={row.item}
          isChecked={acceptedKeys.has(row.item.key)}
          onChange={(isChecked) => setAccepted([row.item], isChecked)}
        />
      );
    const areAllAccepted = row.items.every((item) => acceptedKeys.has(item.key));
    const label = areAllAccepted ? 'Untick all' : 'Tick all';
    return (
      <Row wraps spreads>
        <SectionHeading>{`${row.title} (${row.items.length})`}</SectionHeading>
        {row.items.length > 1 && (
          <Button
            variant="plain"
            label={label}
            aria-label={`${label}: ${row.title}`}
            onPress={() => setAccepted(row.items, !areAllAccepted)}
          />
        )}
      </Row>
    );
  }

  const effects = hasDifferences && (
    <UpdateEffects production={production} plan={plan} acceptedKeys={deferredKeys} isCollapsible={!isWide} />
  );
  const list = (
    <List
      data={listUpdateRows(plan.items)}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={
        <Column gap="xs">
          {header}
          <Text role="heading" variant="heading">
            {describeCounts(plan.items, 'missing') ||
              (hasDifferences ? 'No change differs.' : 'Nothing differs.')}
          </Text>
          <Text color="muted">
            {hasDifferences
              ? 'Tick what to take from the sheet.'
              : 'This production already matches the sheet.'}
          </Text>
          {!isWide && effects}
        </Column>
      }
    />
  );

  return (
    <>
      <SplitView main={list} side={isWide && effects && <ScrollArea>{effects}</ScrollArea>} />
      <Footer>
        <ButtonRow>
          <Button grows label="Add as new instead" onPress={onAddInstead} />
          {hasDifferences ? (
            <Button
              grows
              variant="primary"
              label="Update"
              disabled={acceptedItems.length === 0}
              onPress={saveUpdate}
            />
          ) : (
            <Button grows variant="primary" label="Done" onPress={onDone} />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
}
