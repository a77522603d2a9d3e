import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { getAdjacentVisitMinutes } from '../../domain/tripSchedule';
import { useTripText } from '../../hooks/useTripText';
import { createThemedStyles, radii } from '../../theme';

interface VisitLengthRowProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function VisitLengthRow({ minutes, onChange }: VisitLengthRowProps): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const { formatDuration } = useTripText();
  const { shorter, longer } = getAdjacentVisitMinutes(minutes);

  return (
    <ListRow
      icon={faHourglassHalf}
      label={t('stop.visit')}
      value={formatDuration(minutes)}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon={faMinus}
            color="primary"
            label={t('stop.shorter')}
            isDisabled={shorter === undefined}
            onPress={() => onChange(shorter ?? minutes)}
          />
          <IconButton
            icon={faPlus}
            color="primary"
            label={t('stop.longer')}
            isDisabled={longer === undefined}
            onPress={() => onChange(longer ?? minutes)}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    marginVertical: -5,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
