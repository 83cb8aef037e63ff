import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage, getFieldErrorMessage } from '../api/errorMessages';
import { showSuccessToast } from './toasts';

/**
 * Returns a react-hook-form object with an added `submitForm`. `onSubmit` receives the parsed
 * values. If it resolves to a success message, that is shown and the screen closes. If it
 * rejects, the error is shown beside its field, or else as the form's root error.
 */
export function useApiForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const navigation = useNavigation();
  const isSubmittingRef = useRef(false);
  const isClosingRef = useRef(false);

  // Only text, date and select fields, whose values are strings, show a server's error.
  const canShowFieldError = ({ field }) =>
    field && typeof form.getValues(field) === 'string';

  function showError(error) {
    const fieldErrors = (error.fieldErrors ?? []).filter(canShowFieldError);
    fieldErrors.forEach(fieldError =>
      form.setError(
        fieldError.field,
        { message: getFieldErrorMessage(fieldError) },
        { shouldFocus: true },
      ),
    );
    if (fieldErrors.length === 0)
      form.setError('root', { message: getErrorMessage(error) });
  }

  async function saveValues(values) {
    const message = await onSubmit(values);
    if (!message) return;
    showSuccessToast(message);
    closeScreen();
  }

  async function submitForm() {
    // The return key stays active while the submit button is disabled.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(values => saveValues(values).catch(showError))();
    isSubmittingRef.current = false;
  }

  /** Goes back without the prompt about unsaved changes. */
  function closeScreen() {
    isClosingRef.current = true;
    navigation.goBack();
  }

  return {
    ...form,
    submitForm,
    closeScreen,
    isClosing: () => isClosingRef.current,
  };
}

/** Returns the `values` of the fields that the user edited, so that a save keeps another phone's edits. */
export function pickDirtyValues(form, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => form.getFieldState(name).isDirty),
  );
}
