import type { Logger } from 'pino';

/** Tracks the work that outlives a request, so that shutdown can abort it and wait for it. */
export interface BackgroundTasks {
  /** A failure of `task` is logged, never thrown. */
  startTask: (name: string, task: (signal: AbortSignal) => Promise<unknown>) => void;
  abortTasks: () => void;
  waitForTasks: () => Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const abortController = new AbortController();
  const { signal } = abortController;
  const pendingTasks = new Set<Promise<unknown>>();

  return {
    startTask(name, task) {
      const pendingTask = task(signal)
        .catch((error: unknown) => {
          if (!signal.aborted) logger.error({ err: error, task: name }, 'Background task failed');
        })
        .finally(() => pendingTasks.delete(pendingTask));
      pendingTasks.add(pendingTask);
    },
    abortTasks: () => abortController.abort(),
    async waitForTasks() {
      while (pendingTasks.size > 0) await Promise.all(pendingTasks);
    },
  };
}
