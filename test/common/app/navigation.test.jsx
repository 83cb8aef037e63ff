import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mockDelayedResponse } from '../../support/mockApi';
import {
  buildMemberHome,
  emitNativeEvent,
  findGreeting,
  renderApp,
  setUpPhone,
  setUpSignedInPhone,
  signInWithGoogle,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

jest.mock('../../../src/navigation/routes', () => ({
  DESK_ROUTES: {},
  MEMBER_ROUTES: require('../../fakes/fakeRoutes').FAKE_ROUTES,
}));

function openLink(url) {
  return emitNativeEvent(Linking, 'url', { url });
}

async function launchToHome() {
  const deviceServices = await setUpSignedInPhone();
  renderApp(deviceServices);
  await findGreeting('Ana');
  return deviceServices;
}

describe('a deep link', () => {
  it('opens over the tabs on a cold start', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('portico://notes/7');
    renderApp(await setUpSignedInPhone());

    await pressButton('Close note 7');

    expect(await findGreeting('Ana')).toBeOnTheScreen();
  });

  it('waits for sign-in', async () => {
    renderApp(setUpPhone());
    await screen.findByText('Send me a code');
    await openLink('portico://notes/7');

    await signInWithGoogle(buildMemberHome('Ana'));

    expect(await screen.findByText('Close note 7')).toBeOnTheScreen();
  });

  it('waits for the Home response', async () => {
    renderApp(await setUpSignedInPhone());
    const { sendResponse } = mockDelayedResponse('GET /home');
    await screen.findByRole('progressbar', { name: 'Loading' });
    await openLink('portico://notes/7');

    await sendResponse(buildMemberHome('Ana'));

    expect(await screen.findByText('Close note 7')).toBeOnTheScreen();
  });

  it('leaves the open screen of another record underneath', async () => {
    await launchToHome();
    await openLink('portico://notes/7');

    await openLink('portico://notes/8');
    await pressButton('Close note 8');

    expect(await screen.findByText('Close note 7')).toBeOnTheScreen();
  });

  it('closes pushed screens to open a tab', async () => {
    await launchToHome();
    await openLink('portico://notes/7');

    await openLink('portico://billing');

    expect(await screen.findByText(/^No invoices yet/)).toBeOnTheScreen();
  });

  it.each(['portico://unknown', 'portico://notes/..%2Fme', 'other://notes/7'])(
    'is ignored if it is %s',
    async url => {
      await launchToHome();

      await openLink(url);

      expect(await findGreeting('Ana')).toBeOnTheScreen();
      expect(screen.queryByText(/^Close note/)).not.toBeOnTheScreen();
    },
  );
});

describe('a screen that throws', () => {
  let consoleSpy;

  // React logs every error that a boundary catches.
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleSpy.mockRestore());

  it('is reported', async () => {
    const { crashReporter } = await launchToHome();

    await openLink('portico://failing');

    expect(crashReporter.reportError).toHaveBeenCalledWith(
      new Error('Render failed'),
    );
  });

  it('offers a way back to Home', async () => {
    await launchToHome();
    await openLink('portico://failing');

    await pressButton('Back to start');

    expect(await findGreeting('Ana')).toBeOnTheScreen();
  });
});
