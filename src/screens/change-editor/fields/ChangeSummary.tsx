import { useDeferredValue, type ReactElement } from 'react';
import { RowGroup } from '../../../ui/RowGroup';
import { useChangeForm, usePreviewChange } from '../formContext';
import type { FieldGroup } from '../useEditorFocus';
import { CueFields, SectionField } from './CueFields';
import { summarizeGroups } from './groupSummaries';
import { PerformerFields } from './PerformerFields';
import { SideFields } from './SideFields';
import { StationField } from './StationField';
import { SummaryRow } from './SummaryRow';
import { SelfChangeSwitch, TeamField } from './TeamField';
import { TurnFields } from './TurnFields';
import { WindowFields } from './WindowFields';

const GROUPS: { group: FieldGroup; fields: ReactElement }[] = [
  {
    group: 'Cue',
    fields: (
      <>
        <CueFields />
        <SectionField />
      </>
    ),
  },
  {
    group: 'Window',
    fields: (
      <>
        <WindowFields />
        <SideFields />
      </>
    ),
  },
  { group: 'Who', fields: <PerformerFields /> },
  { group: 'Where', fields: <StationField /> },
  {
    group: 'Dressers',
    fields: (
      <>
        <TeamField />
        <SelfChangeSwitch />
        <TurnFields />
      </>
    ),
  },
];

type Props = { openGroup: FieldGroup | null; onToggle: (group: FieldGroup) => void };

/** A saved change as five lines. A tap on one opens its fields. */
export function ChangeSummary({ openGroup, onToggle }: Props): ReactElement {
  const { production } = useChangeForm();
  // Finding busy resources depends on the size of the show, so it follows the keystroke's paint.
  const change = useDeferredValue(usePreviewChange());
  const summaries = summarizeGroups(production, change);
  return (
    <RowGroup>
      {GROUPS.map(({ group, fields }) => (
        <SummaryRow
          key={group}
          group={group}
          {...summaries[group]}
          isOpen={group === openGroup}
          onToggle={onToggle}
        >
          {fields}
        </SummaryRow>
      ))}
    </RowGroup>
  );
}
