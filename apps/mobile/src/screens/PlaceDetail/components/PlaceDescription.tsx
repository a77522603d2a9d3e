import { faGem } from '@fortawesome/free-solid-svg-icons/faGem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { Place } from '../../../api/types';
import mark from '../../../assets/images/mark.png';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TAG_ICONS } from '../../../components/placeIcons';
import { getLocalizedText } from '../../../domain/placeText';
import { useLanguage } from '../../../hooks/useFormatter';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** The editors' content: description, tip and tags. */
export function PlaceDescription({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const description = getLocalizedText(place.description, language);
  const tip = getLocalizedText(place.tip, language);

  return (
    <>
      {description !== null && <AppText>{description}</AppText>}
      {tip !== null && (
        <View style={styles.tip}>
          <View style={styles.line}>
            <Image aria-hidden source={mark} style={styles.mark} />
            <AppText variant="captionStrong" color="warning" role="heading">
              {t('detail.tip')}
            </AppText>
          </View>
          <AppText variant="callout">{tip}</AppText>
        </View>
      )}
      {(place.isGem || place.tags.length > 0) && (
        <View style={styles.tags}>
          {place.isGem && (
            <View style={[styles.line, styles.tag]}>
              <Icon icon={faGem} size={13} color="gem" />
              <AppText variant="caption">{t('common:hiddenGem')}</AppText>
            </View>
          )}
          {place.tags.map((tag) => (
            <View key={tag} style={[styles.line, styles.tag]}>
              <Icon icon={TAG_ICONS[tag]} size={14} />
              <AppText variant="caption">{t(`common:tags.${tag}`)}</AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tip: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.lg,
    backgroundColor: colors.warningSoft,
  },
  mark: { width: 20, height: 20 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
