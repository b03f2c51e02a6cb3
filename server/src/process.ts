/** Runs an entry point. A failure prints its message and exits with status 1. */
export function runEntryPoint(entryPoint: () => Promise<void>): void {
  entryPoint().catch((error: unknown) => {
    console.error(error instanceof Error && error.message !== '' ? error.message : error);
    process.exit(1);
  });
}

/** Calls `shutDown` once on SIGINT or SIGTERM, then exits. */
export function registerShutdownHandler(shutDown: () => Promise<void>): void {
  let isShuttingDown = false;
  const handleSignal = (): void => {
    if (isShuttingDown) return;
    isShuttingDown = true;
    runEntryPoint(async () => {
      await shutDown();
      process.exit(0);
    });
  };
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
