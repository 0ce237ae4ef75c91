import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { DatabaseError } from 'pg';
import { createDatabaseIfMissing } from '../services/database';
import { serverDirectory } from '../services/paths';
import { findOccupiedPort } from '../services/ports';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --no-deps --retries 0 -r server/requirements-dev.txt';

const VERSION_SCRIPT = 'import sys; sys.exit(sys.version_info < (3, 11, 3))';
const PACKAGES_SCRIPT = 'import muras.cli';
const REDIS_SCRIPT =
  'import os, redis; redis.from_url(os.environ["REDIS_URL"], socket_timeout=5).ping()';

/** Returns the last line of the error output, or null if `script` succeeds. */
function findScriptError(pythonPath: string, script: string, env = process.env): string | null {
  const result = spawnSync(pythonPath, ['-c', script], {
    cwd: serverDirectory,
    encoding: 'utf8',
    env,
  });
  return result.status === 0 ? null : (result.stderr.trim().split('\n').at(-1) ?? '');
}

export function checkPython(pythonPath: string): void {
  if (!fs.existsSync(pythonPath)) {
    throw new Error(`server/.venv is missing. Run: ${INSTALL_COMMAND}`);
  }
  if (findScriptError(pythonPath, VERSION_SCRIPT) !== null) {
    throw new Error(
      `server/.venv needs Python 3.11.3 or later. Delete it, then run: ${INSTALL_COMMAND}`,
    );
  }
  const importError = findScriptError(pythonPath, PACKAGES_SCRIPT);
  if (importError !== null) {
    throw new Error(`The server cannot be imported (${importError}). Run: ${INSTALL_COMMAND}`);
  }
}

export function checkRedis(pythonPath: string, redisUrl: string): void {
  const error = findScriptError(pythonPath, REDIS_SCRIPT, { ...process.env, REDIS_URL: redisUrl });
  if (error !== null) {
    throw new Error(`Cannot connect to Redis (${error}). Start it, or set REDIS_URL in .env.`);
  }
}

export async function checkPorts(ports: number[]): Promise<void> {
  const port = await findOccupiedPort(ports);
  if (port) {
    throw new Error(`Port ${port} is in use. Stop the process that \`lsof -i :${port}\` shows.`);
  }
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    if (error instanceof DatabaseError) {
      throw new Error(
        `PostgreSQL refused the request (${error.message}). Make a role with \`sudo -u postgres createuser --createdb "$USER"\`, or set DATABASE_URL in .env.`,
      );
    }
    throw new Error(
      `Cannot connect to PostgreSQL (${String(error)}). Start it, or set DATABASE_URL in .env.`,
    );
  }
}
