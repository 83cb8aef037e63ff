import { screen, waitFor } from '@testing-library/react-native';
import CallInstructionsScreen from '../../src/screens/inbox/CallInstructionsScreen';
import { buildCallInstructions } from '../factories/inbox';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { chooseMenuAction, pressButton } from '../support/userActions';

const instructions = buildCallInstructions({
  text: 'Put the bank through',
  untilDate: '2027-02-19',
});

function openInstructions() {
  mockResponse('GET /call-instructions', instructions);
  return renderScreen(CallInstructionsScreen);
}

it('shows the loaded content', async () => {
  mockResponse('GET /call-instructions', instructions);

  renderScreen(CallInstructionsScreen);

  expect(await screen.findByText('Feb 19, 2027')).toBeOnTheScreen();
});

it('saves the instructions without their end date', async () => {
  const requests = mockResponse('PUT /call-instructions', instructions);
  const { isScreenOpen } = openInstructions();

  await pressButton('Clear end date');
  await pressButton('Save instructions');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({ ...instructions, untilDate: null });
});

it('shows a refused date beside its field', async () => {
  mockError('PUT /call-instructions', 422, 'until_date_in_past', 'untilDate');
  openInstructions();

  await pressButton('Save instructions');

  expect(
    await screen.findByText('Choose today or a later date'),
  ).toBeOnTheScreen();
});

it('empties the form once the instructions are removed', async () => {
  mockResponse('DELETE /call-instructions');
  openInstructions();

  await chooseMenuAction('Remove instructions');
  await pressButton('Remove');

  await waitFor(() =>
    expect(screen.getByLabelText('When someone calls')).toHaveDisplayValue(''),
  );
});
