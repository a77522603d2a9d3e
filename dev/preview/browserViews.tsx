import type { ReactElement } from 'react';

import type { BlurViewProps, WebViewProps } from '../../apps/mobile/src/platform/types';

export function BrowserBlurView({ colorScheme }: BlurViewProps): ReactElement {
  const background = colorScheme === 'dark' ? 'rgb(30 30 32 / 60%)' : 'rgb(255 255 255 / 60%)';

  return (
    <div style={{ position: 'absolute', inset: 0, background, backdropFilter: 'blur(16px)' }} />
  );
}

export function BrowserWebView({ url, title, onLoad }: WebViewProps): ReactElement {
  return <iframe src={url} title={title} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
