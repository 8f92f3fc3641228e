import type { ReactElement } from 'react';
import { CueListNotice } from '../../components/CueListNotice';
import { hasRevisionMarks, SHEET_TITLES, SHEET_TYPES, type Sheet } from '../../paperwork/sheet';
import { describeOmittedDrafts, type SheetScope } from '../../paperwork/sheetScope';
import { TRACK_SHEET_TYPES } from '../../paperwork/sheetTypes';
import { Chip } from '../../ui/Chip';
import { ChipField, Field, FieldRow } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { FORMAT_LABELS, type ExportSettings } from './exportSettings';

const PAPER_LABELS = { A4: 'A4', Letter: 'Letter' };

type Props = {
  sheet: Sheet;
  settings: ExportSettings;
  /** What the Run Sheet tab shows. */
  tabScope: SheetScope;
  onChange: (patch: Partial<ExportSettings>) => void;
};

export function ExportOptions({ sheet, settings, tabScope, onChange }: Props): ReactElement {
  const isPdf = settings.format === 'pdf';
  return (
    <>
      <FieldRow>
        <Field isHalfWidth label="Format">
          <SegmentedControl
            label="Format"
            labelsByValue={FORMAT_LABELS}
            value={settings.format}
            onChange={(format) => onChange({ format })}
          />
        </Field>
        {isPdf && (
          <Field isHalfWidth label="Paper">
            <SegmentedControl
              label="Paper"
              labelsByValue={PAPER_LABELS}
              value={settings.paper}
              onChange={(paper) => onChange({ paper })}
            />
          </Field>
        )}
      </FieldRow>
      {isPdf && (
        <ChipField label="Sheet">
          {SHEET_TYPES.map((pdfType) => (
            <Chip
              key={pdfType}
              label={SHEET_TITLES[pdfType]}
              isSelected={pdfType === sheet.type}
              onPress={() => onChange({ pdfType })}
            />
          ))}
        </ChipField>
      )}
      <ChipField label="For">
        {tabScope.filter && (
          <Chip
            label={tabScope.label}
            isSelected={settings.filter !== null}
            onPress={() => onChange({ filter: tabScope.filter })}
          />
        )}
        <Chip
          label="Everyone"
          isSelected={settings.filter === null}
          onPress={() => onChange({ filter: null })}
        />
      </ChipField>
      {TRACK_SHEET_TYPES.includes(sheet.type) && (
        <Column gap="none">
          <SwitchRow
            label="Full steps"
            value={settings.hasFullSteps}
            onChange={(hasFullSteps) => onChange({ hasFullSteps })}
          />
          {sheet.parts.some(hasRevisionMarks) && (
            <SwitchRow
              label="Only sheets that changed"
              value={settings.isChangedOnly}
              onChange={(isChangedOnly) => onChange({ isChangedOnly })}
            />
          )}
        </Column>
      )}
      {sheet.type === 'run' && (
        <CueListNotice
          production={sheet.production}
          tone="warning"
          title={describeOmittedDrafts(sheet.scope)}
          changes={sheet.scope.drafts}
        />
      )}
    </>
  );
}
