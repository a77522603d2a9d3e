import type { Category, ListItem, Place } from '../api/types';
import { computeLegs } from './legs';
import { getNextStatusChange, getOpenStatusAt, type StatusChange } from './openingHours';
import {
  fromStockholmTime,
  getCalendarDay,
  MS_PER_MINUTE,
  type StockholmTime,
  toStockholmTime,
} from './stockholmTime';

const DEFAULT_VISIT_MINUTES: Record<Category, number> = {
  farm_shop: 30,
  second_hand: 45,
  fika: 45,
  nature_reserve: 90,
  village: 60,
  other: 45,
};

const SUGGESTED_DEPARTURE_TIME = '09:00';

const VISIT_MINUTE_STEPS = [0, 15, 30, 45, 60, 90, 120, 150, 180, 240, 360, 480, 720, 960, 1440];

export type ArrivalStatus =
  | { type: 'open' | 'unknown' }
  /** Open on arrival, but closed before the visit ends. */
  | { type: 'closingSoon'; closing: StatusChange }
  | { type: 'closed'; opening: StatusChange | null };

export interface StopSchedule {
  /** The arrival time; for the first stop, the departure time. */
  time: StockholmTime;
  isOnDepartureDay: boolean;
  /** Null for the first stop, which the trip only leaves. */
  arrivalStatus: ArrivalStatus | null;
}

/** Returns the first morning departure after `now`. */
export function suggestDeparture(now: Date): Date {
  const { day, clockTime } = toStockholmTime(now);
  const dayOffset = clockTime < SUGGESTED_DEPARTURE_TIME ? 0 : 1;

  return fromStockholmTime(
    getCalendarDay(day.epochDay + dayOffset).isoDate,
    SUGGESTED_DEPARTURE_TIME,
  );
}

export function getVisitMinutes(place: Place, items: readonly ListItem[]): number {
  const item = items.find(({ placeId }) => placeId === place.id);

  return item?.visitMinutes ?? DEFAULT_VISIT_MINUTES[place.category];
}

/** Returns the visit lengths on either side of `minutes`; each is undefined at its limit. */
export function getAdjacentVisitMinutes(minutes: number): { shorter?: number; longer?: number } {
  return {
    shorter: VISIT_MINUTE_STEPS.filter((step) => step < minutes).pop(),
    longer: VISIT_MINUTE_STEPS.find((step) => step > minutes),
  };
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
  const departureDay = toStockholmTime(departureAt).day;
  let elapsedMinutes = 0;

  for (const [index, place] of places.entries()) {
    const time = toStockholmTime(new Date(departureAt.getTime() + elapsedMinutes * MS_PER_MINUTE));
    const visitMinutes = index === 0 ? 0 : getVisitMinutes(place, items);

    schedule.set(place.id, {
      time,
      isOnDepartureDay: time.day.epochDay === departureDay.epochDay,
      arrivalStatus: index === 0 ? null : getArrivalStatus(place, time, visitMinutes),
    });
    elapsedMinutes += visitMinutes + (legs[index]?.minutes ?? 0);
  }
  return schedule;
}
