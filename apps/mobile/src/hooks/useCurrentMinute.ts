import { useMemo, useSyncExternalStore } from 'react';

import { MS_PER_MINUTE } from '../domain/stockholmTime';
import type { Unsubscribe } from '../platform/types';
import { useIsForeground } from './useServices';

function getEpochMinute(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE);
}

function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }

  scheduleTick();
  return () => clearTimeout(timer);
}

function subscribeToNothing(): Unsubscribe {
  return () => undefined;
}

/** Returns the start of the current minute. It updates on the minute and on foreground. */
export function useCurrentMinute(): Date {
  const subscribe = useIsForeground() ? subscribeToMinutes : subscribeToNothing;
  const epochMinute = useSyncExternalStore(subscribe, getEpochMinute);

  return useMemo(() => new Date(epochMinute * MS_PER_MINUTE), [epochMinute]);
}
