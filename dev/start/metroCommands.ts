import type { ConcurrentlyCommandInput } from 'concurrently';
import { previewProjectDirectory, repositoryRoot } from '../services/paths';
import { ports } from './environment';

/** Returns the commands that run Metro for the browser preview and for the phone. */
export function createMetroCommands(
  phoneApiUrl: string,
  isDeviceMode: boolean,
): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'preview',
      command: `expo start --localhost --port ${ports.preview}`,
      cwd: previewProjectDirectory,
      env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${ports.api}`, EXPO_UNSTABLE_HEADLESS: '1' },
    },
    {
      name: 'metro',
      command: `expo start --dev-client ${isDeviceMode ? '--lan' : '--localhost'} --port ${ports.metro}`,
      cwd: repositoryRoot,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
      // Expo shows its QR code and reads its keyboard shortcuts only when it has the terminal.
      raw: true,
    },
  ];
}
