import { execFileSync } from 'node:child_process';

interface ExpoOptions {
  projectDirectory: string;
  variables?: Record<string, string>;
}

/** Runs the Expo CLI without network access. Only its errors are printed; a failure throws. */
export function runExpo(
  commandArguments: string[],
  { projectDirectory, variables }: ExpoOptions,
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...variables,
    },
  });
}
