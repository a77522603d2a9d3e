import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { PlacePhoto } from '../../../components/PlacePhoto';
import { radii, spacing } from '../../../theme';

export function ReviewedPlace({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <PlacePhoto
        category={place.category}
        path={place.photos[0]?.thumbnailUrl}
        style={styles.photo}
      />
      <View style={styles.texts}>
        <AppText variant="heading">{place.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${t(`categories.${place.category}`)} · ${place.town}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 56, height: 56, borderRadius: radii.md },
  texts: { flex: 1 },
});
