/**
 * Runs `task` one call at a time. Calls made during a run share a single further run, so each
 * caller's promise settles after a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () => {
    if (!currentRun && !nextRun) {
      return startRun();
    }

    nextRun ??= Promise.allSettled([currentRun]).then(startRun);
    return nextRun;
  };
}
