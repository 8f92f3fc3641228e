import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../format/text';
import { countOwnChanges, coverPerformer } from '../../planning/performerCover';
import { getRecordName } from '../../production/records';
import { useProduction } from '../../store/storeHooks';
import { Chip } from '../../ui/Chip';
import { CoverField } from './CoverField';
import { PlanPreview } from './PlanPreview';

/** `coverNames` is as in `coverPerformer`. With `keepsOwnChanges`, the last cover plays both tracks. */
type Answers = { coverNames: string[]; keepsOwnChanges: boolean };

export function PerformerCoverScreen({ route }: ScreenProps<'PerformerCover'>): ReactElement {
  const production = useProduction();
  const [{ coverNames, keepsOwnChanges }, setAnswers] = useState<Answers>({
    coverNames: [],
    keepsOwnChanges: false,
  });
  const { absentId } = route.params;
  const absentName = getRecordName(production, 'performer', absentId);
  const coveredNames = [absentName, ...coverNames.filter((name) => countOwnChanges(production, name) > 0)];
  const isComplete = keepsOwnChanges || coverNames.length === coveredNames.length;

  const fields = coveredNames.map((coveredName, index) => {
    const earlierNames = coverNames.slice(0, index);
    const countText = formatCount(countOwnChanges(production, coveredName), 'change');
    return (
      <CoverField
        key={index}
        label={
          index === 0
            ? `Who covers ${coveredName}’s ${countText}?`
            : `Who takes ${coveredName}’s own ${countText}?`
        }
        type="performer"
        people={production.performers}
        isAvailable={({ name }) => name !== absentName && !earlierNames.includes(name)}
        name={coverNames.at(index)}
        onChange={(name) => setAnswers({ coverNames: [...earlierNames, name], keepsOwnChanges: false })}
      >
        {index > 0 && (
          <Chip
            label={`${coveredName} does both`}
            isSelected={keepsOwnChanges && index === coverNames.length}
            onPress={() => setAnswers({ coverNames: earlierNames, keepsOwnChanges: true })}
          />
        )}
      </CoverField>
    );
  });

  return (
    <Screen title={`Without ${absentName}`}>
      <PlanPreview
        production={production}
        edit={
          isComplete
            ? (current, context) => coverPerformer(current, absentId, coverNames, context)
            : undefined
        }
        absentName={absentName}
        controls={fields}
        note="In tonight’s copy the cover takes over the changes, looks and steps. This production stays as it is."
      />
    </Screen>
  );
}
