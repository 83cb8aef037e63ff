import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { FormFieldsContext } from '../../hooks/useFormField';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import DiscardPrompt from './DiscardPrompt';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import SubmitFooter from './SubmitFooter';

/**
 * A pushed form: scrolling fields, a pinned submit button, and a prompt before changes are discarded.
 * `form` comes from useApiForm. `footer` and `price` go to SubmitFooter, and `scrollProps` to ScrollContent.
 * With a `confirmation`, which is `{ title, message, confirmTitle }`, a dialog precedes the submission.
 */
export default function FormScreen({
  form,
  submitTitle,
  submitVariant,
  price,
  confirmation,
  footer,
  scrollProps,
  children,
}) {
  // Captured when the dialog opens, so that a refetch cannot change what is being confirmed.
  const [openConfirmation, setOpenConfirmation] = useState(null);
  const submitForm = () => form.submitForm(submitTitle);

  async function handleSubmitPress() {
    // Text that is typed during the save would be lost.
    Keyboard.dismiss();
    if (confirmation && (await form.trigger()))
      setOpenConfirmation({ ...confirmation, submitForm });
    else submitForm();
  }

  function confirmSubmission() {
    setOpenConfirmation(null);
    openConfirmation.submitForm();
  }

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <SubmitFooter
            title={submitTitle}
            variant={submitVariant}
            loading={form.isPending}
            error={form.error}
            price={price}
            onPress={handleSubmitPress}
          >
            {footer}
          </SubmitFooter>
        }
      >
        <FormFieldsContext value={form.fieldsByName}>
          <ScrollContent
            gap="field"
            {...scrollProps}
            pointerEvents={form.isPending ? 'none' : 'auto'}
          >
            {children}
          </ScrollContent>
        </FormFieldsContext>
      </Screen>
      {openConfirmation && (
        <ConfirmDialog
          title={openConfirmation.title}
          message={openConfirmation.message}
          closeTitle="Not yet"
          onClose={() => setOpenConfirmation(null)}
        >
          <Button
            title={openConfirmation.confirmTitle}
            requiresConnection
            onPress={confirmSubmission}
          />
        </ConfirmDialog>
      )}
      <DiscardPrompt
        // A write in flight reports its outcome on any screen.
        hasUnsavedInput={form.isDirty && !form.isPending}
        message={
          form.error?.isOutcomeUnknown
            ? "We don't know if what you entered was saved. Check before you enter it again."
            : "What you entered hasn't been saved."
        }
        isClosing={form.isClosing}
      />
    </FormProvider>
  );
}
