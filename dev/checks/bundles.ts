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
// On Linux the Hermes compiler exists for x64 only; elsewhere the JavaScript is measured instead.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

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
  [
    'export',
    '--platform=android',
    '--platform=ios',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  releaseEnvironment,
);

const format = canCompileBytecode ? 'bytecode' : 'JavaScript';
const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const [platform, files] of Object.entries(fileMetadata)) {
  const bundle = readBundle(files.bundle);
  const megabytes = (bundle.byteCount / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of ${format} from ${bundle.sources.length} modules`);
  for (const problem of findBundleProblems(bundle)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
