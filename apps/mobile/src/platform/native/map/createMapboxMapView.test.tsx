import '@rnmapbox/maps/setup-jest';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { addEventListener } from '@react-native-community/netinfo';
import { MapView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { Circle } from 'react-native-svg';

import { createMapboxMapView } from './createMapboxMapView';
import { STYLE_TIMEOUT_MS } from './useMapboxStyle';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => () => undefined),
}));

const { RNMBXModule, RNMBXCameraModule } = NativeModules;

// The native modules define these events, but the library's Jest setup omits them.
Object.assign(RNMBXModule.EventTypes, { CameraChanged: 'camera', MapLoadingError: 'error' });

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 844 } } };
const PLACES = [
  { id: 'shop', name: 'Gårdsbutik', category: 'farm_shop', isGem: true, lat: 56.9, lon: 16.7 },
  { id: 'cafe', name: 'Café', category: 'fika', isGem: false, lat: 57.6, lon: 18.3 },
  { id: 'pier', name: 'Smögen', category: 'village', isGem: false, lat: 58.4, lon: 11.2 },
];
const CAMERA = { center: { lat: 58, lon: 15 }, zoom: 7 };
const PADDING = { top: 160, right: 0, bottom: 380, left: 0 };

async function renderMap(props = {}, accessToken = 'pk.test') {
  const MapboxMapView = createMapboxMapView(accessToken);
  const buildElement = (newProps = {}) => (
    <MapboxMapView
      accessibilityLabel="Map"
      colorScheme="light"
      camera={CAMERA}
      padding={PADDING}
      places={PLACES}
      {...props}
      {...newProps}
    />
  );

  render(buildElement());
  await act(async () => fireEvent(screen.getByLabelText('Map'), 'layout', LAYOUT_EVENT));
  await act(async () => screen.UNSAFE_queryByType(MapView)?.instance._onLayout(LAYOUT_EVENT));

  return { updateProps: (newProps) => act(async () => screen.rerender(buildElement(newProps))) };
}

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const getSource = (id) =>
  screen.UNSAFE_getAllByType(ShapeSource).find((source) => source.props.id === id);
const getLastCameraStop = () => RNMBXCameraModule.updateCameraStop.mock.lastCall[1];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

describe('initialization', () => {
  it('disables telemetry after it sets the token', async () => {
    await renderMap();

    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('mounts no map and leaves telemetry alone until the token is set', async () => {
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => undefined));

    await renderMap();

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it('makes no Mapbox call without a token', async () => {
    await renderMap({}, '');

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it('draws the places on an outline without a token', async () => {
    await renderMap({}, '');

    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(3);
  });
});

describe('style', () => {
  it('follows the color scheme', async () => {
    await renderMap({ colorScheme: 'dark' });

    expect(getMapProps().styleURL).toBe('mapbox://styles/mapbox/dark-v11');
  });

  it('switches to a valid bundled style when the style fails to load', async () => {
    await renderMap();

    act(() => getMapProps().onMapLoadingError());

    expect(validateStyleMin(JSON.parse(getMapProps().styleURL))).toEqual([]);
  });

  it('draws every pin, and no text, on the bundled style', async () => {
    await renderMap();

    act(() => getMapProps().onMapLoadingError());

    const symbolLayers = screen.UNSAFE_getAllByType(SymbolLayer);
    expect(getSource('pins').props.shape.features).toHaveLength(3);
    expect(symbolLayers.map((layer) => layer.props.id)).toEqual(['place-pins']);
  });

  it('switches to the bundled style when no event arrives', async () => {
    await renderMap();

    act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(getMapProps().styleURL).toContain('Natural Earth');
  });

  it('keeps a loaded style when a tile fails', async () => {
    await renderMap();

    act(() => getMapProps().onDidFinishLoadingStyle());
    act(() => getMapProps().onMapLoadingError());
    act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(getMapProps().styleURL).toMatch(/^mapbox:/);
  });

  it('tries Mapbox again on reconnection', async () => {
    await renderMap();
    const [emitNetworkState] = addEventListener.mock.lastCall;
    act(() => emitNetworkState({ type: 'none', isConnected: false }));
    act(() => getMapProps().onMapLoadingError());

    act(() => emitNetworkState({ type: 'cellular', isConnected: true }));

    expect(getMapProps().styleURL).toMatch(/^mapbox:/);
  });
});

describe('camera', () => {
  it('moves to a new camera', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ camera: { center: { lat: 57.6, lon: 18.3 }, zoom: 10 } });

    const { centerCoordinate, zoom } = getLastCameraStop();
    expect(JSON.parse(centerCoordinate).geometry.coordinates).toEqual([18.3, 57.6]);
    expect(zoom).toBe(10);
  });

  it('repeats its target when the padding changes', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ padding: { ...PADDING, bottom: 200 } });

    expect(getLastCameraStop()).toMatchObject({ zoom: 7, paddingBottom: 200 });
  });

  it('keeps the view that a gesture left when the padding changes', async () => {
    const { updateProps } = await renderMap();
    getMapProps().onCameraChanged({ gestures: { isGestureActive: true } });

    await updateProps({ padding: { ...PADDING, bottom: 200 } });

    expect(getLastCameraStop().paddingBottom).toBe(200);
    expect(getLastCameraStop()).not.toHaveProperty('centerCoordinate');
  });

  it('keeps the logo and the attribution above the padding', async () => {
    await renderMap();

    expect(getMapProps().logoPosition.bottom).toBeGreaterThan(PADDING.bottom);
    expect(getMapProps().attributionPosition.bottom).toBeGreaterThan(PADDING.bottom);
  });

  it('reports the idle viewpoint', async () => {
    const onCameraIdle = jest.fn();
    await renderMap({ onCameraIdle });

    getMapProps().onMapIdle({ properties: { center: [18.3, 57.6], zoom: 9 } });

    expect(onCameraIdle).toHaveBeenCalledWith({ center: { lat: 57.6, lon: 18.3 }, zoom: 9 });
  });
});

