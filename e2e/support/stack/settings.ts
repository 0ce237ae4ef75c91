import path from 'node:path';
import { replaceDatabaseName } from '../../../dev/services/database';
import { dataDirectory } from '../../../dev/services/paths';
import { createServerEnvironment } from '../../../dev/services/server';

/**
 * The preview is built for this constant address, which Chromium maps to the API's port. An
 * address with the port in it would invalidate Metro's transform cache whenever the port changes.
 */
export const BROWSER_API_URL = 'http://api.muras.test';

const basePort = Number(process.env.E2E_BASE_PORT ?? 18000);

export const ports = { api: basePort, preview: basePort + 1, smtp: basePort + 2 };
export const apiUrl = `http://127.0.0.1:${ports.api}`;
export const previewUrl = `http://127.0.0.1:${ports.preview}`;

export const exportDirectory = path.join(dataDirectory, 'preview');
export const runDirectory = path.join(dataDirectory, `e2e-${basePort}`);
export const mediaDirectory = path.join(runDirectory, 'media');
export const inboxPath = path.join(runDirectory, 'inbox.jsonl');
export const serverLogPath = path.join(dataDirectory, 'e2e-server.log');

export const databaseUrl = replaceDatabaseName(
  process.env.TEST_DATABASE_URL ?? 'postgresql:///postgres',
  `muras_e2e_${basePort}`,
);

export const serverEnvironment = createServerEnvironment({
  databaseUrl,
  redisUrl: process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/14',
  mediaDirectory,
  smtpPort: ports.smtp,
  previewPort: ports.preview,
});
