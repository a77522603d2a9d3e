import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place, Town } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { NO_CONNECTION_ICON } from '../../../components/noConnectionIcon';
import type { Region } from '../../../domain/regions';
import { spacing } from '../../../theme';
import type { TownSearch } from '../hooks/useTownSearch';
import { PlaceResultRow, RegionResultRow, SkeletonResultRow, TownResultRow } from './ResultRows';
import { SectionHeader } from './SectionHeader';

/** Few enough that the first town shows above the keyboard. */
const COLLAPSED_PLACE_COUNT = 3;

interface SearchResultsProps {
  query: string;
  regions: Region[];
  places: Place[];
  townSearch: TownSearch;
  onPlacePress: (placeId: string) => void;
  onTownPress: (town: Town) => void;
  onRegionPress: (region: Region) => void;
}

/** Towns arrive later than places, so they come last, where they move no row under a finger. */
export function SearchResults({
  query,
  regions,
  places,
  townSearch,
  onPlacePress,
  onTownPress,
  onRegionPress,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);

  const isCollapsible = townSearch.mayHaveTowns && places.length > COLLAPSED_PLACE_COUNT;
  const isExpanded = expandedQuery === query;
  const expandAction = isExpanded
    ? { label: t('search.showFewer'), onPress: () => setExpandedQuery(null) }
    : {
        label: t('search.showAll', { total: places.length }),
        onPress: () => setExpandedQuery(query),
      };
  const hasNoMatches =
    regions.length + places.length + townSearch.towns.length === 0 &&
    townSearch.status !== 'loading';

  return (
    <FlashList
      data={isCollapsible && !isExpanded ? places.slice(0, COLLAPSED_PLACE_COUNT) : places}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => (
        <PlaceResultRow place={item} query={query} onPress={onPlacePress} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      ListHeaderComponent={
        <>
          <TownSearchNotice townSearch={townSearch} />
          {regions.length > 0 && <SectionHeader title={t('search.regions')} />}
          {regions.map((region) => (
            <RegionResultRow
              key={region.name}
              region={region}
              query={query}
              onPress={onRegionPress}
            />
          ))}
          {places.length > 0 && (
            <SectionHeader
              title={t('search.places')}
              action={isCollapsible ? expandAction : undefined}
            />
          )}
        </>
      }
      ListFooterComponent={
        <>
          <TownResults query={query} townSearch={townSearch} onTownPress={onTownPress} />
          {hasNoMatches && (
            <EmptyState
              icon={faMagnifyingGlass}
              title={t('search.noMatches')}
              message={t('search.noMatchesMessage')}
            />
          )}
        </>
      }
    />
  );
}

function TownSearchNotice({
  townSearch: { status, retry },
}: {
  townSearch: TownSearch;
}): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);

  if (status === 'offline') {
    return <Banner icon={NO_CONNECTION_ICON} message={t('search.offline')} style={styles.banner} />;
  }

  if (status === 'failed') {
    return (
      <Banner
        icon={NO_CONNECTION_ICON}
        message={t('search.townsFailed')}
        action={{ label: t('common:actions.retry'), onPress: retry }}
        style={styles.banner}
      />
    );
  }

  return null;
}

function TownResults({
  query,
  townSearch: { status, towns },
  onTownPress,
}: Pick<SearchResultsProps, 'query' | 'townSearch' | 'onTownPress'>): ReactElement | null {
  const { t } = useTranslation('map');

  if (status !== 'loading' && towns.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('search.towns')} />
      {towns.length === 0 && <SkeletonResultRow />}
      {towns.map((town) => (
        <TownResultRow
          key={`${town.name}:${town.lat},${town.lon}`}
          town={town}
          query={query}
          onPress={onTownPress}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
