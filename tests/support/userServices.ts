import { createServices, startServices } from '../../apps/mobile/src/stores/services';
import { createUserServices } from '../../apps/mobile/src/stores/userServices';
import type { TestPhone } from './testPhone';

/** Starts the stores of a phone that holds a session, without screens or background sync. */
export async function restoreUserServices({ platform }: TestPhone) {
  const services = createServices(platform);
  const sessionRestored = new Promise((resolve) => services.sessionStore.subscribe(resolve));
  startServices(services);
  await sessionRestored;

  const { user } = services.sessionStore.getState();
  return { ...services, ...createUserServices(services, user!.id) };
}
