import { execFileSync } from 'node:child_process';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/**
 * Runs `functionBody` in a Node process whose time zone is `timeZone`, and returns its return value
 * through JSON. Jest gives tests a copy of process.env, so setting TZ in a test changes nothing.
 * `require` resolves from the repository root and loads TypeScript.
 *
 * @example
 * runInTimeZone('Asia/Dubai', `
 *   const { toLocalDate } = require('./src/domain/calendarDate');
 *   return toLocalDate('2027-01-10', 9);
 * `); // '2027-01-10T05:00:00.000Z'
 */
export function runInTimeZone(timeZone: string, functionBody: string): unknown {
  // Node falls back to UTC for an unknown TZ, whereas this constructor throws a RangeError.
  new Intl.DateTimeFormat('en', { timeZone });

  const script = `process.stdout.write(JSON.stringify((() => {\n${functionBody}\n})() ?? null));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
