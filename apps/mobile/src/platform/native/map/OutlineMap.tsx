import { useMemo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import countryOutlines from '../../../assets/map/countryOutlines.json';
import { SWEDEN_BOUNDS, type Coordinates } from '../../../domain/geo';
import { projectCoordinates, type Size } from '../../../domain/mapProjection';
import type { MapViewProps } from '../../map';
import { MAP_COLORS } from '../../mapRendering/mapColors';
import { NO_PADDING, resolveCamera } from '../../mapRendering/useMapCamera';

/** A static picture of Sweden with a dot for each place, for builds without a Mapbox token. */
export function OutlineMap(props: MapViewProps & { size: Size }): ReactElement {
  const { size, padding = NO_PADDING, places, stops } = props;
  const colors = MAP_COLORS[props.colorScheme];

  return useMemo(() => {
    const { center, zoom } = resolveCamera({ bounds: SWEDEN_BOUNDS }, size, padding);
    const origin = projectCoordinates(center);

    function projectToView(coordinates: Coordinates): { x: number; y: number } {
      const { x, y } = projectCoordinates(coordinates);

      return {
        x: (x - origin.x) * 2 ** zoom + (size.width + padding.left - padding.right) / 2,
        y: (y - origin.y) * 2 ** zoom + (size.height + padding.top - padding.bottom) / 2,
      };
    }

    const outlinePath = countryOutlines.coordinates
      .flat()
      .map((ring) => ring.map(([lon = 0, lat = 0]) => projectToView({ lat, lon })))
      .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
      .join('');

    return (
      <Svg width={size.width} height={size.height}>
        <Path d={outlinePath} fill={colors.land} stroke={colors.border} strokeWidth={0.5} />
        {[...(places ?? []), ...(stops ?? [])].map(projectToView).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={2.5} fill={colors.accent} />
        ))}
      </Svg>
    );
  }, [size, padding, places, stops, colors]);
}
