import fs from 'node:fs';
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/services/database';
import { startInbox } from '../../../dev/services/inbox';
import { findOccupiedPort } from '../../../dev/services/ports';
import { startProcessGroup } from '../../../dev/services/processGroup';
import { createServerCommands, migrateDatabase } from '../../../dev/services/server';
import { exportPreview, servePreview, type ExportOptions } from './preview';
import {
  apiUrl,
  databaseUrl,
  inboxPath,
  mediaDirectory,
  ports,
  runDirectory,
  serverEnvironment,
  serverLogPath,
} from './settings';

async function removeRunData(): Promise<void> {
  await dropDatabase(databaseUrl);
  fs.rmSync(runDirectory, { recursive: true, force: true });
}

async function createRunData(): Promise<void> {
  await removeRunData();
  await createDatabaseIfMissing(databaseUrl);
  migrateDatabase(serverEnvironment);
  fs.mkdirSync(mediaDirectory, { recursive: true });
  fs.writeFileSync(inboxPath, '');
}

/**
 * Starts the preview, the API, the worker and the inbox on a new database, which `loadData` fills
 * first. Returns the function that stops them and removes their data.
 */
export async function startStack(
  loadData: () => void,
  exportOptions: ExportOptions = {},
): Promise<() => Promise<void>> {
  const occupiedPort = await findOccupiedPort(Object.values(ports));
  if (occupiedPort) {
    throw new Error(`Port ${occupiedPort} is in use. Set E2E_BASE_PORT to another port.`);
  }
  exportPreview(exportOptions);
  await createRunData();
  loadData();

  const previewServer = await servePreview();
  const inbox = await startInbox(ports.smtp, message =>
    fs.appendFileSync(inboxPath, `${JSON.stringify(message)}\n`),
  );
  const processes = startProcessGroup(
    createServerCommands(serverEnvironment, '127.0.0.1', ports.api),
    fs.createWriteStream(serverLogPath),
  );

  async function stopStack(): Promise<void> {
    if (!processes.isRunning()) console.error(`The server ended early. See ${serverLogPath}`);
    await processes.stop();
    inbox.close();
    previewServer.close();
    await removeRunData();
  }

  if (!(await processes.waitForUrls([`${apiUrl}/health`]))) {
    await stopStack();
    throw new Error(`The server did not start:\n${fs.readFileSync(serverLogPath, 'utf8')}`);
  }
  return stopStack;
}
