import { BlurView } from '@react-native-community/blur';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeBlurView } from './NativeBlurView';

function renderBlurView(os) {
  jest.replaceProperty(Platform, 'OS', os);
  render(<NativeBlurView colorScheme="dark" fallbackColor="#242426" />);
}

describe('NativeBlurView', () => {
  it('blurs on iOS, with a colour for Reduce Transparency', () => {
    renderBlurView('ios');

    expect(screen.UNSAFE_getByType(BlurView).props).toMatchObject({
      blurType: 'dark',
      reducedTransparencyFallbackColor: '#242426',
    });
  });

  it('is opaque on Android', () => {
    renderBlurView('android');

    expect(screen.root).toHaveStyle({ backgroundColor: '#242426' });
  });
});
