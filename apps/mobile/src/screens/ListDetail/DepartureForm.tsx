import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripList } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { toStockholmTime } from '../../domain/stockholmTime';
import { suggestDeparture } from '../../domain/tripSchedule';
import { useFormatter } from '../../hooks/useFormatter';
import { useListActions } from '../../hooks/useListActions';
import { usePlatform } from '../../hooks/useServices';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

interface DepartureFormProps {
  list: TripList;
  onDone: () => void;
}

export function DepartureForm({ list, onDone }: DepartureFormProps): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { DateTimePicker } = usePlatform();
  const { formatDate, locale } = useFormatter();
  const { editList } = useListActions();
  const [departure, setDeparture] = useState(() =>
    list.departureAt ? new Date(list.departureAt) : suggestDeparture(new Date()),
  );
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);

  const { day, clockTime } = toStockholmTime(departure);
  const fields = [
    { mode: 'date', icon: faCalendarDay, value: formatDate(day.isoDate, 'shortWeekdayDayMonth') },
    { mode: 'time', icon: faClock, value: clockTime },
  ] as const;

  function saveDeparture(departureAt: string | null): void {
    onDone();
    editList(list.id, { type: 'setDeparture', departureAt });
  }

  return (
    <>
      <AppText variant="callout" color="textSecondary">
        {t('departure.message')}
      </AppText>
      <View style={styles.fields}>
        {fields.map(({ mode, icon, value }) => (
          <Touchable
            key={mode}
            aria-expanded={mode === pickerMode}
            onPress={() => setPickerMode(mode === pickerMode ? null : mode)}
            style={[styles.field, mode === pickerMode && styles.activeField]}
          >
            <Icon icon={icon} color="primary" />
            <View>
              <AppText variant="caption" color="textSecondary">
                {t(`departure.${mode}`)}
              </AppText>
              <AppText variant="bodyStrong">{value}</AppText>
            </View>
          </Touchable>
        ))}
      </View>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={departure}
          locale={locale}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={setDeparture}
          onClose={() => setPickerMode(null)}
        />
      )}
      <Button label={t('departure.set')} onPress={() => saveDeparture(departure.toISOString())} />
      {list.departureAt !== null && (
        <Button
          variant="plainDestructive"
          label={t('departure.clear')}
          onPress={() => saveDeparture(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.md,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  activeField: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
