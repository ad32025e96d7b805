import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Builds an Expo project for the browser in production mode, into build/<outputName>. */
export function exportWebBuild(projectDirectory: string, outputName: string): string {
  const outputDirectory = path.resolve('build', outputName);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform=web',
      `--output-dir=${outputDirectory}`,
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return outputDirectory;
}

export async function serveDirectory(directory: string): Promise<PreviewServer> {
  const server = createServer(sirv(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/`, close: () => void server.close() };
}
