import { useMemo, useState, type ReactElement } from 'react';
import { useRootNavigation, type ScreenProps } from '../../commands/routes';
import { RecordPicker } from '../../components/RecordPicker';
import { Screen } from '../../components/Screen';
import { planSubstitution } from '../../planning/dresserPlan';
import { getRecordName } from '../../production/records';
import { useProduction } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { PlanPreview, type PlanContext } from './PlanPreview';
import { usePlanSearch } from './usePlanSearch';

const MODE_LABELS = { search: 'Share out', substitute: 'One substitute' };

function SearchedPlan(props: PlanContext): ReactElement {
  const navigation = useRootNavigation();
  const { plan, progress } = usePlanSearch(props.production, props.absentId);
  if (plan) return <PlanPreview {...props} plan={plan} />;
  return (
    <>
      <ScrollArea>
        {props.header}
        <Spinner label="Planning" />
        <Text isCentered>Looking for the best plan: {Math.round(progress * 100)}%</Text>
      </ScrollArea>
      <Footer>
        <Button label="Cancel" onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}

function SubstitutePlan({ production, absentId, header }: PlanContext & { absentId: string }): ReactElement {
  const [substituteIds, setSubstituteIds] = useState<string[]>([]);
  const plan = useMemo(
    () => (substituteIds.length > 0 ? planSubstitution(production, absentId, substituteIds[0]) : null),
    [production, absentId, substituteIds],
  );
  const controls = (
    <>
      {header}
      <RecordPicker
        label="Who takes the whole track?"
        type="dresser"
        records={production.dressers.filter(({ id }) => id !== absentId)}
        selectedIds={substituteIds}
        onChange={setSubstituteIds}
      />
    </>
  );
  if (plan) return <PlanPreview production={production} absentId={absentId} header={controls} plan={plan} />;
  return (
    <>
      <ScrollArea>{controls}</ScrollArea>
      <Footer />
    </>
  );
}

export function DresserPlanScreen({ route }: ScreenProps<'DresserPlan'>): ReactElement {
  const production = useProduction();
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('search');
  const { absentId } = route.params;
  if (absentId === undefined)
    return (
      <Screen title="Fix dresser conflicts">
        <SearchedPlan production={production} />
      </Screen>
    );
  const Plan = mode === 'search' ? SearchedPlan : SubstitutePlan;
  return (
    <Screen title={`Without ${getRecordName(production, 'dresser', absentId)}`}>
      <Plan
        production={production}
        absentId={absentId}
        header={
          <SegmentedControl
            label="How to cover"
            labelsByValue={MODE_LABELS}
            value={mode}
            onChange={setMode}
          />
        }
      />
    </Screen>
  );
}
