import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { lifecycle } from './lifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

function recordForegroundChanges(appStates) {
  const reportedValues = [];
  lifecycle.subscribe((isForeground) => reportedValues.push(isForeground));
  appStates.forEach(AppState.addEventListener.mock.lastCall[1]);

  return reportedValues;
}

describe('lifecycle', () => {
  it('reports leaving and returning once each', () => {
    const appStates = ['inactive', 'background', 'inactive', 'active'];

    expect(recordForegroundChanges(appStates)).toEqual([false, true]);
  });

  it('stays in the foreground under an iOS permission prompt', () => {
    expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
  });

  it('fades the splash screen out', () => {
    lifecycle.hideSplashScreen();

    expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
  });
});
