import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import CardFormView from '../../../src/device/CardFormView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function FakeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      injectJavaScript: mockInjectJavaScript,
    }));
    return <View aria-label="Web page" {...props} />;
  }
  return { WebView: FakeWebView };
});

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
