import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePlatform } from '../../../hooks/useServices';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { Section } from './Section';

// Wide enough to show the nearest town and main road.
const MAP_ZOOM = 8;

export function LocationSection({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { MapView } = usePlatform();
  const { lat, lon } = place;
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: MAP_ZOOM }), [lat, lon]);
  const places = useMemo(() => [place], [place]);

  return (
    <Section title={t('detail.location')}>
      <View style={styles.map}>
        <MapView
          camera={camera}
          places={places}
          colorScheme={colorScheme}
          isInteractive={false}
          accessibilityLabel={t('detail.map', { name: place.name })}
        />
      </View>
      {place.parking !== null && (
        <View style={styles.parking}>
          <Icon icon={faSquareParking} color="primary" />
          <AppText variant="caption" color="textSecondary" style={styles.parkingText}>
            {t('detail.parking')}
          </AppText>
        </View>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: 180, overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.surface },
  parking: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  parkingText: { flex: 1 },
}));
