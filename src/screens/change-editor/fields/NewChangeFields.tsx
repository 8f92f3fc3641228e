import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChangeFormValues } from '../../../edits/change-form/formValues';
import { AfterFirstPaint } from '../../../ui/AfterFirstPaint';
import { Button } from '../../../ui/Button';
import { useChangeForm } from '../formContext';
import { CueFields, SectionField } from './CueFields';
import { PerformerFields } from './PerformerFields';
import { SideFields } from './SideFields';
import { StationField } from './StationField';
import { SelfChangeSwitch, TeamField } from './TeamField';
import { TurnFields } from './TurnFields';
import { WindowFields } from './WindowFields';

function usesMoreOptions({ exitAreaId, entranceAreaId, waitSec, isSelfChange }: ChangeFormValues): boolean {
  return isSelfChange || [exitAreaId, entranceAreaId, waitSec].some((value) => value !== null);
}

function MoreOptions(): ReactElement {
  const { form } = useChangeForm();
  const [isOpen, setIsOpen] = useState(() => usesMoreOptions(form.getValues()));
  if (!isOpen) {
    return (
      <Button
        variant="plain"
        icon="options-outline"
        label="Dresses self, turn, sides, section"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
    );
  }
  return (
    <>
      <SelfChangeSwitch />
      <TurnFields />
      <SideFields />
      <SectionField />
    </>
  );
}

/** A new change has its common fields open, and the others behind one button. */
export function NewChangeFields(): ReactElement {
  return (
    <>
      <CueFields />
      <WindowFields />
      <PerformerFields />
      <AfterFirstPaint>
        <StationField />
        <TeamField />
        <MoreOptions />
      </AfterFirstPaint>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingLeft: 0 } });
