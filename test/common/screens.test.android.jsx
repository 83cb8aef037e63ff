// Each screen's own tests run under the iOS preset. Here every screen loads once under Android's.
import { readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import openApi from '../../server/openapi.json';
import { TOMORROW } from '../factories/bookings';
import {
  SAMPLE_ID,
  SAMPLE_MONTH,
  SAMPLE_RANGE,
  buildSchemaSample,
} from '../factories/schemaSample';
import { createFakePush } from '../fakes/createFakePush';
import FakeCardFormView from '../fakes/FakeCardFormView';
import FakePaymentActionView from '../fakes/FakePaymentActionView';
import { mockRoute } from '../support/mockApi';
import {
  findGreeting,
  renderApp,
  setUpSignedInPhone,
} from '../support/renderApp';
import { renderDeskScreen, waitUntilLoaded } from '../support/renderScreen';

jest.unmock('react-native-svg');

const SCREENS_DIRECTORY = `${__dirname}/../../src/screens`;
// StartupScreen has no loaded state. The launch test renders it.
const SCREEN_PATHS = readdirSync(SCREENS_DIRECTORY, { recursive: true }).filter(
  path => path.endsWith('Screen.jsx') && !path.endsWith('StartupScreen.jsx'),
);
const ID_PARAM_NAMES = [
  'bookingId',
  'companyId',
  'creditNoteId',
  'invoiceId',
  'lineId',
  'memberId',
  'messageId',
  'noticeId',
  'paymentId',
  'roomId',
  'subscriptionId',
  'ticketId',
];
const PARAMS = {
  ...Object.fromEntries(ID_PARAM_NAMES.map(name => [name, SAMPLE_ID])),
  date: TOMORROW,
  email: 'ana@example.com',
  figure: 'collected',
  group: 'payments',
  kind: 'deposit',
  month: SAMPLE_MONTH,
  pageIndex: 0,
  photoUrl: '/photos/photo-1',
  range: SAMPLE_RANGE,
  resendDelaySeconds: 30,
  serviceCode: 'room_hours',
};

/** Answers each read and each preview with a sample of its response schema. */
function mockSampleResponses() {
  // The last mock of a URL wins, whereas the server uses the first route that matches.
  for (const [path, operations] of Object.entries(openApi.paths).reverse()) {
    const method = path.endsWith('preview') ? 'post' : 'get';
    const content = operations[method]?.responses[200]?.content;
    const schema = content?.['application/json']?.schema;
    if (schema) {
      mockRoute(`${method.toUpperCase()} ${path}`, () =>
        HttpResponse.json(buildSchemaSample(schema)),
      );
    }
  }
}

it.each(SCREEN_PATHS)('loads %s', async path => {
  mockSampleResponses();

  const { queryClient } = renderDeskScreen(
    require(`${SCREENS_DIRECTORY}/${path}`).default,
    {
      params: PARAMS,
      deviceServices: {
        push: createFakePush(),
        CardFormView: FakeCardFormView,
        PaymentActionView: FakePaymentActionView,
      },
    },
  );

  await waitUntilLoaded();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(
    screen.queryByText(/^(We couldn't load|Nothing here now)/),
  ).not.toBeOnTheScreen();
});

it('launches to Home', async () => {
  renderApp(await setUpSignedInPhone());

  expect(await findGreeting('Ana')).toBeOnTheScreen();
});
