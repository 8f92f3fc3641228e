import { sortBy } from 'es-toolkit/array';
import { useMemo, useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { useRootNavigation } from '../../commands/routes';
import { useAddProduction } from '../../commands/useAddProduction';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { productionFormSchema } from '../../edits/forms';
import { createProduction } from '../../edits/productions';
import { formatCount } from '../../format/text';
import type { Production } from '../../production/schema';
import { applyImport, findLikelyDuplicates, omitRows } from '../../spreadsheet/import/applyImport';
import { describeProblem } from '../../spreadsheet/import/cellReader';
import { suggestTitle } from '../../spreadsheet/import/importFile';
import { interpretTable } from '../../spreadsheet/import/interpretation';
import type { Mapping } from '../../spreadsheet/import/mapping';
import type { Table } from '../../spreadsheet/import/table';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { ScrollArea } from '../../ui/ScrollArea';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { useDialogs } from '../../ui/useDialogs';
import { MappingFields } from './MappingFields';
import { ProposedChangeCard } from './ProposedChangeCard';
import type { ImportSource } from './SourcePicker';

type Section = 'changes' | 'problems' | 'columns';
/** A null `target` imports into a new production. */
type Props = { source: ImportSource; target: Production | null; onRestart: () => void };

function getInitialSection({ guess: { proposal } }: ImportSource): Section {
  if (proposal.changes.length === 0) return 'columns';
  return proposal.problems.length > 0 ? 'problems' : 'changes';
}

export function ImportPreview({ source, target, onRestart }: Props): ReactElement {
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const addProduction = useAddProduction();
  const commitEdit = useCommitEdit();
  const [{ table, mapping, proposal }, setInterpretation] = useState(source.guess);
  const [section, setSection] = useState(getInitialSection(source));
  const [title, setTitle] = useState(suggestTitle(source.fileName));
  const [omitsDuplicates, setOmitsDuplicates] = useState(false);

  const duplicates = useMemo(
    () => (target ? findLikelyDuplicates(target, proposal) : []),
    [target, proposal],
  );
  const notices = useMemo(
    () => [
      ...sortBy([...proposal.problems, ...duplicates], [(problem) => !problem.isBlocking, 'rowNumber']).map(
        (problem) =>
          ({ tone: problem.isBlocking ? 'danger' : 'warning', text: describeProblem(problem) }) as const,
      ),
      ...proposal.skippedRows.map(
        ({ rowNumber, reason, text }) =>
          ({ tone: 'neutral', text: `Row ${rowNumber} is ${reason} and is skipped: ${text}` }) as const,
      ),
    ],
    [proposal, duplicates],
  );
  const accepted = omitsDuplicates ? omitRows(proposal, duplicates) : proposal;
  const countText = formatCount(accepted.changes.length, 'change');
  const details = v.safeParse(productionFormSchema, { title, venue: '' });
  const isBlocked = proposal.problems.some((problem) => problem.isBlocking);

  async function changeMapping(nextTable: Table, nextMapping?: Mapping): Promise<void> {
    setInterpretation(
      await dialogs.runWithProgress('Reading the sheet…', () => interpretTable(nextTable, nextMapping)),
    );
  }

  function importChanges(): void {
    if (target) {
      if (
        commitEdit(
          `Imported ${countText}`,
          (production, context) => applyImport(production, accepted, context),
          { hasToast: true },
        )
      )
        navigation.goBack();
    } else if (
      details.success &&
      addProduction((context) => applyImport(createProduction(details.output, context), accepted, context))
    ) {
      navigation.replace('Home');
    }
  }

  const header = (
    <Column>
      {!target && (
        <TextField label="Title" value={title} onChangeText={setTitle} error={details.issues?.[0].message} />
      )}
      <SegmentedControl
        label="Preview"
        labelsByValue={{ changes: 'Changes', problems: `To check (${notices.length})`, columns: 'Columns' }}
        value={section}
        onChange={setSection}
      />
      {isBlocked && section !== 'problems' && <Notice {...notices[0]} />}
      {duplicates.length > 0 && (
        <SwitchRow
          label={`Leave out ${formatCount(duplicates.length, 'likely repeat')}`}
          value={omitsDuplicates}
          onChange={setOmitsDuplicates}
        />
      )}
    </Column>
  );

  return (
    <>
      {section === 'changes' && (
        <List
          data={accepted.changes}
          renderItem={({ item }) => <ProposedChangeCard change={item} />}
          ListHeaderComponent={header}
        />
      )}
      {section === 'problems' && (
        <List
          data={notices}
          renderItem={({ item }) => <Notice {...item} />}
          ListHeaderComponent={header}
          ListEmptyComponent={<Notice tone="accent" text="Every row was read." />}
        />
      )}
      {section === 'columns' && (
        <ScrollArea>
          {header}
          <MappingFields tables={source.tables} table={table} mapping={mapping} onChange={changeMapping} />
        </ScrollArea>
      )}
      <Footer>
        <ButtonRow>
          <Button grows label="Start again" onPress={onRestart} />
          <Button
            grows
            variant="primary"
            label={`Import ${countText}`}
            disabled={isBlocked || accepted.changes.length === 0 || !details.success}
            onPress={() => dialogs.runWithProgress('Importing…', importChanges)}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}
