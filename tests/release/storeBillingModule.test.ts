import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpoTool } from '../../scripts/runExpoTool';
import { findSyntaxErrors } from './findSyntaxErrors';

const MODULE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules/store-billing');
const KOTLIN_DIRECTORY = 'android/src/main/java/com/mustahaq/storebilling';
const IOS_ONLY_METHODS = ['synchronizePurchases', 'showManageSubscriptions'];

function readSource(relativePath) {
  return readFileSync(path.join(MODULE_DIRECTORY, relativePath), 'utf8');
}

function listCaptures(relativePath, pattern) {
  return [...readSource(relativePath).matchAll(pattern)].map((match) => match[1]);
}

function resolveModule(platform) {
  const output = runExpoTool('expo-modules-autolinking', ['resolve', '-p', platform, '--json']);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'store-billing');
}

describe.each([
  ['swift', 'ios', '.swift'],
  ['kotlin', KOTLIN_DIRECTORY, '.kt'],
])('%s syntax', (language, directory, extension) => {
  const fileNames = readdirSync(path.join(MODULE_DIRECTORY, directory)).filter((fileName) =>
    fileName.endsWith(extension),
  );

  test.each(fileNames)('%s parses', (fileName) => {
    expect(findSyntaxErrors(language, readSource(`${directory}/${fileName}`))).toEqual([]);
  });

  test.each(fileNames)('the check rejects %s without its last closing brace', (fileName) => {
    const source = readSource(`${directory}/${fileName}`).replace(/\}([^}]*)$/, '$1');

    expect(findSyntaxErrors(language, source)).not.toEqual([]);
  });
});

describe('the TypeScript interface', () => {
  const methodNames = listCaptures('storeBilling.ts', /(\w+)\(.*\): Promise</g);
  const ASYNC_FUNCTION_PATTERN = /AsyncFunction\("(\w+)"\)/g;

  test('has the methods of the Swift module', () => {
    expect(listCaptures('ios/StoreBillingModule.swift', ASYNC_FUNCTION_PATTERN)).toEqual(
      methodNames,
    );
  });

  test('has the methods of the Kotlin module, followed by the iOS-only ones', () => {
    const kotlinNames = listCaptures(
      `${KOTLIN_DIRECTORY}/StoreBillingModule.kt`,
      ASYNC_FUNCTION_PATTERN,
    );

    expect([...kotlinNames, ...IOS_ONLY_METHODS]).toEqual(methodNames);
  });
});

describe('autolinking', () => {
  test('finds the pod and the Swift module', () => {
    expect(resolveModule('apple')).toMatchObject({
      pods: [{ podName: 'StoreBilling' }],
      modules: [{ class: 'StoreBillingModule' }],
    });
  });

  test('finds the Gradle project and the Kotlin module', () => {
    expect(resolveModule('android').projects).toMatchObject([
      { modules: [{ classifier: 'com.mustahaq.storebilling.StoreBillingModule' }] },
    ]);
  });
});
