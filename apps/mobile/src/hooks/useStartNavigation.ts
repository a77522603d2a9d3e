import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import type { Place } from '../api/types';
import { buildNavigationUrl, getDestination, type NavigationApp } from '../domain/navigationUrls';
import { useOpenUrl } from './useOpenUrl';
import { useSettings, useUserServices } from './useServices';

/**
 * Returns a function that opens directions to `place` in `app`. Without `app` it uses the
 * remembered one, and asks if there is none.
 */
export function useStartNavigation(): (place: Place, app?: NavigationApp) => void {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { trackUsage } = useUserServices();
  const rememberedApp = useSettings((state) => state.navigationApp);

  return useCallback(
    (place, app) => {
      const selectedApp = app ?? rememberedApp;
      if (selectedApp === null) {
        navigation.navigate('NavigationAppPicker', { placeId: place.id });
        return;
      }

      const iosVersion = Platform.OS === 'ios' ? Platform.Version : undefined;
      openUrl(buildNavigationUrl(selectedApp, getDestination(place), iosVersion));
      trackUsage('directions_opened');
    },
    [navigation, openUrl, rememberedApp, trackUsage],
  );
}
