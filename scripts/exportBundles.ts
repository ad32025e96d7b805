import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpoTool } from './runExpoTool';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/bundles');
// Source map paths start with a slash and are relative to the repository root.
const APP_SOURCE = '/src/App.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function assertProductionSources(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // If the path format changed, the pattern below would match nothing and always pass.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The source map of ${bundlePath} does not list ${APP_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`);
  }
}

runExpoTool('expo', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  assertProductionSources(bundlePath);
  const megabytes = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, nothing from dev/ or tests/`);
}
