import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

describe('haptics', () => {
  it.each([
    ['selection', 'selection'],
    ['impact', 'impactMedium'],
    ['success', 'notificationSuccess'],
  ])('plays %s as %s', (feedback, expectedType) => {
    haptics.trigger(feedback);

    expect(trigger).toHaveBeenLastCalledWith(expectedType);
  });
});
