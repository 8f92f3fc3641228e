import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { Screen } from '../../components/Screen';
import { substituteDresser } from '../../planning/substitution';
import { findRecord } from '../../production/records';
import type { Dresser, Production } from '../../production/schema';
import { useProduction } from '../../store/storeHooks';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { CoverField } from './CoverField';
import { PlanPreview } from './PlanPreview';
import { SearchedPlan } from './SearchedPlan';

const MODE_LABELS = { search: 'Share out', substitute: 'One substitute' };

function AbsencePlan({ production, absent }: { production: Production; absent: Dresser }): ReactElement {
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('search');
  const [substituteName, setSubstituteName] = useState<string>();
  const modeControl = (
    <SegmentedControl label="How to cover" labelsByValue={MODE_LABELS} value={mode} onChange={setMode} />
  );
  if (mode === 'search')
    return <SearchedPlan production={production} absentId={absent.id} controls={modeControl} />;
  return (
    <PlanPreview
      production={production}
      edit={
        substituteName === undefined
          ? undefined
          : (current, context) => substituteDresser(current, absent.id, substituteName, context)
      }
      absentName={absent.name}
      description={`Gave ${absent.name}’s track to ${substituteName}`}
      controls={
        <>
          {modeControl}
          <CoverField
            label="Who takes the whole track?"
            type="dresser"
            people={production.dressers}
            isAvailable={({ id, isOut }) => id !== absent.id && !isOut}
            name={substituteName}
            onChange={setSubstituteName}
          />
        </>
      }
    />
  );
}

export function DresserPlanScreen({ route }: ScreenProps<'DresserPlan'>): ReactElement {
  const production = useProduction();
  const absent = findRecord(production, 'dresser', route.params.absentId ?? null);
  return (
    <Screen title={absent ? `Without ${absent.name}` : 'Fix dresser conflicts'}>
      {absent ? (
        <AbsencePlan production={production} absent={absent} />
      ) : (
        <SearchedPlan production={production} />
      )}
    </Screen>
  );
}
