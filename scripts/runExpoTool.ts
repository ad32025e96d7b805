import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

export const SAMPLE_VARIABLES = parseEnv(
  readFileSync(path.join(REPOSITORY_ROOT, 'dev/sample.env'), 'utf8'),
);

/**
 * Runs an Expo executable offline with the sample build settings, and returns its standard output.
 * An undefined value in `variableOverrides` unsets that variable.
 */
export function runExpoTool(
  executableName: 'expo' | 'expo-modules-autolinking',
  args: string[],
  variableOverrides: Record<string, string | undefined> = {},
): string {
  const executablePath = path.join(REPOSITORY_ROOT, 'node_modules/.bin', executableName);
  const { error, status, stdout, stderr } = spawnSync(executablePath, args, {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // A developer's .env file would otherwise fill in the variables that a check unsets.
      EXPO_NO_DOTENV: '1',
      ...SAMPLE_VARIABLES,
      ...variableOverrides,
    },
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${executableName} exited with status ${status}:\n${stderr}`);
  return stdout;
}
