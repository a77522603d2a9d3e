import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Place, Town } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PlacePhoto } from '../../../components/PlacePhoto';
import { Skeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { computeDistanceKm, type Coordinates } from '../../../domain/geo';
import { countNearbyPlaces } from '../../../domain/nearbyPlaces';
import { filterByRegion, type Region } from '../../../domain/regions';
import { splitByMatches } from '../../../domain/searchText';
import { useLocation } from '../../../hooks/useExplore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCatalogue } from '../../../hooks/useServices';
import { createThemedStyles, fonts, radii, spacing } from '../../../theme';

const THUMBNAIL_SIZE = 44;

interface PlaceResultRowProps {
  place: Place;
  query: string;
  onPress: (placeId: string) => void;
}

export function PlaceResultRow({ place, query, onPress }: PlaceResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ResultRow
      testID="place-result"
      thumbnail={
        <PlacePhoto
          category={place.category}
          path={place.photos[0]?.thumbnailUrl}
          style={styles.thumbnail}
        />
      }
      title={<MatchedText text={place.name} query={query} />}
      subtitle={
        <>
          {`${t(`categories.${place.category}`)} · `}
          <MatchedText text={place.town} query={query} />
        </>
      }
      coordinates={place}
      onPress={() => onPress(place.id)}
    />
  );
}

interface TownResultRowProps {
  town: Town;
  query: string;
  onPress: (town: Town) => void;
}

export function TownResultRow({ town, query, onPress }: TownResultRowProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const places = useCatalogue((state) => state.places);
  const count = useMemo(() => countNearbyPlaces(places, town), [places, town]);

  return (
    <ResultRow
      testID="town-result"
      thumbnail={
        <View style={[styles.thumbnail, styles.iconThumbnail]}>
          <Icon icon={faLocationDot} size={18} color="primary" />
        </View>
      }
      title={<MatchedText text={town.name} query={query} />}
      subtitle={count > 0 ? `${town.county} · ${t('search.nearbyCount', { count })}` : town.county}
      coordinates={town}
      onPress={() => onPress(town)}
    />
  );
}

interface RegionResultRowProps {
  region: Region;
  query: string;
  onPress: (region: Region) => void;
}

export function RegionResultRow({ region, query, onPress }: RegionResultRowProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const count = useCatalogue((state) => filterByRegion(state.places, region).length);

  return (
    <ResultRow
      testID="region-result"
      thumbnail={
        <View style={[styles.thumbnail, styles.iconThumbnail]}>
          <Icon icon={faMap} size={18} color="primary" />
        </View>
      }
      title={<MatchedText text={region.name} query={query} />}
      subtitle={t('summary.region.places', { count, region: region.name })}
      onPress={() => onPress(region)}
    />
  );
}

export function SkeletonResultRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.row}>
      <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={radii.sm} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="40%" height={14} />
        <Skeleton width="60%" height={11} />
      </View>
    </View>
  );
}

interface ResultRowProps {
  testID: string;
  thumbnail: ReactNode;
  title: ReactNode;
  subtitle: ReactNode;
  coordinates?: Coordinates;
  onPress: () => void;
}

function ResultRow({
  testID,
  thumbnail,
  title,
  subtitle,
  coordinates,
  onPress,
}: ResultRowProps): ReactElement {
  const styles = useStyles();
  const { formatDistance } = useFormatter();
  const userPosition = useLocation((state) => state.position);

  return (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      {thumbnail}
      <View style={styles.texts}>
        <AppText numberOfLines={2}>{title}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {userPosition && coordinates && (
        <AppText variant="caption" color="textSecondary">
          {formatDistance(computeDistanceKm(userPosition, coordinates))}
        </AppText>
      )}
    </Touchable>
  );
}

function MatchedText({ text, query }: { text: string; query: string }): (ReactElement | string)[] {
  const styles = useStyles();

  return splitByMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.sm },
  iconThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySoft,
  },
  texts: { flex: 1 },
  skeletonTexts: { gap: spacing.sm },
  match: { fontFamily: fonts.strong },
}));
