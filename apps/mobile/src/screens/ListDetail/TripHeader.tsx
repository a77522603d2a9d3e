import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SheetHandle } from '../../components/SheetHandle';
import { Touchable } from '../../components/Touchable';
import type { Trip } from '../../domain/trip';
import { useTripText } from '../../hooks/useTripText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

// A longer name takes a smaller size, so that two lines hold it.
const MAX_LARGE_TITLE_LENGTH = 32;

interface TripHeaderData {
  name: string;
  trip: Trip;
  isExpanded: boolean;
  onToggle: () => void;
}

/** BottomSheet passes no custom props to its `handleComponent`. */
export const TripHeaderContext = createContext<TripHeaderData | null>(null);

/** The sheet's handle: dragging it moves the sheet, and a tap expands or lowers it. */
export function TripHeader(): ReactElement | null {
  const { t } = useTranslation('lists');
  const { describeTrip } = useTripText();
  const header = useContext(TripHeaderContext);
  if (!header) {
    return null;
  }

  return (
    <View>
      <SheetHandle />
      <View style={styles.texts}>
        <AppText
          variant={header.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {header.name}
        </AppText>
        <AppText variant="callout" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {describeTrip(header.trip)}
        </AppText>
      </View>
      <Touchable
        aria-label={t(header.isExpanded ? 'detail.showMap' : 'detail.showStops')}
        aria-expanded={header.isExpanded}
        onPress={header.onToggle}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  toggle: { position: 'absolute', top: 0, left: '25%', width: '50%', height: MIN_TOUCH_SIZE },
});
