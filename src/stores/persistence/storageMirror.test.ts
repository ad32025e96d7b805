import { createFakeStorage } from '../../../dev/storage.fake';
import { createStorageMirror } from './storageMirror';

/** The next write applies one change and rejects. Writes fail until the test allows them. */
async function createFailingMirror() {
  const storage = createFakeStorage();
  storage.entries.set('a', 'old').set('b', 'old');
  const mirror = createStorageMirror(storage);
  await mirror.load();
  storage.shouldFailWrites = true;
  storage.partialWriteCount = 1;
  return { storage, mirror };
}

test.each([
  ['addition', (mirror) => mirror.writeEntries(Object.entries({ c: 'new', d: 'new' }))],
  ['overwrite', (mirror) => mirror.writeEntries(Object.entries({ a: 'new', b: 'new' }))],
  ['removal', (mirror) => mirror.removeKeys(() => true)],
])('a partly applied %s is rolled back by the next write', async (_description, changeKeys) => {
  const { storage, mirror } = await createFailingMirror();
  await changeKeys(mirror);
  storage.shouldFailWrites = false;

  await mirror.writeEntries([['z', 'later']]);

  expect(Object.fromEntries(storage.entries)).toEqual({ a: 'old', b: 'old', z: 'later' });
});

test('a failed write is rolled back at once when the storage allows it', async () => {
  const { storage, mirror } = await createFailingMirror();
  const { multiSet } = storage;
  storage.multiSet = (entries) =>
    multiSet(entries).finally(() => (storage.shouldFailWrites = false));

  await mirror.writeEntries(Object.entries({ c: 'new', d: 'new' }));

  expect([...storage.entries.keys()]).toEqual(['a', 'b']);
});

test('a repeated write is not rolled back', async () => {
  const { storage, mirror } = await createFailingMirror();
  await mirror.writeEntries([['c', 'new']]);
  storage.shouldFailWrites = false;

  await mirror.writeEntries([['c', 'new']]);

  expect(storage.entries.get('c')).toBe('new');
});

test('removing every key includes those that a failed write left', async () => {
  const { storage, mirror } = await createFailingMirror();
  await mirror.writeEntries([['c', 'new']]);
  storage.shouldFailWrites = false;

  await mirror.removeKeys(() => true);

  expect(storage.entries.size).toBe(0);
});
