import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatWebsite } from '../../../domain/placeText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { createThemedStyles, radii } from '../../../theme';
import { Section } from './Section';
import { WeekSchedule } from './WeekSchedule';

/** The hours, followed by the website on which a visitor can confirm them. */
export function HoursSection({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { hours, hoursCheckedAt, website } = place;

  return (
    <Section title={t('hours.title')}>
      {hours ? (
        <WeekSchedule hours={hours} checkedAt={hoursCheckedAt} />
      ) : (
        <AppText variant="callout" color="textSecondary">
          {t('hours.unknown')}
        </AppText>
      )}
      {website !== null && (
        <View style={styles.website}>
          <ListRow
            icon={faGlobe}
            label={t('detail.website')}
            description={formatWebsite(website)}
            trailing={<Icon icon={faArrowUpRightFromSquare} size={13} color="textSecondary" />}
            onPress={() => openUrl(website)}
          />
        </View>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  website: { borderRadius: radii.lg, backgroundColor: colors.surface },
}));
