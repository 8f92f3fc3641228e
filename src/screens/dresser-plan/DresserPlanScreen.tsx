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

const CONFLICT_MODE_LABELS = { full: 'Turns and teams', turns: 'Turns only' };
const ABSENCE_MODE_LABELS = { search: 'Share out', substitute: 'One substitute' };

function ConflictPlan({ production }: { production: Production }): ReactElement {
  const [mode, setMode] = useState<keyof typeof CONFLICT_MODE_LABELS>('full');
  return (
    <SearchedPlan
      production={production}
      keepsTeams={mode === 'turns'}
      controls={
        <SegmentedControl
          label="What may change"
          labelsByValue={CONFLICT_MODE_LABELS}
          value={mode}
          onChange={setMode}
        />
      }
    />
  );
}

function AbsencePlan({ production, absent }: { production: Production; absent: Dresser }): ReactElement {
  const [mode, setMode] = useState<keyof typeof ABSENCE_MODE_LABELS>('search');
  const [substituteName, setSubstituteName] = useState<string>();
  const modeControl = (
    <SegmentedControl
      label="How to cover"
      labelsByValue={ABSENCE_MODE_LABELS}
      value={mode}
      onChange={setMode}
    />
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
        <ConflictPlan production={production} />
      )}
    </Screen>
  );
}
