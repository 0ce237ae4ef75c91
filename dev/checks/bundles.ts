/** Exports the release bundles of both platforms, and checks their size and their sources. */
import fs from 'node:fs';
import path from 'node:path';
import { runExpo } from '../services/expo';
import { dataDirectory } from '../services/paths';
import { findBundleProblems, type Bundle } from './bundleProblems';
import { releaseEnvironment } from './releaseEnvironment';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const outputDirectory = path.join(dataDirectory, 'bundles');

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function readBundle(relativePath: string): Bundle {
  return {
    byteCount: fs.statSync(path.join(outputDirectory, relativePath)).size,
    sources: readExportedJson<{ sources: string[] }>(`${relativePath}.map`).sources,
  };
}

runExpo(
  ['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', outputDirectory],
  releaseEnvironment,
);

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const [platform, files] of Object.entries(fileMetadata)) {
  const bundle = readBundle(files.bundle);
  const megabytes = (bundle.byteCount / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode from ${bundle.sources.length} modules`);
  for (const problem of findBundleProblems(bundle)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
