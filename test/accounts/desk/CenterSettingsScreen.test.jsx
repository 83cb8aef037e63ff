import { screen, waitFor } from '@testing-library/react-native';
import CenterSettingsScreen from '../../../src/screens/accounts/desk/CenterSettingsScreen';
import { buildCenter, buildStaffHome } from '../../factories/home';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const CHOICES_ROUTE = 'GET /desk/center/choices';
const UPDATE_ROUTE = 'PATCH /desk/center';
const CHOICES = {
  isCurrencyFixed: false,
  timeZones: ['America/New_York', 'Europe/Madrid'],
  currencyNames: { EUR: 'Euro', USD: 'US Dollar' },
};

async function renderForm(overrides, renderOptions) {
  mockResponse(CHOICES_ROUTE, { ...CHOICES, ...overrides });
  const view = renderDeskScreen(CenterSettingsScreen, renderOptions);
  await screen.findByText('Save settings');
  return view;
}

it('shows the loaded content', async () => {
  mockResponse(CHOICES_ROUTE, CHOICES);

  renderDeskScreen(CenterSettingsScreen);

  expect(await screen.findByText('New York')).toBeOnTheScreen();
});

it('sends the edited settings with their version', async () => {
  const requests = mockResponse(UPDATE_ROUTE, buildCenter());
  const { isScreenOpen } = await renderForm();
  fillFields({ 'Tax (%)': '8,875', 'Days to pay': '30' });
  await pressButton(/^Currency:/);
  await pressControl('radio', /Euro/);

  await pressButton('Save settings');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toMatchObject({
    version: 1,
    taxPercent: '8.875',
    paymentTermsDays: 30,
    currency: 'EUR',
  });
});

it('sends the closed weekdays', async () => {
  const requests = mockResponse(UPDATE_ROUTE, buildCenter());
  await renderForm();
  await pressControl('checkbox', 'Closed on Sunday');
  await pressControl('checkbox', 'Closed on Saturday');

  await pressButton('Save settings');

  await screen.findByText('Settings saved');
  expect(requests[0].body.closedWeekdays).toEqual(['saturday', 'sunday']);
});

it('has no currency picker once an invoice exists', async () => {
  await renderForm({ isCurrencyFixed: true });

  expect(screen.getByText(/^Fixed, because invoices/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^Currency:/ }),
  ).not.toBeOnTheScreen();
});

it.each([
  ['Tax (%)', '101', 'Enter 0 to 100, with at most 3 decimals'],
  ['Days to pay', '366', 'Enter 0 to 365 days'],
  ['Contact e-mail', 'reception', 'Enter an address like name@company.com'],
])('refuses %s of %s', async (label, value, expectedMessage) => {
  await renderForm();
  fillFields({ [label]: value });

  await pressButton('Save settings');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the input after a failed save', async () => {
  mockError(UPDATE_ROUTE, 500, 'server_error');
  await renderForm();
  fillFields({ 'Center name': 'Faro' });

  await pressButton('Save settings');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Center name')).toHaveDisplayValue('Faro');
});

it.each([
  ['São Paulo', 'Sao Paulo'],
  ['Zürich', 'Zurich'],
  ['America/Chicago', 'Chicago'],
  ['america/sao_paulo', 'Sao Paulo'],
])('finds the time zone %s', async (searchText, expectedLabel) => {
  await renderForm({
    timeZones: [
      'America/Chicago',
      'America/Sao_Paulo',
      'Europe/Madrid',
      'Europe/Zurich',
    ],
  });
  await pressButton(/^Time zone/);
  await screen.findByText('Madrid');

  fillFields({ 'Nearest large city': searchText });

  await waitFor(() =>
    expect(screen.queryByText('Madrid')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['Choose a logo', 'PUT', null],
  ['Remove logo', 'DELETE', '/center/logos/photo-1'],
])('%s sends a %s with the settings', async (buttonName, method, logoUrl) => {
  mockResponse(UPDATE_ROUTE, buildCenter());
  const requests = mockResponse(`${method} /desk/center/logo`, buildCenter());
  await renderForm(
    {},
    {
      home: buildStaffHome({ center: buildCenter({ logoUrl }) }),
      deviceServices: {
        photoPicker: { pickPhoto: async () => ({ uri: 'file:///logo.png' }) },
      },
    },
  );
  await pressButton(buttonName);

  await pressButton('Save settings');

  await screen.findByText('Settings saved');
  expect(requests).toHaveLength(1);
});

it('rejects a privacy URL without https', async () => {
  await renderForm();
  fillFields({ 'Your own privacy page': 'example.com/privacy' });

  await pressButton('Save settings');

  expect(
    await screen.findByText('Enter a web address that starts with https://'),
  ).toBeOnTheScreen();
});
