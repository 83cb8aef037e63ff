import { useEffect, useEffectEvent, useRef } from 'react';
import { get } from 'react-hook-form';

/**
 * Tracks the version of the record that `form` edits. `latest` is the cached `{ version, values }`.
 * While `canMerge` is true, a newer version replaces the values that the user has not edited, and
 * `onMerge` receives a line of text for each field that someone else changed.
 */
export function useRecordVersion({
  form,
  fieldsByName,
  latest,
  canMerge,
  onMerge,
}) {
  const baseRef = useRef(latest);

  const mergeLatest = useEffectEvent(() => {
    const base = baseRef.current;
    if (latest.version === base.version) return;
    const typedValues = form.getValues();
    const changes = [];
    form.reset(latest.values);
    for (const [name, describeValue] of fieldsByName) {
      const [oldValue, newValue, typedValue] = [
        base.values,
        latest.values,
        typedValues,
      ].map(values => get(values, name));
      if (!isEqual(typedValue, oldValue))
        form.setValue(name, typedValue, { shouldDirty: true });
      if (!isEqual(newValue, oldValue) && !isEqual(newValue, typedValue))
        changes.push(describeValue(newValue));
    }
    baseRef.current = latest;
    onMerge(changes);
  });

  useEffect(() => {
    if (canMerge) mergeLatest();
  }, [canMerge, latest.version]);

  return { getVersion: () => baseRef.current.version };
}

function isEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
