import { toFormValues, type ChangeFormValues } from '../../edits/change-form/formValues';
import { createNewFormValues } from '../../edits/change-form/offers';
import { createBlankChange } from '../../edits/changes';
import { copyChangeFields } from '../../edits/copying';
import { findChange } from '../../production/records';
import type { Production } from '../../production/schema';
import type { FieldGroup } from './useEditorFocus';

/** A `changeId` that is not in the production starts a new change. */
export type EditorTarget = {
  changeId: string;
  /** The change that a new one duplicates. */
  sourceId?: string;
  /** "Save and next" carries these two over. */
  isUntimed?: boolean;
  openGroup?: FieldGroup | null;
};

export function createInitialValues(
  production: Production,
  { changeId, sourceId, isUntimed = false }: EditorTarget,
  createId: () => string,
): ChangeFormValues {
  const stored = findChange(production, changeId);
  if (stored) return toFormValues(stored);
  const source = findChange(production, sourceId);
  const change = source
    ? { ...copyChangeFields(production, source, createId), id: changeId }
    : createBlankChange(production, changeId);
  return createNewFormValues(production, change, isUntimed);
}
