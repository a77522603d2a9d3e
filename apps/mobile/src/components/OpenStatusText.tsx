import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpeningHours } from '../api/types';
import { useOpenStatus } from '../hooks/useOpenStatus';
import { AppText } from './AppText';

/** The open status as one text for a row. It keeps itself current, so the row need not render. */
export function OpenStatusText({ hours }: { hours: OpeningHours | null }): ReactElement {
  const { t } = useTranslation('place');
  const { status, closingTime, openingText } = useOpenStatus(hours, 'shortWeekday');

  if (status === 'open') {
    return (
      <AppText variant="captionStrong" color="success">
        {closingTime ? t('status.openUntil', { time: closingTime }) : t('status.openAllDay')}
      </AppText>
    );
  }

  return (
    <AppText variant="caption" color="textSecondary">
      {status === 'unknown' ? (
        t('status.unknown')
      ) : (
        <AppText variant="captionStrong" color="error">
          {t('status.closed')}
        </AppText>
      )}
      {openingText !== null && ` · ${openingText}`}
    </AppText>
  );
}
