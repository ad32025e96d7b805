import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readFixture(relativePath: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', relativePath), 'utf8');
}
