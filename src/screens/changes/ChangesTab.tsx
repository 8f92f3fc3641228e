import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useRootNavigation, type TabParams } from '../../commands/routes';
import { useProduction } from '../../store/storeHooks';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { useValueAfterPaint } from '../../ui/useValueAfterPaint';
import { ChangeEditor } from '../change-editor/ChangeEditor';
import { ChangesPane } from './ChangesPane';
import { useChangeCriteria } from './useChangeCriteria';
import { useEditorPane } from './useEditorPane';

type Props = BottomTabScreenProps<TabParams, 'Changes'>;

/** The list of changes. On a tablet the editor opens beside it, and on a phone as a screen. */
export function ChangesTab({ route, navigation }: Props): ReactElement {
  const production = useProduction();
  // An edited row updates itself. The counts and the order of the rows follow once that is painted.
  const paintedProduction = useValueAfterPaint(production);
  const rootNavigation = useRootNavigation();
  const isWide = useIsWide();
  const { target, guardRef, setTarget, requestTarget } = useEditorPane(navigation);
  const [criteria, setCriteria] = useChangeCriteria(production, route.params?.usedRecord);

  function openChange(changeId: string): void {
    if (isWide) void requestTarget({ changeId });
    else rootNavigation.navigate('ChangeEditor', { changeId, criteria });
  }

  return (
    <SplitView
      main={
        <ChangesPane
          production={paintedProduction}
          criteria={criteria}
          openChangeId={target?.changeId}
          onCriteriaChange={setCriteria}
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
