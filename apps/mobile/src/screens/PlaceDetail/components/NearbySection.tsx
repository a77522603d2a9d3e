import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Place } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { PlacePhoto } from '../../../components/PlacePhoto';
import { Touchable } from '../../../components/Touchable';
import { sortByDistance, type PlaceDistance } from '../../../domain/placeSorting';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCatalogue } from '../../../hooks/useServices';
import { radii, spacing } from '../../../theme';
import { Section } from './Section';

const NEARBY_PLACE_COUNT = 3;
const CARD_WIDTH = 200;
const MAX_CARD_WIDTH_RATIO = 0.8;

export function NearbySection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('place');
  const places = useCatalogue((state) => state.places);

  const nearbyEntries = useMemo(() => {
    const otherPlaces = places.filter(({ id }) => id !== place.id);
    return sortByDistance(otherPlaces, place).slice(0, NEARBY_PLACE_COUNT);
  }, [places, place]);

  if (nearbyEntries.length === 0) {
    return null;
  }

  return (
    <Section title={t('detail.nearby')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {nearbyEntries.map((entry) => (
          <NearbyCard key={entry.place.id} {...entry} />
        ))}
      </ScrollView>
    </Section>
  );
}

function NearbyCard({ place, distanceKm }: PlaceDistance): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const { fontScale, width } = useWindowDimensions();

  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push('PlaceDetail', { placeId: place.id }))}
      style={[
        styles.card,
        { width: Math.min(CARD_WIDTH * fontScale, width * MAX_CARD_WIDTH_RATIO) },
      ]}
    >
      <PlacePhoto
        category={place.category}
        path={place.photos[0]?.thumbnailUrl}
        style={styles.photo}
      />
      <AppText variant="name" numberOfLines={2}>
        {place.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="captionStrong" color={place.category}>
          {t(`categories.${place.category}`)}
        </AppText>
        {` · ${formatDistance(distanceKm)}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: 2 },
  photo: { height: 132, marginBottom: 6, borderRadius: radii.md },
});
