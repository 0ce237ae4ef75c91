import { spawnSync } from 'node:child_process';
import type { ConcurrentlyCommandInput } from 'concurrently';
import { pythonPath, repositoryRoot, serverDirectory } from './paths';

export interface ServerEnvironment extends Record<string, string> {
  DATABASE_URL: string;
  REDIS_URL: string;
  MEDIA_DIRECTORY: string;
}

interface LocalServerOptions {
  databaseUrl: string;
  redisUrl: string;
  mediaDirectory: string;
  smtpPort: number;
  previewPort: number;
}

/** Returns every setting that the server requires, for a local inbox and a local preview. */
export function createServerEnvironment(options: LocalServerOptions): ServerEnvironment {
  return {
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    JWT_SECRET: 'this-secret-signs-only-development-tokens',
    MEDIA_DIRECTORY: options.mediaDirectory,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'muras@example.org',
    CORS_ORIGINS: `http://localhost:${options.previewPort},http://127.0.0.1:${options.previewPort}`,
    PYTHONUNBUFFERED: '1',
  };
}

/** Runs a Python module to its end and returns its output, or throws with its error output. */
export function runPythonModule(
  moduleArguments: string[],
  environment: ServerEnvironment,
  input = '',
): string {
  const result = spawnSync(pythonPath, ['-m', ...moduleArguments], {
    cwd: repositoryRoot,
    env: { ...process.env, ...environment, PYTHONPATH: serverDirectory },
    encoding: 'utf8',
    input,
  });
  if (result.status !== 0) {
    const reason = result.error?.message ?? result.stderr.trim();
    throw new Error(`\`python -m ${moduleArguments.join(' ')}\` failed: ${reason}`);
  }
  return result.stdout;
}

export function migrateDatabase(environment: ServerEnvironment): void {
  runPythonModule(['muras', 'migrate'], environment);
}

export function loadSeed(environment: ServerEnvironment): void {
  runPythonModule(['dev.seed'], environment);
}

/** Returns the commands that run the API and the worker. */
export function createServerCommands(
  environment: ServerEnvironment,
  host: string,
  port: number,
): ConcurrentlyCommandInput[] {
  const options = { cwd: serverDirectory, env: environment };
  return [
    {
      name: 'api',
      command: `.venv/bin/python -m muras serve --host ${host} --port ${port}`,
      ...options,
    },
    { name: 'worker', command: '.venv/bin/python -m muras worker', ...options },
  ];
}
