const CONFIRMATION = {
  title: 'Save the same amount again?',
  message: "Go ahead only if it isn't the one that is already on record.",
  confirmTitle: 'Save it again',
};

/** Returns a FormScreen `confirmation` if `mutation` was just refused as a duplicate with the same `values`. */
export function getDuplicateConfirmation({ error, variables }, values) {
  const isDuplicate =
    error?.code === 'duplicate_amount' &&
    Object.entries(values).every(([name, value]) => variables[name] === value);
  return isDuplicate ? CONFIRMATION : null;
}
