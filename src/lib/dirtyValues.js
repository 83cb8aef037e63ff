/** Returns the `values` of the fields that the user edited, so that a save keeps another phone's edits. */
export function pickDirtyValues(form, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => form.getFieldState(name).isDirty),
  );
}
