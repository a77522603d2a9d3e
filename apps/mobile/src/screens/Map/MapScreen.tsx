import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CategoryFilterSheet } from '../../components/CategoryFilterSheet';
import { useExplore, useLocation } from '../../hooks/useExplore';
import { useCatalogue, usePlatform } from '../../hooks/useServices';
import type { MapViewpoint } from '../../platform/map';
import { useTheme } from '../../theme';
import { CenterMarker } from './components/CenterMarker';
import { LocateButton } from './components/LocateButton';
import { MapControls } from './components/MapControls';
import { PlaceList } from './components/PlaceList';
import { PlacePickerSheet } from './components/PlacePickerSheet';
import { PlaceSheet } from './components/PlaceSheet';
import { SearchAreaButton } from './components/SearchAreaButton';
import { useFilteredPlaces } from './hooks/useFilteredPlaces';
import { useLocationUpdates } from './hooks/useLocate';
import { SHEET_INDEX, useMapLayout } from './hooks/useMapLayout';

/** Further out, the center marker would lie on top of a cluster's count. */
const MIN_REGIONAL_ZOOM = 6;

export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const navigation = useNavigation();

  const places = useFilteredPlaces();
  const camera = useExplore((state) => state.camera);
  const setMapCenter = useExplore((state) => state.setMapCenter);
  const userPosition = useLocation((state) => state.position);
  const isCatalogueLoading = useCatalogue((state) => state.status === 'loading');
  useLocationUpdates();

  // The collapsed sheet leaves room for the whole of Sweden.
  const [sheetIndex, setSheetIndex] = useState<number>(
    'bounds' in camera ? SHEET_INDEX.collapsed : SHEET_INDEX.half,
  );
  const [isCategoryFilterVisible, setIsCategoryFilterVisible] = useState(false);
  const [pickerPlaceIds, setPickerPlaceIds] = useState<string[]>([]);
  const [isRegionalView, setIsRegionalView] = useState(false);
  const layout = useMapLayout(sheetIndex);
  const sheetTop = useSharedValue(layout.screenHeight);

  const openCategoryFilter = useCallback(() => setIsCategoryFilterVisible(true), []);
  const openPlace = useCallback(
    (placeId: string) => {
      setPickerPlaceIds([]);
      navigation.navigate('PlaceDetail', { placeId });
    },
    [navigation],
  );

  function handleCameraIdle({ center, zoom }: MapViewpoint): void {
    setMapCenter(center);
    setIsRegionalView(zoom >= MIN_REGIONAL_ZOOM);
  }

  function handlePlacesPress(placeIds: string[]): void {
    if (placeIds.length > 1) {
      setPickerPlaceIds(placeIds);
    } else if (placeIds[0] !== undefined) {
      openPlace(placeIds[0]);
    }
  }

  return (
    <View onLayout={layout.handleScreenLayout} style={styles.screen}>
      <MapView
        accessibilityLabel={t('mapLabel')}
        camera={camera}
        padding={layout.mapPadding}
        colorScheme={colorScheme}
        places={places}
        userPosition={userPosition}
        onPlacesPress={handlePlacesPress}
        onCameraIdle={handleCameraIdle}
      />
      {isRegionalView && <CenterMarker padding={layout.mapPadding} />}
      <MapControls onLayout={layout.handleControlsLayout} onFilterPress={openCategoryFilter} />
      {sheetIndex !== SHEET_INDEX.expanded && (
        <>
          <SearchAreaButton top={layout.mapPadding.top} />
          <LocateButton sheetTop={sheetTop} />
        </>
      )}
      <PlaceSheet
        snapPoints={layout.snapPoints}
        index={sheetIndex}
        hasMessage={places.length === 0 && !isCatalogueLoading}
        animatedTop={sheetTop}
        onIndexChange={setSheetIndex}
        onHeaderLayout={layout.handleSheetHeaderLayout}
      >
        <PlaceList places={places} onPlacePress={openPlace} onFilterPress={openCategoryFilter} />
      </PlaceSheet>
      <CategoryFilterSheet
        isVisible={isCategoryFilterVisible}
        onClose={() => setIsCategoryFilterVisible(false)}
      />
      <PlacePickerSheet
        placeIds={pickerPlaceIds}
        onPlacePress={openPlace}
        onClose={() => setPickerPlaceIds([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
