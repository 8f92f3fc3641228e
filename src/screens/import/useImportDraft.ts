import { useState } from 'react';
import type { Production } from '../../production/schema';
import { DEFAULT_CHOICES, hasSameLayout, type ImportChoices } from '../../spreadsheet/import/importChoices';
import { suggestTitle } from '../../spreadsheet/import/importFile';
import { buildImportPreview, type ImportPreview } from '../../spreadsheet/import/importPreview';
import type { Table } from '../../spreadsheet/import/table';

/** `fileName` is empty for pasted cells. */
export type ImportSource = { fileName: string; tables: Table[] };

type DraftInputs = {
  source: ImportSource;
  choices: ImportChoices;
  /** Null for a new production. A snapshot, so that the preview stays put while the screen closes. */
  target: Production | null;
  /** The title of a new production. */
  title: string;
};

export type ImportDraft = DraftInputs & { preview: ImportPreview };

export type DraftCommands = {
  openSource: (source: ImportSource) => void;
  setChoices: (choices: ImportChoices) => void;
  setTarget: (target: Production | null) => void;
  setTitle: (title: string) => void;
};

export type DraftProps = { draft: ImportDraft; commands: DraftCommands };

function createDraft(inputs: DraftInputs): ImportDraft {
  return { ...inputs, preview: buildImportPreview(inputs.source.tables, inputs.choices, inputs.target) };
}

/** Holds the source and the user's corrections for as long as the screen is open. */
export function useImportDraft(initialTarget: Production | null): [ImportDraft | null, DraftCommands] {
  const [draft, setDraft] = useState<ImportDraft | null>(null);

  function openSource(source: ImportSource): void {
    const isSameSheet =
      draft?.source.fileName === source.fileName && hasSameLayout(draft.source.tables, source.tables);
    const target = draft ? draft.target : initialTarget;
    setDraft(
      createDraft(
        isSameSheet
          ? { ...draft, source }
          : { source, target, choices: DEFAULT_CHOICES, title: suggestTitle(source.fileName) },
      ),
    );
  }

  return [
    draft,
    {
      openSource,
      setChoices: (choices) => setDraft((current) => current && createDraft({ ...current, choices })),
      setTarget: (target) => setDraft((current) => current && createDraft({ ...current, target })),
      setTitle: (title) => setDraft((current) => current && { ...current, title }),
    },
  ];
}
