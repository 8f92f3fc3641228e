/** Applies each of `edits` to the values of a change form, in order. */
export function applyFormEdits(production, values, ...edits) {
  return edits.reduce((current, edit) => edit(current, production), values);
}
