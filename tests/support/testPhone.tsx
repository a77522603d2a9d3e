import { View } from 'react-native';

import type { Place } from '../../apps/mobile/src/api/types';
import type { PlatformAdapters } from '../../apps/mobile/src/platform/types';
import { createServices } from '../../apps/mobile/src/stores/services';
import { createFakeServer, FAKE_API_URL, type FakeServer } from '../../dev/fake-server/fakeServer';
import { startSession } from '../../dev/fake-server/routes/auth';
import { FakeCachedImage } from '../../dev/fakes/FakeCachedImage';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { createFakeDevice, type FakeDeviceOptions } from '../../dev/fakes/fakeDevice';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import { FakePager } from '../../dev/fakes/FakePager';
import { FakePhotoViewer } from '../../dev/fakes/FakePhotoViewer';
import { createFakeKeychain, createMemoryStorage } from '../../dev/fakes/memoryStorage';

export const TRAVELLER = { email: 'anna@example.com', password: 'correct horse' };
export const OTHER_TRAVELLER = { email: 'bo@example.com', password: 'battery staple' };

export type TestPhone = ReturnType<typeof createTestPhone>;

export interface TestPhoneOptions extends Omit<FakeDeviceOptions, 'connection'> {
  /** Pass another phone's server to test two devices. */
  server?: FakeServer;
  places?: Place[];
  languageTags?: string[];
  adapters?: Partial<PlatformAdapters>;
}

function createSeededServer() {
  const server = createFakeServer();
  server.state.addAccount(TRAVELLER.email, TRAVELLER.password, { displayName: 'Anna' });
  server.state.addAccount(OTHER_TRAVELLER.email, OTHER_TRAVELLER.password, { displayName: 'Bo' });

  return server;
}

/** A phone with a new install. Its storage and keychain outlive a restart of the app. */
export function createTestPhone({
  server = createSeededServer(),
  places = [],
  languageTags = ['en-GB'],
  adapters,
  ...deviceOptions
}: TestPhoneOptions = {}) {
  places.forEach((place) => server.state.savePlace(place));

  const device = createFakeDevice({ ...deviceOptions, connection: server });
  const storage = createMemoryStorage();
  const platform: PlatformAdapters = {
    ...device.adapters,
    config: { apiUrl: FAKE_API_URL, appVersion: '1.2.3', contactEmail: 'hello@example.com' },
    storage,
    keychain: createFakeKeychain(),
    getLanguageTags: () => languageTags,
    BlurView: () => null,
    CachedImage: FakeCachedImage,
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    Pager: FakePager,
    PhotoViewer: FakePhotoViewer,
    WebView: (props) => <View testID="web-view" {...props} />,
    ...adapters,
  };

  return { server, device, storage, platform };
}

/** Stores a session on the phone, as an earlier sign-in would have. Returns those services. */
export async function storeSession({ server, platform }: TestPhone, email = TRAVELLER.email) {
  const services = createServices(platform);
  const session = startSession(server.state, server.state.findAccount(email)!);
  await services.sessionStore.getState().startSession(structuredClone(session));

  return services;
}
