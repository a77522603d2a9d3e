import { startBackgroundSync } from '../../apps/mobile/src/stores/backgroundSync';
import { setUpSession } from '../support/userServices';

afterEach(() => jest.useRealTimers());

it('retries a failed list fetch when no edit is queued', async () => {
  const { phone, ...services } = await setUpSession();
  const handleRequest = phone.server.fetch;
  phone.server.fetch = (request) =>
    request.url.endsWith('/lists')
      ? Promise.reject(new TypeError('Network request failed'))
      : handleRequest(request);
  jest.useFakeTimers();
  const stopSync = startBackgroundSync(services, services);
  await jest.advanceTimersByTimeAsync(1000);

  phone.server.fetch = handleRequest;
  await jest.advanceTimersByTimeAsync(30_000);
  stopSync();

  expect(services.listsStore.getState().hasSynced).toBe(true);
});
