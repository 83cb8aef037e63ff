import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import CardFormView from '../../../src/device/CardFormView';
import { mockInjectJavaScript } from '../../fakes/FakeWebView';

jest.mock('react-native-webview', () => ({
  WebView: require('../../fakes/FakeWebView').default,
}));

const source = { html: '<form></form>', baseUrl: 'https://portico.test' };

it("loads the gateway's page without storing its data", () => {
  render(<CardFormView {...source} height={200} />);

  expect(screen.getByLabelText('Web page').props).toMatchObject({
    source,
    incognito: true,
  });
});

it('forwards the string that the page posts', () => {
  const onMessage = jest.fn();
  render(<CardFormView {...source} height={200} onMessage={onMessage} />);

  fireEvent(screen.getByLabelText('Web page'), 'message', {
    nativeEvent: { data: '{"type":"invalid"}' },
  });

  expect(onMessage).toHaveBeenCalledWith('{"type":"invalid"}');
});

it("calls the page's submitCard", () => {
  const ref = createRef();
  render(<CardFormView ref={ref} {...source} height={200} />);

  ref.current.submitCard();

  expect(mockInjectJavaScript).toHaveBeenCalledWith(
    'window.submitCard(); true;',
  );
});

it.each([
  { url: 'https://portico.test/', isTopFrame: true },
  { url: 'https://provider.test/fields', isTopFrame: false },
])('loads %j', request => {
  render(<CardFormView {...source} height={200} />);

  const webView = screen.getByLabelText('Web page');

  expect(fireEvent(webView, 'shouldStartLoadWithRequest', request)).toBe(true);
});

it('opens a link outside the form', () => {
  const onOpenUrl = jest.fn();
  const url = 'https://provider.test/terms';
  render(<CardFormView {...source} height={200} onOpenUrl={onOpenUrl} />);

  const webView = screen.getByLabelText('Web page');

  expect(fireEvent(webView, 'shouldStartLoadWithRequest', { url })).toBe(false);
  expect(onOpenUrl).toHaveBeenCalledWith(url);
});
