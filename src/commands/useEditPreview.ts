import { useMemo } from 'react';
import type { Edit, Production } from '../production/schema';
import type { Result } from '../production/validationError';
import { previewEdit } from '../store/editThunks';
import { useAppDispatch } from '../store/storeHooks';

/** Returns what `edit` would make of the open production. It is recomputed when `edit` changes identity. */
export function useEditPreview(edit: Edit): Result<Production> {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(previewEdit(edit)), [dispatch, edit]);
}
