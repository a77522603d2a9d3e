import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faGem } from '@fortawesome/free-solid-svg-icons/faGem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { Category, Place } from '../api/types';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import {
  CATEGORIES,
  countPlacesByCategory,
  filterPlaces,
  toggleCategory,
} from '../domain/placeFilters';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { useExplore } from '../hooks/useExplore';
import { useCatalogue, useUserServices } from '../hooks/useServices';
import { PIN_IMAGES } from '../platform/mapRendering/pinImages';
import { PIN_IMAGE_SIZE } from '../platform/mapRendering/pinImageSize';
import { createThemedStyles, radii, spacing } from '../theme';

interface CategoryFilterSheetProps {
  isVisible: boolean;
  /** The unfiltered places to count. Defaults to the whole catalogue. */
  places?: readonly Place[];
  onClose: () => void;
}

/** Filters by category. Its rows show the map's pins, so it is also the legend. */
export function CategoryFilterSheet({
  isVisible,
  places,
  onClose,
}: CategoryFilterSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const allPlaces = useCatalogue((state) => state.places);

  return (
    <Sheet isVisible={isVisible} title={t('categoryFilter.title')} onClose={onClose}>
      <CategoryFilter places={places ?? allPlaces} onDone={onClose} />
    </Sheet>
  );
}

function CategoryFilter({
  places,
  onDone,
}: {
  places: readonly Place[];
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { trackUsage } = useUserServices();
  const filters = useExplore((state) => state.filters);
  const setFilters = useExplore((state) => state.setFilters);
  const now = useCurrentMinute();

  // The counts respect the chips but not the selected categories, so each shows what it would add.
  const counts = countPlacesByCategory(filterPlaces(places, { ...filters, categories: [] }, now));
  const resultCount = filterPlaces(places, filters, now).length;

  function handleToggle(category: Category): void {
    setFilters(toggleCategory(filters, category));
    trackUsage('filter_used');
  }

  return (
    <>
      <View>
        {CATEGORIES.map((category) => (
          <CategoryRow
            key={category}
            category={category}
            count={counts[category] ?? 0}
            isSelected={filters.categories.includes(category)}
            onPress={() => handleToggle(category)}
          />
        ))}
      </View>
      <View style={styles.legend}>
        <Icon icon={faGem} size={13} color="gem" />
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {t('categoryFilter.gemLegend')}
        </AppText>
      </View>
      <View style={styles.actions}>
        {filters.categories.length > 0 && (
          <Button
            variant="secondary"
            label={t('categoryFilter.all')}
            onPress={() => setFilters({ ...filters, categories: [] })}
            style={styles.action}
          />
        )}
        <Button
          label={t('categoryFilter.show', { count: resultCount })}
          onPress={onDone}
          style={styles.action}
        />
      </View>
    </>
  );
}

interface CategoryRowProps {
  category: Category;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryRow({ category, count, isSelected, onPress }: CategoryRowProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const label = t(`common:categories.${category}`);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}, ${t('placeCount', { count })}`}
      onPress={onPress}
      style={styles.row}
    >
      <Image source={PIN_IMAGES[`pin_${category}`]} style={styles.pin} />
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="callout" color="textSecondary">
        {count}
      </AppText>
      <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
        {isSelected && <Icon icon={faCheck} size={13} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 2 },
  // The image has a transparent margin for its shadow.
  pin: { width: PIN_IMAGE_SIZE, height: PIN_IMAGE_SIZE, marginLeft: -5 },
  label: { flex: 1 },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.sm / 2,
    borderColor: colors.textSecondary,
  },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
