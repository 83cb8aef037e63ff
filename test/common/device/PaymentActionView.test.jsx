import { fireEvent, render, screen } from '@testing-library/react-native';
import PaymentActionView from '../../../src/device/PaymentActionView';

jest.mock('react-native-webview', () => ({
  WebView: require('../../fakes/FakeWebView').default,
}));

const RETURN_URL = 'https://portico.test/open/invoices/1';

function renderView() {
  const handlers = {
    onReturn: jest.fn(),
    onFailure: jest.fn(),
    onOpenUrl: jest.fn(),
  };
  render(
    <PaymentActionView
      actionUrl="https://provider.test/3ds"
      returnUrl={RETURN_URL}
      {...handlers}
    />,
  );
  return handlers;
}

function fireWebViewEvent(eventName, event) {
  return fireEvent(screen.getByLabelText('Web page'), eventName, event);
}

it.each([
  [{ url: 'https://bank.test/challenge' }, true],
  [{ url: 'https://bank.test/frame', isTopFrame: false }, true],
  [{ url: 'about:srcdoc', isTopFrame: false }, true],
  [{ url: 'http://bank.test/challenge' }, false],
  [{ url: 'file:///data/cache' }, false],
  [{ url: 'intent:///data/cache#Intent;scheme=file;end' }, false],
])('answers the navigation %j with %s', (request, expectedAnswer) => {
  const { onOpenUrl } = renderView();

  expect(fireWebViewEvent('shouldStartLoadWithRequest', request)).toBe(
    expectedAnswer,
  );
  expect(onOpenUrl).not.toHaveBeenCalled();
});

it.each([
  'testbank://confirm?id=1',
  'intent://confirm?id=1#Intent;package=test.bank;scheme=testbank;end',
])("opens the bank's app for %s", url => {
  const { onOpenUrl } = renderView();

  expect(fireWebViewEvent('shouldStartLoadWithRequest', { url })).toBe(false);
  expect(onOpenUrl).toHaveBeenCalledWith('testbank://confirm?id=1');
});

it('opens a new window outside the view', () => {
  const { onOpenUrl } = renderView();

  fireWebViewEvent('openWindow', {
    nativeEvent: { targetUrl: 'https://bank.test/help' },
  });

  expect(onOpenUrl).toHaveBeenCalledWith('https://bank.test/help');
});

it.each(['shouldStartLoadWithRequest', 'navigationStateChange'])(
  'detects the return URL in %s',
  eventName => {
    const { onReturn } = renderView();

    fireWebViewEvent(eventName, { url: `${RETURN_URL}?result=1` });

    expect(onReturn).toHaveBeenCalledTimes(1);
  },
);

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a failure',
  eventName => {
    const { onFailure } = renderView();

    fireWebViewEvent(eventName);

    expect(onFailure).toHaveBeenCalledTimes(1);
  },
);
