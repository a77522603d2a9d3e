import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Tag } from '../api/types';
import { toggleTag, type PlaceFilters } from '../domain/placeFilters';
import { usePlatform } from '../hooks/useServices';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { FrostedBackground } from './FrostedBackground';
import { Icon, type IconDefinition } from './Icon';
import { TAG_ICONS } from './placeIcons';
import { Touchable } from './Touchable';

const TAGS: Tag[] = ['dog', 'kids', 'budget', 'rain'];

interface FilterChipsProps {
  filters: PlaceFilters;
  onChange: (filters: PlaceFilters) => void;
  /** Frosts the chips, for use over a map. */
  isFloating?: boolean;
  hasOpenNowChip?: boolean;
}

/** A horizontally scrolling row of toggles. It brings its own side gutter. */
export function FilterChips({
  filters,
  onChange,
  isFloating = false,
  hasOpenNowChip = true,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {TAGS.map((tag) => (
        <Chip
          key={tag}
          icon={TAG_ICONS[tag]}
          label={t(`chips.${tag}`)}
          isSelected={filters.tags.includes(tag)}
          isFloating={isFloating}
          onPress={() => onChange(toggleTag(filters, tag))}
        />
      ))}
      {hasOpenNowChip && (
        <Chip
          icon={faClock}
          label={t('chips.openNow')}
          isSelected={filters.isOpenNow}
          isFloating={isFloating}
          onPress={() => onChange({ ...filters, isOpenNow: !filters.isOpenNow })}
        />
      )}
    </ScrollView>
  );
}

interface ChipProps {
  icon: IconDefinition;
  label: string;
  isSelected: boolean;
  isFloating: boolean;
  onPress: () => void;
}

function Chip({ icon, label, isSelected, isFloating, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const color = isSelected ? 'onPrimary' : 'text';

  function handlePress(): void {
    haptics.trigger('selection');
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isFloating ? styles.floating : styles.filled,
          isSelected && styles.selected,
        ]}
      >
        {isFloating && !isSelected && <FrostedBackground borderRadius={radii.pill} />}
        <Icon icon={icon} size={14} color={color} />
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding keeps the shadows from being clipped.
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 5, paddingBottom: 7 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  floating: { boxShadow: shadows.floating },
  filled: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.primary },
}));
