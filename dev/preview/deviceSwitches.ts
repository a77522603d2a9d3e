import type { FakeDevice, FakeDeviceOptions } from '../fakes/fakeDevice';

declare global {
  interface Window {
    /** Operated by the preview's panel and by the end-to-end tests. */
    fakeDevice: FakeDevice;
  }
}

/** The device's state at start-up. It is stored, so that it survives a reload. */
export type DeviceSwitches = Pick<FakeDeviceOptions, 'isOnline' | 'location'>;

export const DEVICE_SWITCHES_KEY = 'deviceSwitches';

export function readDeviceSwitches(): DeviceSwitches {
  return JSON.parse(localStorage.getItem(DEVICE_SWITCHES_KEY) ?? '{}');
}

export function writeDeviceSwitches(changes: DeviceSwitches): void {
  const switches = { ...readDeviceSwitches(), ...changes };
  localStorage.setItem(DEVICE_SWITCHES_KEY, JSON.stringify(switches));
}
