import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { Lifecycle } from '../types';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    let wasForeground = true;

    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under a permission prompt or Control Centre, and on the way
      // to and from the background.
      if (state !== 'active' && state !== 'background') {
        return;
      }

      const isForeground = state === 'active';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });

    return () => subscription.remove();
  },

  hideSplashScreen() {
    void BootSplash.hide({ fade: true });
  },
};
