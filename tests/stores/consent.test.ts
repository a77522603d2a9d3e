import { createTestPhone, storeSession, TRAVELLER, type TestPhone } from '../support/testPhone';
import { restoreUserServices } from '../support/userServices';

async function setUpPhone(shareUsage: boolean) {
  const phone = createTestPhone();
  phone.server.state.findAccount(TRAVELLER.email)!.user.shareUsage = shareUsage;
  await storeSession(phone);

  return { phone, ...(await restoreUserServices(phone)) };
}

async function readUsageEvents({ server }: TestPhone) {
  await new Promise((resolve) => setTimeout(resolve, 20));

  return server.requests
    .filter(({ path }) => path === '/usage-events')
    .flatMap(({ body }) => JSON.parse(body).events);
}

describe('usage consent', () => {
  it('sends only the name of an event', async () => {
    const { phone, trackUsage } = await setUpPhone(true);

    trackUsage('place_opened');

    expect(await readUsageEvents(phone)).toEqual([{ name: 'place_opened' }]);
  });

  it('never sends an event from before consent', async () => {
    const { phone, trackUsage, settingsStore, account } = await setUpPhone(false);
    trackUsage('place_opened');

    settingsStore.getState().changePreferences({ shareUsage: true });
    await account.sync();

    expect(await readUsageEvents(phone)).toEqual([]);
  });

  it('stops events before the server knows of the withdrawal', async () => {
    const { phone, trackUsage, settingsStore } = await setUpPhone(true);

    settingsStore.getState().changePreferences({ shareUsage: false });
    trackUsage('place_opened');

    expect(await readUsageEvents(phone)).toEqual([]);
  });

  it('keeps an offline withdrawal through a restart and a sync', async () => {
    const { phone, settingsStore } = await setUpPhone(true);
    settingsStore.getState().changePreferences({ shareUsage: false });

    const restarted = await restoreUserServices(phone);
    await restarted.account.sync();

    expect(restarted.settingsStore.getState().preferences.shareUsage).toBe(false);
    expect(phone.server.state.findAccount(TRAVELLER.email)!.user.shareUsage).toBe(false);
  });

  it('reports crashes only between consent and withdrawal', async () => {
    const { phone, settingsStore } = await setUpPhone(false);
    const { reportError } = phone.platform.crashReporter;

    reportError('before');
    settingsStore.getState().changePreferences({ shareUsage: true });
    reportError('during');
    settingsStore.getState().changePreferences({ shareUsage: false });
    reportError('after');

    expect(phone.device.log.crashReports).toEqual(['during']);
  });

  it('reports no crash after sign-out', async () => {
    const { phone, account } = await setUpPhone(true);

    await account.signOut();
    phone.platform.crashReporter.reportError('after');

    expect(phone.device.log.crashReports).toEqual([]);
  });
});
