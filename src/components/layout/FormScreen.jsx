import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import ConfirmDialog from '../ui/ConfirmDialog';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/**
 * A pushed form: scrolling fields, a pinned submit button, and a prompt before changes are discarded.
 * `form` comes from useApiForm. `footer` sits above the button.
 */
export default function FormScreen({
  form,
  submitTitle,
  submitVariant,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting } = useFormState({
    control: form.control,
  });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    form.isClosing()
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <>
            {errors.root && (
              <Callout tone="error" message={errors.root.message} />
            )}
            {footer}
            <Button
              title={submitTitle}
              variant={submitVariant}
              loading={isSubmitting}
              requiresConnection
              onPress={form.submitForm}
            />
          </>
        }
      >
        <ScrollContent gap="field">{children}</ScrollContent>
      </Screen>
      {blockedAction && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered hasn't been saved."
          closeTitle="Keep editing"
          onClose={() => setBlockedAction(null)}
        >
          <Button
            title="Discard"
            variant="danger"
            onPress={() => navigation.dispatch(blockedAction)}
          />
        </ConfirmDialog>
      )}
    </FormProvider>
  );
}
