import type {
  Network,
  PlatformAdapters,
  SharedFile,
  Unsubscribe,
} from '../../apps/mobile/src/platform/types';
import { createFakeLocation, type FakeLocation, type FakeLocationState } from './fakeLocation';

/** What the app has asked the device to do. */
interface DeviceLog {
  openedUrls: string[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  haptics: string[];
  prefetchedUrls: string[];
  crashReports: unknown[];
}

export interface FakeDeviceOptions {
  /** Reaches the server while the device is online. */
  connection: Pick<Network, 'fetch' | 'openSocket'>;
  isOnline?: boolean;
  initialUrl?: string | null;
  location?: Partial<FakeLocationState>;
}

/** The adapters that draw nothing, with the controls that a test or the preview operates. */
export interface FakeDevice {
  adapters: Pick<
    PlatformAdapters,
    | 'location'
    | 'crashReporter'
    | 'links'
    | 'network'
    | 'lifecycle'
    | 'haptics'
    | 'sharing'
    | 'imageCache'
    | 'setNativeTheme'
  >;
  log: DeviceLog;
  location: FakeLocation;
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  openLink(url: string): void;
}

const ABNORMAL_CLOSE_CODE = 1006;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const { connection, initialUrl = null } = options;
  const location = createFakeLocation(options.location);
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const lifecycleListeners = new Set<(isForeground: boolean) => void>();
  const linkListeners = new Set<(url: string) => void>();
  const log: DeviceLog = {
    openedUrls: [],
    sharedTexts: [],
    sharedFiles: [],
    haptics: [],
    prefetchedUrls: [],
    crashReports: [],
  };
  let isOnline = options.isOnline ?? true;
  let isCrashReportingEnabled = false;

  const network: Network = {
    fetch: (request) =>
      isOnline ? connection.fetch(request) : Promise.reject(new TypeError('Network is offline.')),

    openSocket(url, handlers) {
      if (isOnline) {
        return connection.openSocket(url, handlers);
      }
      setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
      return { send: () => undefined, close: () => undefined };
    },

    subscribe(listener) {
      listener(isOnline);
      return addListener(networkListeners, listener);
    },
  };

  return {
    log,
    location,
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),
    setForeground: (isForeground) => lifecycleListeners.forEach((notify) => notify(isForeground)),

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },

    adapters: {
      location,
      network,
      setNativeTheme: () => undefined,
      haptics: { trigger: (feedback) => log.haptics.push(feedback) },
      crashReporter: {
        setEnabled: (isEnabled) => (isCrashReportingEnabled = isEnabled),
        reportError: (error) => void (isCrashReportingEnabled && log.crashReports.push(error)),
      },
      links: {
        getInitialUrl: async () => initialUrl,
        subscribe: (listener) => addListener(linkListeners, listener),
        openUrl: async (url) => void log.openedUrls.push(url),
      },
      lifecycle: {
        subscribe: (listener) => addListener(lifecycleListeners, listener),
        hideSplashScreen: () => undefined,
      },
      sharing: {
        shareText: async (text) => void log.sharedTexts.push(text),
        shareFile: async (file) => void log.sharedFiles.push(file),
        deleteSharedFiles: async () => void log.sharedFiles.splice(0),
      },
      imageCache: {
        prefetch: (urls) => log.prefetchedUrls.push(...urls),
        clear: async () => void log.prefetchedUrls.splice(0),
      },
    },
  };
}
