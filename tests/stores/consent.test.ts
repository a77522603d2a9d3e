import { TRAVELLER, type TestPhone } from '../support/testPhone';
import { restoreUserServices, setUpSession } from '../support/userServices';

async function readUsageEvents({ server }: TestPhone) {
  await new Promise((resolve) => setTimeout(resolve, 20));

  return server.requests
    .filter(({ path }) => path === '/usage-events')
    .flatMap(({ body }) => JSON.parse(body).events);
}

describe('usage consent', () => {
  it('sends only the name of an event', async () => {
    const { phone, trackUsage } = await setUpSession({ shareUsage: true });

    trackUsage('place_opened');

    expect(await readUsageEvents(phone)).toEqual([{ name: 'place_opened' }]);
  });

  it('never sends an event from before consent', async () => {
    const { phone, trackUsage, settingsStore, account } = await setUpSession({ shareUsage: false });
    trackUsage('place_opened');

    settingsStore.getState().changePreferences({ shareUsage: true });
    await account.sync();

    expect(await readUsageEvents(phone)).toEqual([]);
  });

  it('stops events before the server knows of the withdrawal', async () => {
    const { phone, trackUsage, settingsStore } = await setUpSession({ shareUsage: true });

    settingsStore.getState().changePreferences({ shareUsage: false });
    trackUsage('place_opened');

    expect(await readUsageEvents(phone)).toEqual([]);
  });

  it('keeps an offline withdrawal through a restart and a sync', async () => {
    const { phone, settingsStore } = await setUpSession({ shareUsage: true });
    settingsStore.getState().changePreferences({ shareUsage: false });

    const restarted = await restoreUserServices(phone);
    await restarted.account.sync();

    expect(restarted.settingsStore.getState().preferences.shareUsage).toBe(false);
    expect(phone.server.state.findAccount(TRAVELLER.email)!.user.shareUsage).toBe(false);
  });

  it('reports crashes only between consent and withdrawal', async () => {
    const { phone, settingsStore } = await setUpSession({ shareUsage: false });
    const { reportError } = phone.platform.crashReporter;

    reportError('before');
    settingsStore.getState().changePreferences({ shareUsage: true });
    reportError('during');
    settingsStore.getState().changePreferences({ shareUsage: false });
    reportError('after');

    expect(phone.device.log.crashReports).toEqual(['during']);
  });

  it('reports no crash after sign-out', async () => {
    const { phone, account } = await setUpSession({ shareUsage: true });

    await account.signOut();
    phone.platform.crashReporter.reportError('after');

    expect(phone.device.log.crashReports).toEqual([]);
  });
});
