import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../apps/mobile/src/App';
import { createTestPhone, storeSession, type TestPhone, type TestPhoneOptions } from './testPhone';

const SETTLE_MS = 30;

/** Lets storage reads and the fake server's replies finish. Needs real timers. */
export async function settleApp() {
  // Unlike act, waitFor lets React render and run effects during the wait.
  await waitFor(() => new Promise((resolve) => setTimeout(resolve, SETTLE_MS)), {
    timeout: 30_000,
  });
}

export async function launchApp(phone: TestPhone) {
  render(<App platform={phone.platform} />);
  await settleApp();
  await settleApp();

  return phone;
}

export async function launchSignedIn(options?: TestPhoneOptions) {
  const phone = createTestPhone(options);
  await storeSession(phone);

  return launchApp(phone);
}

export async function restartApp(phone: TestPhone) {
  screen.unmount();
  await launchApp(phone);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settleApp();
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, tab`)));
  await settleApp();
}

export async function openLink({ device }: TestPhone, url: string) {
  act(() => device.openLink(url));
  await settleApp();
}

export async function setOnline({ device }: TestPhone, isOnline: boolean) {
  act(() => device.setOnline(isOnline));
  await settleApp();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function submitSignIn({ email, password }: { email: string; password: string }) {
  typeText('Email', email);
  typeText('Password', password);
  await pressButton('Sign in');
}
