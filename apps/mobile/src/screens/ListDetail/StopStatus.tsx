import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import type { TripStop } from '../../domain/trip';
import type { ArrivalStatus } from '../../domain/tripSchedule';
import { useTripText } from '../../hooks/useTripText';
import type { ColorName } from '../../theme';

const STATUS_COLORS: Record<ArrivalStatus['type'], ColorName> = {
  open: 'success',
  closingSoon: 'warning',
  closed: 'error',
  unknown: 'textSecondary',
};

/** The line below a stop's name: its time and arrival status, or else its category and town. */
export function StopStatus({ stop: { place, schedule } }: { stop: TripStop }): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { describeStopTime, describeArrival } = useTripText();
  const status = schedule?.arrivalStatus;

  return (
    <AppText variant="caption" color="textSecondary">
      {!place && t('stop.unlisted')}
      {place && !schedule && `${t(`common:categories.${place.category}`)} · ${place.town}`}
      {schedule && describeStopTime(schedule)}
      {status && ' · '}
      {status && (
        <AppText
          variant={status.type === 'unknown' ? 'caption' : 'captionStrong'}
          color={STATUS_COLORS[status.type]}
        >
          {describeArrival(status)}
        </AppText>
      )}
    </AppText>
  );
}
