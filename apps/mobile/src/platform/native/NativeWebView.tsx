import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../types';
import { links } from './links';

const EXTERNAL_URL = /^(https?|mailto|tel):/;

/** Shows pages from the origin of `url`, and hands every other link to the system. */
export function NativeWebView(props: WebViewProps): ReactElement {
  const { url, title, backgroundColor, onLoad, onError } = props;
  const { origin } = new URL(url);

  function handleNavigation(request: { url: string }): boolean {
    if (request.url.startsWith(`${origin}/`)) {
      return true;
    }

    if (EXTERNAL_URL.test(request.url)) {
      links.openUrl(request.url).catch((error) => console.warn('Failed to open a link.', error));
    }
    return false;
  }

  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      // The library's own list matches by prefix and drops mailto: links, so it passes everything.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      // Otherwise Android opens target="_blank" links without calling handleNavigation.
      setSupportMultipleWindows={false}
      // The pages are static documents.
      javaScriptEnabled={false}
      incognito
      allowsLinkPreview={false}
      contentInsetAdjustmentBehavior="automatic"
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={{ backgroundColor }}
    />
  );
}
