import fs from 'node:fs';
import { parseArgs } from 'node:util';
import logins from '../seed/content/logins.json';
import { startInbox, type InboxMessage } from '../services/inbox';
import { pythonPath } from '../services/paths';
import { startProcessGroup } from '../services/processGroup';
import {
  createServerCommands,
  loadSeed,
  migrateDatabase,
  type ServerEnvironment,
} from '../services/server';
import { loadEnvFile, ports, resolveServerEnvironment } from './environment';
import { createMetroCommands } from './metroCommands';
import { findNetworkAddress } from './networkAddress';
import { checkPorts, checkPython, checkRedis, prepareDatabase } from './prerequisites';

const previewUrl = `http://localhost:${ports.preview}`;
const metroUrl = `http://localhost:${ports.metro}`;

function printMessage({ recipient, subject, text, code }: InboxMessage): void {
  console.log(`[inbox] To ${recipient}: ${code ? `code ${code}` : `${subject}\n${text}`}`);
}

function printAddresses(apiUrl: string): void {
  console.log(`
Muras is running. Ctrl-C stops it.

  Preview   ${previewUrl}
  API       ${apiUrl}
  Metro     ${metroUrl}
  Visitor   ${logins.visitor.email} / ${logins.visitor.password}
  Editor    ${logins.editor.email} / ${logins.editor.password}

Sign-in codes appear here, after [inbox].
`);
}

async function prepareServer(environment: ServerEnvironment): Promise<void> {
  checkPython(pythonPath);
  checkRedis(pythonPath, environment.REDIS_URL);
  await checkPorts(Object.values(ports));
  await prepareDatabase(environment.DATABASE_URL);
  console.log('Migrating the database and adding the demo content...');
  fs.mkdirSync(environment.MEDIA_DIRECTORY, { recursive: true });
  migrateDatabase(environment);
  loadSeed(environment);
}

async function runDevelopmentServers(): Promise<boolean> {
  const { values } = parseArgs({ options: { device: { type: 'boolean', default: false } } });
  loadEnvFile();
  const environment = resolveServerEnvironment(process.env);
  const phoneApiUrl =
    process.env.EXPO_PUBLIC_API_URL ||
    `http://${values.device ? findNetworkAddress() : '127.0.0.1'}:${ports.api}`;
  await prepareServer(environment);

  const inbox = await startInbox(ports.smtp, printMessage);
  const processes = startProcessGroup(
    [
      ...createServerCommands(environment, values.device ? '0.0.0.0' : '127.0.0.1', ports.api),
      ...createMetroCommands(phoneApiUrl, values.device),
    ],
    process.stdout,
  );
  try {
    const statusUrls = [
      `http://127.0.0.1:${ports.api}/health`,
      `${previewUrl}/status`,
      `${metroUrl}/status`,
    ];
    if (await processes.waitForUrls(statusUrls)) printAddresses(phoneApiUrl);
    return await processes.completion;
  } finally {
    await processes.stop();
    inbox.close();
  }
}

runDevelopmentServers().then(
  isSuccess => {
    process.exitCode = isSuccess ? 0 : 1;
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
