import { screen, waitFor } from '@testing-library/react-native';
import EditProfileScreen from '../../src/screens/accounts/EditProfileScreen';
import { buildHome, buildProfile } from '../factories/home';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

function renderForm(skills = []) {
  return renderScreen(EditProfileScreen, {
    home: buildHome({ member: buildProfile({ skills }) }),
  });
}

it('saves a skill that was typed and not added', async () => {
  const requests = mockResponse('PATCH /me', buildProfile());
  const { isScreenOpen } = renderForm(['Strategy']);
  fillFields({ Title: 'Founder', Phone: '555 0142', Skills: 'Pricing' });

  await pressButton('Save profile');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    title: 'Founder',
    phone: '555 0142',
    bio: '',
    version: 1,
    skills: ['Strategy', 'Pricing'],
  });
});

it('adds comma-separated skills without duplicates', async () => {
  renderForm(['Strategy']);
  fillFields({ Skills: 'strategy, Pricing,,Sales' });

  await pressButton('Add skill');

  await screen.findByText('Sales');
  expect(screen.getAllByLabelText(/^Remove/)).toHaveLength(3);
});

it('removes a skill', async () => {
  renderForm(['Strategy']);

  await pressButton('Remove Strategy');

  expect(screen.queryByText('Strategy')).not.toBeOnTheScreen();
});

it('refuses a 21st skill', async () => {
  renderForm(Array.from({ length: 20 }, (_, index) => `Skill ${index}`));
  fillFields({ Skills: 'Pricing' });

  await pressButton('Add skill');

  expect(await screen.findByText('List at most 20 skills')).toBeOnTheScreen();
});

it('keeps the input when saving fails', async () => {
  mockError('PATCH /me', 500, 'server_error');
  renderForm();
  fillFields({ Bio: 'Consultant' });

  await pressButton('Save profile');

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Consultant');
});
