import type { Coordinates } from '../domain/geo';

/** `requestable` can show the system prompt; only the system settings can change `blocked`. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocationService {
  /** Returns the current permission without prompting. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Returns an approximate position. Rejects on timeout or if location services are off. */
  getPosition(): Promise<Coordinates>;
  openSettings(): Promise<void>;
}
