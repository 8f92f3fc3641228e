import type { ReactElement } from 'react';
import { SuggestionChips } from '../../../components/SuggestionChips';
import { overrideOffer } from '../../../edits/change-form/offers';
import { CHANGE_FIELDS } from '../../../production/changeFields';
import { listSections } from '../../../schedule/suggestions';
import { FieldRow } from '../../../ui/Field';
import { FormTextField } from '../../../ui/FormTextField';
import { useChangeForm } from '../formContext';
import { FormEditField } from './FormEditField';

export function CueFields(): ReactElement {
  const { stored, form } = useChangeForm();
  const isNew = !stored;
  return (
    <FieldRow>
      <FormTextField
        isHalfWidth
        name="cueLabel"
        label="Cue label"
        autoFocus={isNew}
        selectTextOnFocus={isNew}
        autoCorrect={false}
        enterKeyHint={isNew ? 'next' : 'done'}
        submitBehavior={isNew ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => isNew && form.setFocus('windowStartSec')}
      />
      <FormEditField
        isHalfWidth
        name="cueOrder"
        label={CHANGE_FIELDS.cueOrder.label}
        createEdit={(text) => overrideOffer('cueOrder', text)}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FieldRow>
  );
}

export function SectionField(): ReactElement {
  const { production, editForm } = useChangeForm();
  return (
    <>
      <FormEditField
        name="section"
        label={CHANGE_FIELDS.section.label}
        placeholder="Act 1"
        createEdit={(text) => overrideOffer('section', text)}
      />
      <SuggestionChips
        verb="Use"
        items={listSections(production)}
        formatItem={String}
        onSelect={(section) => editForm(overrideOffer('section', section))}
      />
    </>
  );
}
