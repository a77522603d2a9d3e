import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../../api/types';
import { Button } from '../../../components/Button';
import { useStartNavigation } from '../../../hooks/useStartNavigation';
import { createThemedStyles, spacing } from '../../../theme';

export function DirectionsBar({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const startNavigation = useStartNavigation();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <Button
        label={t('navigation.directions')}
        icon={faDiamondTurnRight}
        onPress={() => startNavigation(place, 'google')}
        style={styles.button}
      />
      <Button
        label={t('navigation.navigateWith')}
        variant="secondary"
        onPress={() => navigation.navigate('NavigationAppPicker', { placeId: place.id })}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
