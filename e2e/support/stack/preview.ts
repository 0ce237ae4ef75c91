import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import sirv from 'sirv';
import { runExpo } from '../../../dev/services/expo';
import { previewProjectDirectory } from '../../../dev/services/paths';
import { BROWSER_API_URL, ports, exportDirectory } from './settings';

export interface ExportOptions {
  /** Minifies as a release does. The tests keep the names, for readable stack traces. */
  shouldMinify?: boolean;
}

/** Exports the preview, unless `E2E_REUSE_EXPORT` is set and an earlier export exists. */
export function exportPreview({ shouldMinify }: ExportOptions): void {
  if (process.env.E2E_REUSE_EXPORT && fs.existsSync(exportDirectory)) return;
  runExpo(
    [
      'export',
      '--platform',
      'web',
      '--output-dir',
      exportDirectory,
      ...(shouldMinify ? [] : ['--no-minify']),
    ],
    { EXPO_PUBLIC_API_URL: BROWSER_API_URL },
    previewProjectDirectory,
  );
}

export async function servePreview(): Promise<http.Server> {
  const server = http.createServer(sirv(exportDirectory, { single: true, dotfiles: true }));
  await once(server.listen(ports.preview, '127.0.0.1'), 'listening');
  return server;
}
