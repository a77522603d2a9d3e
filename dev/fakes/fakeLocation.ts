import type { Coordinates } from '../../apps/mobile/src/domain/geo';
import type { LocationPermission, LocationService } from '../../apps/mobile/src/platform/location';

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the user answers to the system prompt. */
  promptResult: LocationPermission;
  /** Null makes `getPosition` time out. */
  position: Coordinates | null;
  promptCount: number;
  openSettingsCount: number;
}

export interface FakeLocation extends LocationService {
  /** Assign to its fields. The app reads them again on foreground and on the locate button. */
  state: FakeLocationState;
}

export const FAKE_POSITIONS = {
  lysekil: { lat: 58.33, lon: 11.42 },
  stockholm: { lat: 59.3293, lon: 18.0686 },
  sarek: { lat: 67.28, lon: 17.7 },
  amsterdam: { lat: 52.3676, lon: 4.9041 },
} satisfies Record<string, Coordinates>;

export function createFakeLocation(initialState: Partial<FakeLocationState> = {}): FakeLocation {
  const state: FakeLocationState = {
    permission: 'requestable',
    promptResult: 'granted',
    position: FAKE_POSITIONS.lysekil,
    promptCount: 0,
    openSettingsCount: 0,
    ...initialState,
  };

  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'requestable') {
        state.promptCount += 1;
        state.permission = state.promptResult;
      }
      return state.permission;
    },
    async getPosition() {
      if (state.permission !== 'granted' || state.position === null) {
        throw new Error(`No position is available (permission: ${state.permission}).`);
      }
      return state.position;
    },
    async openSettings() {
      state.openSettingsCount += 1;
    },
  };
}
