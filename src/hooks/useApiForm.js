import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { getFieldErrorMessage } from '../api/errorMessages';
import { useRecordVersion } from './useRecordVersion';
import { useWrite } from './useWrite';

/**
 * Returns a react-hook-form object for FormScreen, whose submission is a write of useWrite.
 *
 * - `onSubmit` sends the parsed values, and resolves to the success message.
 * - `onSuccess` leaves the screen; the default goes back.
 * - `errorHandlers` replace the display of an error, by its code.
 * - `version` is that of the edited record, from which `defaultValues` come. It is added to the values.
 */
export function useApiForm({
  schema,
  defaultValues,
  version,
  onSubmit,
  onSuccess,
  errorHandlers,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, errors } = useFormState({ control: form.control });
  const navigation = useNavigation();
  const { startWrite, isPending, error, setError } = useWrite();
  const [fieldsByName] = useState(() => new Map());
  const isSubmittingRef = useRef(false);
  const isClosingRef = useRef(false);
  const hasConflict = error?.code === 'version_conflict' && !error.changes;
  const { getVersion } = useRecordVersion({
    form,
    fieldsByName,
    latest: { version, values: defaultValues },
    canMerge: hasConflict || !isDirty,
    onMerge: changes => hasConflict && reportConflict(changes),
  });

  // An edit of one field can resolve the error of another, such as an end before its start.
  const { subscribe, trigger } = form;
  const hasErrors = Object.keys(errors).length > 0;
  useEffect(() => {
    if (!hasErrors) return undefined;
    return subscribe({
      formState: { values: true },
      callback: () => trigger(),
    });
  }, [hasErrors, subscribe, trigger]);

  function reportConflict(changes) {
    // The other edit was outside this form, or was this form's own, whose response was lost.
    if (changes.length === 0) submitForm();
    else setError({ code: error.code, changes });
  }

  // Only text, date and select fields, whose values are strings, show a server's error.
  const canShowFieldError = ({ field }) =>
    field && typeof form.getValues(field) === 'string';

  function showError(submitError) {
    const fieldErrors = (submitError.fieldErrors ?? []).filter(
      canShowFieldError,
    );
    for (const fieldError of fieldErrors)
      form.setError(
        fieldError.field,
        { message: getFieldErrorMessage(fieldError) },
        { shouldFocus: true },
      );
    if (fieldErrors.length === 0) setError(submitError);
  }

  function listEnteredLines() {
    return [...fieldsByName]
      .filter(([name]) => form.getFieldState(name).isDirty)
      .map(([name, describeValue]) => describeValue(form.getValues(name)));
  }

  /** Leaves without the prompt about unsaved changes. */
  function closeScreen(navigate = navigation.goBack) {
    isClosingRef.current = true;
    navigate();
  }

  /** `title` names the write if its failure is reported on another screen. */
  async function submitForm(title = 'Save') {
    // Validation is asynchronous, so the button shows no spinner yet.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(values =>
      startWrite({
        title,
        enteredLines: listEnteredLines(),
        send: () => onSubmit({ ...values, version: getVersion() }),
        successMessage: message => message,
        onSuccess: () => closeScreen(onSuccess),
        onError: submitError =>
          (errorHandlers?.[submitError.code] ?? showError)(submitError),
      }),
    )();
    isSubmittingRef.current = false;
  }

  return {
    ...form,
    fieldsByName,
    error,
    isPending,
    isDirty,
    submitForm,
    closeScreen,
    isClosing: () => isClosingRef.current,
  };
}
