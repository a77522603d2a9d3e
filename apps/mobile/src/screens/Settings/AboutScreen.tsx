import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faCode } from '@fortawesome/free-solid-svg-icons/faCode';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlatform } from '../../hooks/useServices';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const DATA_SOURCES = [
  { key: 'openStreetMap', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'mapbox', name: 'Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'reserves', name: 'Naturvårdsverket', url: 'https://www.naturvardsverket.se' },
  { key: 'wikidata', name: 'Wikidata', url: 'https://www.wikidata.org' },
  { key: 'urbanAreas', name: 'Statistics Sweden', url: 'https://www.scb.se' },
  { key: 'visitSweden', name: 'Visit Sweden', url: 'https://visitsweden.com' },
  { key: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
] as const;

export function AboutScreen({ navigation }: MainScreenProps<'About'>): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion, contactEmail } = usePlatform().config;
  const openUrl = useOpenUrl();

  return (
    <ScrollScreen title={t('about.title')} isGrouped>
      <View style={styles.introduction}>
        <BrandMark />
        <View>
          <AppText variant="title" isCentered>
            Smultron
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('about.version', { version: appVersion })}
          </AppText>
        </View>
        <AppText variant="callout" color="textSecondary" isCentered>
          {t('about.story')}
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          label={t('about.contact')}
          description={contactEmail}
          icon={faEnvelope}
          onPress={() => openUrl(`mailto:${contactEmail}`)}
        />
        <ListRow
          label={t('about.licences')}
          icon={faCode}
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
      <ListGroup title={t('about.dataSources')} footer={t('about.contentNote')}>
        {DATA_SOURCES.map(({ key, name, url }) => (
          <ListRow
            key={key}
            label={name}
            description={t(`about.sources.${key}`)}
            onPress={() => openUrl(url)}
            trailing={<Icon icon={faArrowUpRightFromSquare} size={13} color="textSecondary" />}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
