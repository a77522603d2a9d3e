import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(onError = jest.fn()) {
  render(
    <NativeWebView
      url="https://smultron.example/privacy?lang=sv"
      title="Privacy policy"
      backgroundColor="#FFFFFF"
      onLoad={jest.fn()}
      onError={onError}
    />,
  );
  return screen.getByLabelText('Privacy policy');
}

function requestNavigation(url) {
  return renderWebView().props.onShouldStartLoadWithRequest({ url });
}

beforeEach(() => jest.clearAllMocks());

describe('NativeWebView', () => {
  it("loads pages from the app's own server", () => {
    expect(requestNavigation('https://smultron.example/review-rules')).toBe(true);
  });

  it.each([
    'https://www.mapbox.example/legal/privacy',
    'https://smultron.example.other.example/',
    'mailto:hello@smultron.example',
  ])('opens %s outside the app', (url) => {
    expect(requestNavigation(url)).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  it('ignores a link with any other scheme', () => {
    expect(requestNavigation('file:///policy.html')).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'reports the %s event as an error',
    (eventName) => {
      const onError = jest.fn();

      fireEvent(renderWebView(onError), eventName);

      expect(onError).toHaveBeenCalled();
    },
  );
});