describe('presses', () => {
  async function pressFeatures(features) {
    const coordinates = { latitude: 56.9, longitude: 16.7 };

    await act(async () => getSource('places').props.onPress({ features, coordinates }));
  }

  async function pressCluster(expansionZoom) {
    const { instance, props } = getSource('places');
    const leaves = props.shape.features.slice(0, 2);
    jest.spyOn(instance, 'getClusterExpansionZoom').mockResolvedValue(expansionZoom);
    jest.spyOn(instance, 'getClusterLeaves').mockResolvedValue({ features: leaves });

    await pressFeatures([{ ...leaves[0], properties: { point_count: 2 } }]);
  }

  it('reports the pin closest to the touch', async () => {
    const onPlacesPress = jest.fn();
    await renderMap({ onPlacesPress });

    await pressFeatures([...getSource('places').props.shape.features].reverse());

    expect(onPlacesPress).toHaveBeenCalledWith(['shop']);
  });

  it('zooms far enough into a cluster to split it', async () => {
    await renderMap();

    await pressCluster(11);

    expect(getLastCameraStop().zoom).toBe(11);
  });

  it('reports the places of a cluster that no zoom level splits', async () => {
    const onPlacesPress = jest.fn();
    await renderMap({ onPlacesPress });

    await pressCluster(17);

    expect(onPlacesPress).toHaveBeenCalledWith(['shop', 'cafe']);
  });
});

describe('shapes', () => {
  it('selects the pin image by category and gem badge', async () => {
    await renderMap();

    const { features } = getSource('places').props.shape;
    expect(features.map((feature) => feature.properties.pinImage)).toEqual([
      'pin_farm_shop_gem',
      'pin_fika',
      'pin_village',
    ]);
  });

  it('joins the stops in order', async () => {
    await renderMap({ stops: PLACES.map((place, index) => ({ ...place, label: `${index}` })) });

    expect(getSource('route').props.shape.features[0].geometry.coordinates).toEqual([
      [16.7, 56.9],
      [18.3, 57.6],
      [11.2, 58.4],
    ]);
  });

  it('does not serialize the places again when only the padding changes', async () => {
    const { updateProps } = await renderMap();
    const renderSource = jest.spyOn(getSource('places').instance, 'render');

    await updateProps({ padding: { ...PADDING, bottom: 200 } });

    expect(renderSource).not.toHaveBeenCalled();
  });
});
