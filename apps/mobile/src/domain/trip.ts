import type { ListItem, Place, TripList } from '../api/types';
import { computeLegs, type Leg, sumLegs } from './legs';
import { computeSchedule, type StopSchedule } from './tripSchedule';
import { findWaterCrossing, type WaterCrossing } from './waterCrossings';

export interface TripLeg extends Leg {
  destination: Place;
  crossing: WaterCrossing | null;
}

export interface TripStop {
  item: ListItem;
  /** Null for a place that has left the catalogue. It has no number, leg or schedule. */
  place: Place | null;
  /** Counts from 1. */
  number: number | null;
  /** The leg from this stop to the next listed one. */
  leg: TripLeg | null;
  schedule: StopSchedule | null;
}

export interface Trip {
  stops: TripStop[];
  /** The listed places, in order. */
  places: Place[];
  /** Null with fewer than two listed places. */
  total: Pick<Leg, 'km' | 'minutes'> | null;
}

export function getListedPlaces(
  items: readonly ListItem[],
  placesById: ReadonlyMap<string, Place>,
): Place[] {
  return items.flatMap((item) => placesById.get(item.placeId) ?? []);
}

export function buildTrip(
  { items, departureAt }: Pick<TripList, 'items' | 'departureAt'>,
  placesById: ReadonlyMap<string, Place>,
): Trip {
  const places = getListedPlaces(items, placesById);
  const legs = computeLegs(places);
  const schedule = departureAt ? computeSchedule(places, items, new Date(departureAt)) : null;

  const stops = items.map((item): TripStop => {
    const place = placesById.get(item.placeId);
    if (!place) {
      return { item, place: null, number: null, leg: null, schedule: null };
    }

    const index = places.indexOf(place);
    const [leg, destination] = [legs[index], places[index + 1]];
    return {
      item,
      place,
      number: index + 1,
      leg:
        leg && destination
          ? { ...leg, destination, crossing: findWaterCrossing(place, destination) }
          : null,
      schedule: schedule?.get(place.id) ?? null,
    };
  });

  return { stops, places, total: legs.length > 0 ? sumLegs(legs) : null };
}
