import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useRootNavigation, type TabParams } from '../../commands/routes';
import { findRecord } from '../../production/records';
import { ALL_CHANGES, type ChangeCriteria } from '../../schedule/changeFilters';
import { useProduction } from '../../store/storeHooks';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { ChangeEditor } from '../change-editor/ChangeEditor';
import { ChangesPane } from './ChangesPane';
import { useEditorPane } from './useEditorPane';

type Props = BottomTabScreenProps<TabParams, 'Changes'>;

/** The list of changes. On a tablet the editor opens beside it, and on a phone as a screen. */
export function ChangesTab({ route, navigation }: Props): ReactElement {
  const production = useProduction();
  const rootNavigation = useRootNavigation();
  const isWide = useIsWide();
  const { target, guardRef, setTarget, requestTarget } = useEditorPane(navigation);
  const [{ filter, query }, setOwnCriteria] = useState(ALL_CHANGES);
  const requestedRecord = route.params?.usedRecord;
  const usedRecord =
    requestedRecord && findRecord(production, requestedRecord.type, requestedRecord.id)
      ? requestedRecord
      : undefined;
  const criteria: ChangeCriteria = { filter, query, usedRecord };

  // Setup promises every change that uses the record, so an earlier filter or search ends.
  const [previousRecord, setPreviousRecord] = useState(requestedRecord);
  if (requestedRecord !== previousRecord) {
    setPreviousRecord(requestedRecord);
    if (requestedRecord) setOwnCriteria(ALL_CHANGES);
  }

  function changeCriteria(next: ChangeCriteria): void {
    setOwnCriteria(next);
    if (next.usedRecord !== requestedRecord) navigation.setParams({ usedRecord: next.usedRecord });
  }

  function openChange(changeId: string): void {
    if (isWide) void requestTarget({ changeId });
    else rootNavigation.navigate('ChangeEditor', { changeId, criteria });
  }

  return (
    <SplitView
      main={
        <ChangesPane
          production={production}
          criteria={criteria}
          openChangeId={target?.changeId}
          onCriteriaChange={changeCriteria}
          onOpen={openChange}
        />
      }
      side={
        target && (
          <ChangeEditor
            isPane
            target={target}
            criteria={criteria}
            guardRef={guardRef}
            onOpen={setTarget}
            onClose={() => setTarget(null)}
          />
        )
      }
    />
  );
}
