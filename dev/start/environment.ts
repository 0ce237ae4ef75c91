import fs from 'node:fs';
import path from 'node:path';
import { dataDirectory, repositoryRoot } from '../services/paths';
import { createServerEnvironment, type ServerEnvironment } from '../services/server';

export const ports = { api: 8000, smtp: 8025, metro: 8081, preview: 8082 };

/** Adds the values of `.env` to the environment, where the shell has not set them. */
export function loadEnvFile(): void {
  const envPath = path.join(repositoryRoot, '.env');
  if (fs.existsSync(envPath)) process.loadEnvFile(envPath);
}

/** Returns the server's settings: each from `overrides` if set there, else its development value. */
export function resolveServerEnvironment(
  overrides: Record<string, string | undefined>,
): ServerEnvironment {
  const defaults = createServerEnvironment({
    databaseUrl: 'postgresql:///muras_dev',
    redisUrl: 'redis://127.0.0.1:6379',
    mediaDirectory: path.join(dataDirectory, 'media'),
    smtpPort: ports.smtp,
    previewPort: ports.preview,
  });
  const overriddenEntries = Object.keys(defaults)
    .filter(name => overrides[name])
    .map(name => [name, overrides[name]]);
  const environment: ServerEnvironment = { ...defaults, ...Object.fromEntries(overriddenEntries) };
  // The seed and the server run in different directories.
  return {
    ...environment,
    MEDIA_DIRECTORY: path.resolve(repositoryRoot, environment.MEDIA_DIRECTORY),
  };
}
