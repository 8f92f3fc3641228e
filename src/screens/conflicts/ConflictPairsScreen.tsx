import { sumBy } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../format/text';
import { getConflicts, listPairs } from '../../schedule/conflicts';
import { describeResource } from '../../schedule/conflictText';
import { isOverlapping } from '../../schedule/intervals';
import { useProduction } from '../../store/storeHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { PairCard } from './PairCard';

const PAGE_SIZE = 200;

export function ConflictPairsScreen({ route }: ScreenProps<'ConflictPairs'>): ReactElement {
  const production = useProduction();
  const [loadedCount, setLoadedCount] = useState(PAGE_SIZE);
  const { resourceId, interval } = route.params;
  // A fix can split the original group, so every group of the resource in its interval is listed.
  const groups = getConflicts(production).groups.filter(
    (group) => group.resourceId === resourceId && isOverlapping(group, interval),
  );
  const pairCount = sumBy(groups, (group) => group.pairCount);
  return (
    <Screen
      title={groups.length > 0 ? describeResource(production, groups[0]) : 'Conflicts'}
      subtitle={formatCount(pairCount, 'pair')}
    >
      <List
        data={listPairs(groups, loadedCount)}
        keyExtractor={(pair) => pair.changeA.id + pair.changeB.id}
        renderItem={({ item }) => <PairCard production={production} pair={item} />}
        onEndReached={() => loadedCount < pairCount && setLoadedCount(loadedCount + PAGE_SIZE)}
        ListEmptyComponent={<EmptyState icon="checkmark-done" title="These conflicts are all fixed" />}
      />
      <Footer />
    </Screen>
  );
}
