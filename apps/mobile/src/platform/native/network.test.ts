import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://smultron.example';

function recordConnectivity(states) {
  const reportedValues = [];
  createNetwork(API_URL).subscribe((isConnected) => reportedValues.push(isConnected));
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);

  return reportedValues;
}

describe('createNetwork', () => {
  it("probes the app's own server", () => {
    createNetwork(API_URL);

    expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: `${API_URL}/health` });
  });

  it('reports the first state and each change once', () => {
    const states = [true, true, false, false, true].map((isConnected) => ({ isConnected }));

    expect(recordConnectivity(states)).toEqual([true, false, true]);
  });

  it('treats an unknown state as connected', () => {
    expect(recordConnectivity([{ isConnected: null }])).toEqual([true]);
  });

  it('stays connected after a failed probe', () => {
    expect(recordConnectivity([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
  });

  it('sends requests through the global fetch', async () => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response('[]'));
    const { fetch } = createNetwork(API_URL);

    const response = await fetch(new Request(`${API_URL}/places`));

    expect(await response.text()).toBe('[]');
  });
});
