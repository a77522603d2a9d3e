import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts against the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }

    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startedAt) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, startedAt]);

  return {
    remainingSeconds,
    restart() {
      setStartedAt(Date.now());
      setElapsedSeconds(0);
    },
  };
}
