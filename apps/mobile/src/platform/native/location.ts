import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type { Coordinates } from '../../domain/geo';
import type { LocationPermission, LocationService } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

const PERMISSION_BY_STATUS: Record<PermissionStatus, LocationPermission> = {
  granted: 'granted',
  limited: 'granted',
  // Android reports `blocked` only in response to a request, and `denied` until then.
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

// An approximate position is enough for a 50 km radius.
function getPermissionName(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
}

function getPosition(): Promise<Coordinates> {
  Geolocation.setRNConfiguration({
    // Otherwise Android prompts for precise location on every call.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores `timeout`.
    locationProvider: 'android',
  });

  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code, message }) => reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      // High accuracy fails on Android under an approximate-location grant.
      { enableHighAccuracy: false, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export const locationService: LocationService = {
  getPermission: async () => PERMISSION_BY_STATUS[await check(getPermissionName())],
  requestPermission: async () => PERMISSION_BY_STATUS[await request(getPermissionName())],
  getPosition,
  openSettings: () => openSettings('application'),
};
