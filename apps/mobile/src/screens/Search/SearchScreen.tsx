import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Category, Town } from '../../api/types';
import { computeNearbyZoom } from '../../domain/nearbyPlaces';
import { searchRegions, type Region } from '../../domain/regions';
import { useUserServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme';
import { SearchField } from './components/SearchField';
import { SearchResults } from './components/SearchResults';
import { SearchSuggestions } from './components/SearchSuggestions';
import { usePlaceSearch } from './hooks/usePlaceSearch';
import { useTownSearch } from './hooks/useTownSearch';

export function SearchScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { catalogueStore, exploreStore, recentSearchesStore, trackUsage } = useUserServices();

  const [text, setText] = useState('');
  const query = text.trim();
  const places = usePlaceSearch(query);
  const townSearch = useTownSearch(query);

  function openPlace(placeId: string): void {
    Keyboard.dismiss();
    recentSearchesStore.getState().addSearch({ type: 'place', placeId });
    trackUsage('search_used');
    navigation.navigate('PlaceDetail', { placeId });
  }

  function showTown(town: Town): void {
    const center = { lat: town.lat, lon: town.lon };
    const zoom = computeNearbyZoom(catalogueStore.getState().places, center);

    recentSearchesStore.getState().addSearch({ type: 'town', town });
    trackUsage('search_used');
    exploreStore.getState().showTown(town.name, { center, zoom });
    navigation.goBack();
  }

  function showRegion(region: Region): void {
    recentSearchesStore.getState().addSearch({ type: 'region', name: region.name });
    trackUsage('search_used');
    exploreStore.getState().showRegion(region);
    navigation.goBack();
  }

  function showCategory(category: Category): void {
    const { filters, setFilters } = exploreStore.getState();

    setFilters({ ...filters, categories: [category] });
    trackUsage('filter_used');
    navigation.goBack();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SearchField text={text} onChangeText={setText} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {query === '' ? (
          <SearchSuggestions
            onPlacePress={openPlace}
            onTownPress={showTown}
            onRegionPress={showRegion}
            onCategoryPress={showCategory}
          />
        ) : (
          <SearchResults
            query={query}
            regions={searchRegions(query)}
            places={places}
            townSearch={townSearch}
            onPlacePress={openPlace}
            onTownPress={showTown}
            onRegionPress={showRegion}
          />
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
