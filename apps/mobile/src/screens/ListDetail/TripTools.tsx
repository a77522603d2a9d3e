import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { TripList } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon, type IconDefinition } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { toStockholmTime } from '../../domain/stockholmTime';
import type { Trip } from '../../domain/trip';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useTripText } from '../../hooks/useTripText';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { BestOrderPreview } from './BestOrderPreview';
import { DepartureForm } from './DepartureForm';

const MIN_REORDERABLE_STOP_COUNT = 3;

/** The row of planning tools, and the sheets that they open. */
export function TripTools({ list, trip }: { list: TripList; trip: Trip }): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const { formatDayAndTime } = useTripText();
  const [openSheet, setOpenSheet] = useState<'departure' | 'bestOrder' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const departure = list.departureAt ? toStockholmTime(new Date(list.departureAt)) : null;
  const departureText =
    departure &&
    formatDayAndTime(
      departure.day,
      departure.clockTime,
      departure.day.epochDay - toStockholmTime(now).day.epochDay,
    );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        <ToolChip
          icon={faClock}
          label={departureText ?? t('departure.title')}
          accessibilityLabel={
            departureText ? t('departure.changeLabel', { time: departureText }) : undefined
          }
          onPress={() => setOpenSheet('departure')}
        />
        {trip.places.length >= MIN_REORDERABLE_STOP_COUNT && (
          <ToolChip
            icon={faShuffle}
            label={t('bestOrder.title')}
            onPress={() => setOpenSheet('bestOrder')}
          />
        )}
        <ToolChip
          icon={faRoute}
          label={t('alongTheWay.title')}
          onPress={() => navigation.navigate('AlongTheWay', { listId: list.id })}
        />
      </ScrollView>

      <Sheet
        isVisible={openSheet === 'departure'}
        title={t('departure.title')}
        onClose={closeSheet}
      >
        <DepartureForm list={list} onDone={closeSheet} />
      </Sheet>
      <Sheet
        isVisible={openSheet === 'bestOrder'}
        title={t('bestOrder.title')}
        onClose={closeSheet}
      >
        <BestOrderPreview list={list} places={trip.places} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

interface ToolChipProps {
  icon: IconDefinition;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function ToolChip({ icon, label, accessibilityLabel, onPress }: ToolChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <Icon icon={icon} size={13} color="primary" />
        <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
}));
