import type { User } from '../../apps/mobile/src/api/types';
import { createServices, startServices } from '../../apps/mobile/src/stores/services';
import { createUserServices } from '../../apps/mobile/src/stores/userServices';
import { createTestPhone, storeSession, TRAVELLER, type TestPhone } from './testPhone';

/** Starts the stores of a phone that holds a session, without screens or background sync. */
export async function restoreUserServices({ platform }: TestPhone) {
  const services = createServices(platform);
  const sessionRestored = new Promise((resolve) => services.sessionStore.subscribe(resolve));
  startServices(services);
  await sessionRestored;

  const { user } = services.sessionStore.getState();
  return { ...services, ...createUserServices(services, user!.id) };
}

/** A phone on which the traveller is signed in, with its stores started. */
export async function setUpSession(userFields: Partial<User> = {}) {
  const phone = createTestPhone();
  Object.assign(phone.server.state.findAccount(TRAVELLER.email)!.user, userFields);
  await storeSession(phone);

  return { phone, ...phone, ...(await restoreUserServices(phone)) };
}
