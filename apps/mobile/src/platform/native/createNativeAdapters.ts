import type { PlatformAdapters } from '../types';
import { BUILD_SETTINGS, createConfig } from './config';
import { createCrashReporter } from './crashReports/createCrashReporter';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locationService } from './location';
import { createMapboxMapView } from './map/createMapboxMapView';
import { NativeBlurView } from './NativeBlurView';
import { NativeCachedImage } from './NativeCachedImage';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePager } from './NativePager';
import { NativePhotoViewer } from './NativePhotoViewer';
import { NativeWebView } from './NativeWebView';
import { createNetwork } from './network';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { getLanguageTags, setNativeTheme } from './systemSettings';

export function createNativeAdapters(): PlatformAdapters {
  const config = createConfig(BUILD_SETTINGS);
  const { mapboxToken = '', sentryDsn } = BUILD_SETTINGS;

  return {
    config,
    storage: createStorage(),
    keychain,
    location: locationService,
    crashReporter: createCrashReporter({ dsn: sentryDsn, appVersion: config.appVersion }),
    links,
    network: createNetwork(config.apiUrl),
    lifecycle,
    haptics,
    sharing,
    imageCache,
    getLanguageTags,
    setNativeTheme,
    BlurView: NativeBlurView,
    CachedImage: NativeCachedImage,
    DateTimePicker: NativeDateTimePicker,
    MapView: createMapboxMapView(mapboxToken),
    Pager: NativePager,
    PhotoViewer: NativePhotoViewer,
    WebView: NativeWebView,
  };
}
