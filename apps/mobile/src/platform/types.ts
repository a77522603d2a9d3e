import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

import type { DateTimePickerProps } from './dateTimePicker';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { PagerProps, PhotoViewerProps } from './photos';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** The API's origin, without a trailing slash. It also serves photos, links and pages. */
  apiUrl: string;
  appVersion: string;
  contactEmail: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret in the iOS Keychain or the Android Keystore. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface CrashReporter {
  /** While disabled, nothing is sent, and nothing is kept for sending later. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(message: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

export interface Network {
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'impact' | 'success'): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Sharing also resolves when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that shareFile leaves in the cache directory. */
  deleteSharedFiles(): Promise<void>;
}

export interface ImageCache {
  prefetch(urls: string[]): void;
  clear(): Promise<void>;
}

export interface BlurViewProps {
  colorScheme: 'light' | 'dark';
  /** Drawn instead of the blur on Android, and with Reduce Transparency on iOS. */
  fallbackColor: string;
  style?: StyleProp<ViewStyle>;
}

export interface CachedImageProps {
  url: string;
  resizeMode: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  onLoad?: () => void;
}

export interface WebViewProps {
  url: string;
  title: string;
  backgroundColor: string;
  onLoad: () => void;
  onError: () => void;
}

/** The native modules that <App> receives from its entry point. */
export interface PlatformAdapters {
  config: AppConfig;
  storage: KeyValueStorage;
  keychain: Keychain;
  location: LocationService;
  crashReporter: CrashReporter;
  links: Links;
  network: Network;
  lifecycle: Lifecycle;
  haptics: Haptics;
  sharing: Sharing;
  imageCache: ImageCache;
  /** Returns the device's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Themes what the system draws: keyboards, pickers, share sheets and the navigation bar. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
  BlurView: ComponentType<BlurViewProps>;
  CachedImage: ComponentType<CachedImageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  Pager: ComponentType<PagerProps>;
  PhotoViewer: ComponentType<PhotoViewerProps>;
  WebView: ComponentType<WebViewProps>;
}
