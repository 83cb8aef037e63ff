import { screen } from '@testing-library/react-native';
import MailInstructionScreen from '../../src/screens/inbox/MailInstructionScreen';
import { mockResponse } from '../support/mockApi';
import { renderLoadedScreen } from '../support/renderScreen';
import { pressButton, pressControl } from '../support/userActions';

const instruction = { version: 2, action: 'hold', forwardAddress: null };

async function chooseAction(label) {
  mockResponse('GET /mail-instruction', instruction);
  await renderLoadedScreen(MailInstructionScreen);
  await pressControl('radio', label);
}

it('saves the action with the loaded version', async () => {
  const requests = mockResponse('PUT /mail-instruction', instruction);
  await chooseAction('Scan');

  await pressButton('Save instructions');

  await screen.findByText('Mail instructions saved');
  expect(requests[0].body).toMatchObject({ action: 'scan', version: 2 });
});

it('requires an address to forward', async () => {
  await chooseAction('Forward');

  await pressButton('Save instructions');

  expect(await screen.findByText('Enter the address')).toBeOnTheScreen();
});
