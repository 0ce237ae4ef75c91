import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import sirv from 'sirv';
import { runExpo } from '../../../dev/services/expo';
import { previewProjectDirectory } from '../../../dev/services/paths';
import { BROWSER_API_URL, ports, exportDirectory } from './settings';

/** Exports the preview, unless `E2E_REUSE_EXPORT` is set and an earlier export exists. */
export function exportPreview(): void {
  if (process.env.E2E_REUSE_EXPORT && fs.existsSync(exportDirectory)) return;
  runExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory],
    { EXPO_PUBLIC_API_URL: BROWSER_API_URL },
    previewProjectDirectory,
  );
}

export async function servePreview(): Promise<http.Server> {
  const server = http.createServer(sirv(exportDirectory, { single: true, dotfiles: true }));
  await once(server.listen(ports.preview, '127.0.0.1'), 'listening');
  return server;
}
