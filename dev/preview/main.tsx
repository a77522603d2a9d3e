// The browser entry point: it passes fakes to <App> where index.js passes the native adapters.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { version } from '../../apps/mobile/package.json';
import { App } from '../../apps/mobile/src/App';
import type { PlatformAdapters } from '../../apps/mobile/src/platform/types';
import { openWebSocket } from '../../apps/mobile/src/platform/webSocket';
import { FakeCachedImage } from '../fakes/FakeCachedImage';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createFakeDevice } from '../fakes/fakeDevice';
import { FakePager } from '../fakes/FakePager';
import { FakePhotoViewer } from '../fakes/FakePhotoViewer';
import { createFakeKeychain } from '../fakes/memoryStorage';
import { BrowserBlurView, BrowserWebView } from './browserViews';
import { MapLibreMapView } from './map/MapLibreMapView';
import { readDeviceSwitches } from './deviceSwitches';

// Link landing pages open `/?link=auth?code=…` in place of `smultron://auth?code=…`.
const linkPath = /^\?link=(.+)/.exec(location.search)?.[1];
history.replaceState(null, '', location.pathname);

const device = createFakeDevice({
  ...readDeviceSwitches(),
  connection: { fetch: (request) => fetch(request), openSocket: openWebSocket },
  initialUrl: linkPath === undefined ? null : `smultron://${decodeURIComponent(linkPath)}`,
});
window.fakeDevice = device;

const platform: PlatformAdapters = {
  ...device.adapters,
  config: {
    apiUrl: import.meta.env.SMULTRON_API_URL,
    appVersion: version,
    contactEmail: 'hello@example.com',
  },
  storage: createAsyncStorage('smultron'),
  keychain: createFakeKeychain(createAsyncStorage('keychain')),
  getLanguageTags: () => [...navigator.languages],
  BlurView: BrowserBlurView,
  CachedImage: FakeCachedImage,
  DateTimePicker: FakeDateTimePicker,
  MapView: MapLibreMapView,
  Pager: FakePager,
  PhotoViewer: FakePhotoViewer,
  WebView: BrowserWebView,
};

AppRegistry.registerComponent('Smultron', () => App);
AppRegistry.runApplication('Smultron', {
  rootTag: document.getElementById('root'),
  initialProps: { platform },
});
