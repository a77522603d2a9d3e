import { computeDistanceKm, type Coordinates } from './geo';

const ROAD_FACTOR = 1.3;
const AVERAGE_SPEED_KMH = 70;

export interface RoutePoint extends Coordinates {
  id: string;
}

export interface Leg {
  fromPlaceId: string;
  toPlaceId: string;
  km: number;
  minutes: number;
}

export function computeRoadKm(from: Coordinates, to: Coordinates): number {
  return computeDistanceKm(from, to) * ROAD_FACTOR;
}

export function computeDrivingMinutes(roadKm: number): number {
  // Rounding to seconds first keeps floating-point error from adding a minute at a boundary.
  const seconds = Math.round((roadKm / AVERAGE_SPEED_KMH) * 3600);

  return Math.ceil(seconds / 60);
}

export function computeLegs(places: readonly RoutePoint[]): Leg[] {
  return places.flatMap((from, index) => {
    const to = places[index + 1];
    if (!to) {
      return [];
    }

    const km = computeRoadKm(from, to);
    return { fromPlaceId: from.id, toPlaceId: to.id, km, minutes: computeDrivingMinutes(km) };
  });
}

export function sumLegs(legs: readonly Leg[]): Pick<Leg, 'km' | 'minutes'> {
  return {
    km: legs.reduce((total, leg) => total + leg.km, 0),
    minutes: legs.reduce((total, leg) => total + leg.minutes, 0),
  };
}
