import * as v from 'valibot';
import { useAddProduction } from '../../commands/useAddProduction';
import { useCommitEdit } from '../../commands/useCommitEdit';
import type { Edit } from '../../edits/edit';
import { createProduction } from '../../edits/productions';
import { formatCount } from '../../format/text';
import { fieldSchemas } from '../../production/fieldSchemas';
import { applyImportContent } from '../../spreadsheet/importContent';
import type { ImportDraft } from './useImportDraft';

export function findTitleError({ target, title }: ImportDraft): string | undefined {
  return target ? undefined : v.safeParse(fieldSchemas.title, title.trim()).issues?.[0].message;
}

/** Adds the changes of a draft to its target, or to a new production. Returns false after showing why it failed. */
export function useSaveImport(): (draft: ImportDraft) => boolean {
  const addProduction = useAddProduction();
  const commitEdit = useCommitEdit();
  return ({ target, title, preview: { content } }) => {
    const edit: Edit = (production, context) => applyImportContent(production, content, context);
    const saved = target
      ? commitEdit(`Imported ${formatCount(content.changes.length, 'change')}`, edit, { hasToast: true })
      : addProduction((context) =>
          edit(createProduction({ title: title.trim(), venue: '' }, context), context),
        );
    return saved !== null;
  };
}
