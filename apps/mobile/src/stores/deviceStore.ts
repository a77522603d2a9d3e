import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlatformAdapters, Unsubscribe } from '../platform/types';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  startListening(): Unsubscribe;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore({ network, lifecycle }: PlatformAdapters): DeviceStore {
  return createStore<DeviceState>((set) => ({
    isOnline: true,
    isForeground: true,

    startListening() {
      const unsubscribeNetwork = network.subscribe((isOnline) => set({ isOnline }));
      const unsubscribeLifecycle = lifecycle.subscribe((isForeground) => set({ isForeground }));

      return () => {
        unsubscribeNetwork();
        unsubscribeLifecycle();
      };
    },
  }));
}
