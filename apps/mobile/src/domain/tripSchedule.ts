import type { Category, ListItem, Place } from '../api/types';
import { computeLegs } from './legs';
import { getNextStatusChange, getOpenStatusAt, type StatusChange } from './openingHours';
import { MS_PER_MINUTE, type StockholmTime, toStockholmTime } from './stockholmTime';

export const DEFAULT_VISIT_MINUTES: Record<Category, number> = {
  farm_shop: 30,
  second_hand: 45,
  fika: 45,
  nature_reserve: 90,
  village: 60,
  other: 45,
};

export type ArrivalStatus =
  | { type: 'open' | 'unknown' }
  /** Open on arrival, but closed before the visit ends. */
  | { type: 'closingSoon'; closing: StatusChange }
  | { type: 'closed'; opening: StatusChange | null };

export interface StopSchedule {
  /** The arrival time; for the first stop, the departure time. */
  time: StockholmTime;
  /** Null for the first stop, which the trip only leaves. */
  arrivalStatus: ArrivalStatus | null;
}

export function getVisitMinutes(place: Place, items: readonly ListItem[]): number {
  const item = items.find(({ placeId }) => placeId === place.id);

  return item?.visitMinutes ?? DEFAULT_VISIT_MINUTES[place.category];
}

function getArrivalStatus(place: Place, time: StockholmTime, visitMinutes: number): ArrivalStatus {
  const status = getOpenStatusAt(place.hours, time);
  const change = getNextStatusChange(place.hours, time);

  if (status === 'closed') {
    return { type: 'closed', opening: change };
  }
  if (change && change.minutesAhead < visitMinutes) {
    return { type: 'closingSoon', closing: change };
  }
  return { type: status };
}

/** Returns each place's schedule by place id. The trip does not wait for a place to open. */
export function computeSchedule(
  places: readonly Place[],
  items: readonly ListItem[],
  departureAt: Date,
): Map<string, StopSchedule> {
  const legs = computeLegs(places);
  const schedule = new Map<string, StopSchedule>();
  let elapsedMinutes = 0;

  for (const [index, place] of places.entries()) {
    const time = toStockholmTime(new Date(departureAt.getTime() + elapsedMinutes * MS_PER_MINUTE));
    const visitMinutes = index === 0 ? 0 : getVisitMinutes(place, items);

    schedule.set(place.id, {
      time,
      arrivalStatus: index === 0 ? null : getArrivalStatus(place, time, visitMinutes),
    });
    elapsedMinutes += visitMinutes + (legs[index]?.minutes ?? 0);
  }
  return schedule;
}
