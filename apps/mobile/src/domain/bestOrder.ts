import type { Place, TripList } from '../api/types';
import { computeLegs, sumLegs } from './legs';
import { optimizeStopOrder } from './routeOptimization';
import { computeSchedule } from './tripSchedule';

interface OrderProposal {
  places: Place[];
  currentMinutes: number;
  savedMinutes: number;
  savedKm: number;
  /** Places that are closed on arrival in the proposed order, but not in the current one. */
  newlyClosedPlaces: Place[];
}

type ScheduleSettings = Pick<TripList, 'items' | 'departureAt'>;

function findClosedPlaces(
  places: readonly Place[],
  { items, departureAt }: ScheduleSettings,
): Place[] {
  if (departureAt === null) {
    return [];
  }

  const schedule = computeSchedule(places, items, new Date(departureAt));
  return places.filter((place) => schedule.get(place.id)?.arrivalStatus?.type === 'closed');
}

/** Returns null when no order of `places` saves a minute. */
export function proposeBestOrder(
  places: readonly Place[],
  settings: ScheduleSettings,
): OrderProposal | null {
  const proposedPlaces = optimizeStopOrder(places);
  const current = sumLegs(computeLegs(places));
  const proposed = sumLegs(computeLegs(proposedPlaces));
  if (proposed.minutes >= current.minutes) {
    return null;
  }

  const alreadyClosedPlaces = findClosedPlaces(places, settings);
  return {
    places: proposedPlaces,
    currentMinutes: current.minutes,
    savedMinutes: current.minutes - proposed.minutes,
    savedKm: current.km - proposed.km,
    newlyClosedPlaces: findClosedPlaces(proposedPlaces, settings).filter(
      (place) => !alreadyClosedPlaces.includes(place),
    ),
  };
}
