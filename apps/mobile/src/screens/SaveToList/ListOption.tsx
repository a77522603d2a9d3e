import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripList } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PlaceThumbnail } from '../../components/lists/PlaceThumbnail';
import { Touchable } from '../../components/Touchable';
import { isListFull } from '../../domain/listRules';
import { getListedPlaces } from '../../domain/trip';
import { useCatalogue } from '../../hooks/useServices';
import { createThemedStyles, radii, spacing } from '../../theme';

interface ListOptionProps {
  list: TripList;
  isChecked: boolean;
  onPress: () => void;
}

export function ListOption({ list, isChecked, onPress }: ListOptionProps): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const coverPlace = useCatalogue((state) => getListedPlaces(list.items, state.placesById)[0]);

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <PlaceThumbnail place={coverPlace} fallbackIcon={faRoute} />
      <View style={styles.texts}>
        <AppText variant="name" numberOfLines={2}>
          {list.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('placeCount', { count: list.items.length })}
          {isListFull(list) && ` · ${t('limits.full')}`}
        </AppText>
      </View>
      <View style={[styles.checkbox, isChecked && styles.checked]}>
        {isChecked && <Icon icon={faCheck} size={14} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
