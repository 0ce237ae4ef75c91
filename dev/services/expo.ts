import { spawnSync } from 'node:child_process';
import { repositoryRoot } from './paths';

/** Runs the Expo CLI to its end, offline and without `.env`. Returns its output or throws it. */
export function runExpo(
  expoArguments: string[],
  environment: Record<string, string>,
  projectDirectory = repositoryRoot,
): string {
  const result = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    // NativeWind reads the Expo config of the working directory, whatever project Expo is given.
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
  if (result.status !== 0) {
    throw new Error(
      `\`expo ${expoArguments.join(' ')}\` failed:\n${result.stdout}${result.stderr}`,
    );
  }
  return result.stdout;
}
