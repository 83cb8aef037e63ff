import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { z } from 'zod/v3';
import FormScreen from '../../../src/components/layout/FormScreen';
import TextField from '../../../src/components/ui/TextField';
import { useApiForm } from '../../../src/hooks/useApiForm';
import { buildRequiredText } from '../../../src/lib/validation';
import { renderScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const schema = z.object({ note: buildRequiredText('Enter a note') });
const saveNote = jest.fn();

function NoteForm({ navigation }) {
  const form = useApiForm({
    schema,
    defaultValues: { note: '' },
    onSubmit: async values => {
      await saveNote(values);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitTitle="Save">
      <TextField name="note" label="Note" onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}

function renderChangedForm() {
  const view = renderScreen(NoteForm);
  fillFields({ Note: 'Call back' });
  return view;
}

const backHandlerSpy = jest.spyOn(BackHandler, 'addEventListener');

function pressHardwareBack() {
  const [, listener] = backHandlerSpy.mock.lastCall;
  return act(async () => listener());
}

// What the native stack reports after it has refused an iOS swipe-back.
function swipeBack() {
  fireEvent(screen.getByText('Save'), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
}

it('leaves an unchanged form without asking', async () => {
  const { isScreenOpen } = renderScreen(NoteForm);

  await pressHardwareBack();

  expect(isScreenOpen()).toBe(false);
});

it.each([
  ['hardware back', pressHardwareBack],
  ['a swipe back', swipeBack],
])('asks before %s discards changes', async (_, goBack) => {
  const { isScreenOpen } = renderChangedForm();

  await goBack();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});

it('leaves on Discard', async () => {
  const { isScreenOpen } = renderChangedForm();
  swipeBack();

  await pressButton('Discard');

  expect(isScreenOpen()).toBe(false);
});

it('keeps the text on Keep editing', async () => {
  renderChangedForm();
  swipeBack();

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call back');
});

it('leaves without asking after a save', async () => {
  const { isScreenOpen } = renderChangedForm();

  await pressButton('Save');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

it('submits once when the return key is pressed twice', async () => {
  const { isScreenOpen } = renderChangedForm();

  fireEvent(screen.getByLabelText('Note'), 'submitEditing');
  fireEvent(screen.getByLabelText('Note'), 'submitEditing');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(saveNote).toHaveBeenCalledTimes(1);
});

it('announces a field error to the screen reader', async () => {
  renderScreen(NoteForm);

  await pressButton('Save');

  await screen.findByText('Enter a note');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a note',
  );
});
