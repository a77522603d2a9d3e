import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';

import { locationService } from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((onSuccess) =>
    onSuccess({ coords: { latitude: 58.3, longitude: 11.4 } }),
  ),
}));

afterEach(() => jest.clearAllMocks());

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the status %s as %s', async (status, expected) => {
  check.mockResolvedValueOnce(status);

  expect(await locationService.getPermission()).toBe(expected);
});

it.each([
  ['ios', PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  ['android', PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
])('requests the narrowest permission on %s', async (os, expectedPermission) => {
  const replacedOs = jest.replaceProperty(Platform, 'OS', os);

  await locationService.requestPermission();
  replacedOs.restore();

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

it('resolves with the coordinates', async () => {
  expect(await locationService.getPosition()).toEqual({ lat: 58.3, lon: 11.4 });
});

it('asks for a recent, approximate position with a timeout', async () => {
  await locationService.getPosition();

  expect(Geolocation.getCurrentPosition.mock.calls[0][2]).toEqual({
    enableHighAccuracy: false,
    timeout: 15_000,
    maximumAge: 60_000,
  });
});

it('disables the prompts and background updates of the geolocation library', async () => {
  await locationService.getPosition();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

it('rejects on timeout', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(locationService.getPosition()).rejects.toThrow('code 3');
});
