import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import { faWaze } from '@fortawesome/free-brands-svg-icons/faWaze';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconDefinition } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SheetPanel } from '../../components/SheetPanel';
import { NAVIGATION_APPS, type NavigationApp } from '../../domain/navigationUrls';
import { usePlace, useSettings } from '../../hooks/useServices';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const APP_ICONS: Record<NavigationApp, IconDefinition> = {
  google: faGoogle,
  apple: faApple,
  waze: faWaze,
};

export function NavigationAppPickerScreen({
  route,
  navigation,
}: MainScreenProps<'NavigationAppPicker'>): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const place = usePlace(route.params.placeId);
  const rememberedApp = useSettings((state) => state.navigationApp);
  const setNavigationApp = useSettings((state) => state.setNavigationApp);
  const startNavigation = useStartNavigation();

  function selectApp(app: NavigationApp): void {
    setNavigationApp(app);
    navigation.goBack();
    if (place) {
      startNavigation(place, app);
    }
  }

  return (
    <SheetPanel
      title={t('navigation.navigateWith')}
      isEdgeToEdge
      onClose={() => navigation.goBack()}
    >
      {NAVIGATION_APPS.map((app) => (
        <ListRow
          key={app}
          icon={APP_ICONS[app]}
          label={t(`common:navigationApps.${app}`)}
          value={app === rememberedApp ? t('navigation.remembered') : undefined}
          hasChevron
          onPress={() => selectApp(app)}
        />
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {t('navigation.pickerNote')}
      </AppText>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
