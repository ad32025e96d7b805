import path from 'node:path';

import { REPOSITORY_ROOT, runExpoTool, SAMPLE_VARIABLES } from '../../scripts/runExpoTool';

const VARIABLE_NAMES = Object.keys(SAMPLE_VARIABLES);

test.each(VARIABLE_NAMES)('the config fails and names %s when it is unset', (name) => {
  expect(() => runExpoTool('expo', ['config'], { [name]: undefined })).toThrow(
    `Environment variable ${name} is not set`,
  );
});

test.each([
  ['ADMOB_IOS_APP_ID', 'ca-app-pub-1/2'],
  ['ADMOB_ANDROID_BANNER_UNIT_ID', 'ca-app-pub-1~2'],
  ['TERMS_URL', 'example.com/terms'],
])('the config fails when %s is %s', (name, value) => {
  expect(() => runExpoTool('expo', ['config'], { [name]: value })).toThrow(
    `Environment variable ${name} is "${value}"`,
  );
});

test('the dev config loads with no variables set', () => {
  const unsetVariables = Object.fromEntries(VARIABLE_NAMES.map((name) => [name, undefined]));

  const config = JSON.parse(runExpoTool('expo', ['config', 'dev', '--json'], unsetVariables));

  expect(config.extra.termsUrl).toBe('https://example.com/terms');
});

test('the dev config resolves assets from the repository root', () => {
  const config = JSON.parse(runExpoTool('expo', ['config', 'dev', '--json']));

  expect(config.icon).toBe(path.join(REPOSITORY_ROOT, 'assets/icon.png'));
});
