import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useMailLogListener } from '../../../src/listeners/useMailLogListener';
import { useClockStore } from '../../../src/stores/clockStore';
import { eraseMailLog } from '../../../src/stores/mailLogStore';
import {
  mockDelayedResponse,
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import {
  ANA_ROW,
  LOG_ROUTE,
  LUIS_ROW,
  notice,
  renderLogMail,
} from '../../support/renderLogMail';
import { pressButton } from '../../support/userActions';

const DAY_MS = 24 * 60 * 60_000;

/** Keeps only what is in storage, and opens Log mail again. */
async function restartApp(role = 'staff') {
  screen.unmount();
  const storedItems = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  );
  eraseMailLog();
  await AsyncStorage.multiSet(storedItems);
  renderHook(() => useMailLogListener(role));
  return renderLogMail();
}

async function failLog(status = 500, code = 'server_error') {
  const view = await renderLogMail();
  const failedRequests = mockError(LOG_ROUTE, status, code);
  await pressButton('From Tax Office');
  await pressButton(ANA_ROW);
  await screen.findByText('Review');
  return {
    ...view,
    failedRequests,
    logRequests: mockResponse(LOG_ROUTE, notice),
  };
}

it.each([
  [500, 'server_error', 'Not logged: letter for Ana Díaz'],
  [503, 'database_unavailable', 'Not confirmed: letter for Ana Díaz'],
])(
  'with status %i stays on screen after a later success',
  async (status, code, expectedText) => {
    const { logRequests } = await failLog(status, code);

    await pressButton(LUIS_ROW);

    await waitFor(() => expect(logRequests).toHaveLength(1));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([[[/^Retry letter for Ana/]], [['Review', 'Try again']]])(
  'is resent unchanged through %p',
  async buttonNames => {
    const { failedRequests, logRequests } = await failLog();

    for (const name of buttonNames) await pressButton(name);

    await screen.findByText('1 logged.');
    expect(logRequests).toEqual(failedRequests);
  },
);

it('cannot be resent from the sheet after a refusal', async () => {
  await failLog(422, 'mail_recipient_left');

  await pressButton('Review');

  expect(screen.getByText(/This member has left/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

it('asks before the screen is left', async () => {
  const { goBack, isScreenOpen } = await failLog();

  await goBack();

  expect(await screen.findByText('Leave without logging?')).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});

it('is reported after the screen was left', async () => {
  const { goBack } = await renderLogMail();
  const { sendResponse } = mockDelayedResponse(LOG_ROUTE);
  await pressButton(ANA_ROW);
  await goBack();

  await sendResponse({ code: 'server_error' }, 500);

  expect(
    await screen.findByText("“Log letter for Ana Díaz” didn't go through"),
  ).toBeOnTheScreen();
});

it('cannot be resent once the server has forgotten its key', async () => {
  await failLog(503, 'database_unavailable');
  act(() => useClockStore.setState(({ now }) => ({ now: now + DAY_MS })));

  await pressButton('Review');

  expect(screen.getByText(/over a day old/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

describe('after a restart', () => {
  it('is reported', async () => {
    await failLog();

    await restartApp();

    expect(
      await screen.findByText('Some mail may not be logged'),
    ).toBeOnTheScreen();
  });

  it('includes one that was in flight, which is resent with its key', async () => {
    await renderLogMail();
    const firstRequests = mockPendingResponse(LOG_ROUTE);
    await pressButton(ANA_ROW);
    await waitFor(() => expect(firstRequests).toHaveLength(1));
    const { logRequests } = await restartApp();
    await pressButton('OK');

    await pressButton(/^Retry letter for Ana/);

    await screen.findByText('1 logged.');
    expect(logRequests).toEqual(firstRequests);
  });

  it('is gone if it was discarded', async () => {
    const { goBack } = await failLog();
    await goBack();
    await pressButton('Discard');

    await restartApp();

    expect(screen.getByText('Nothing logged yet.')).toBeOnTheScreen();
  });

  it('is erased for someone who is no longer staff', async () => {
    await failLog();

    await restartApp('member');

    expect(await AsyncStorage.getItem('portico.mailLog')).toBeNull();
  });
});
