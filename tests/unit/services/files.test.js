import { createFiles } from '../../../services/files';
import { fakeDisk } from '../../support/fakeExpoFileSystem';
import { createMemoryFiles } from '../../support/memoryFiles';

jest.mock('expo-file-system', () => require('../../support/fakeExpoFileSystem'));

const BYTES = Uint8Array.of(1, 2, 3, 4);

beforeEach(() => fakeDisk.reset());
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['the expo-file-system adapter', createFiles],
  ['the in-memory stand-in', createMemoryFiles],
])('%s', (name, createService) => {
  let files;

  beforeEach(async () => {
    files = createService();
    await files.writeBytes('a/b/file', BYTES);
  });

  test('replaces a longer file on write', async () => {
    await files.writeBytes('a/b/file', Uint8Array.of(9));

    expect(await files.readBytes('a/b/file')).toEqual(Uint8Array.of(9));
  });

  test('creates a file on the first append and extends it on the next', async () => {
    await files.appendBytes('cache/tmp/file', Uint8Array.of(1));
    await files.appendBytes('cache/tmp/file', Uint8Array.of(2));

    expect(await files.readBytes('cache/tmp/file')).toEqual(Uint8Array.of(1, 2));
  });

  test('reads a range up to the end of the file', async () => {
    expect(await files.readRange('a/b/file', 2, 10)).toEqual(Uint8Array.of(3, 4));
  });

  test('rejects a read of a missing file', async () => {
    await expect(files.readRange('missing', 0, 1)).rejects.toThrow(/exist/);
  });

  test('moves a file over an existing one', async () => {
    await files.writeBytes('c/file', Uint8Array.of(9));

    await files.move('a/b/file', 'c/file');

    expect([await files.getSize('a/b/file'), await files.getSize('c/file')]).toEqual([null, 4]);
  });

  test('copies a file into a new directory', async () => {
    await files.copy('a/b/file', 'c/d/file');

    expect([await files.getSize('a/b/file'), await files.getSize('c/d/file')]).toEqual([4, 4]);
  });

  test("lists the names of a directory's files and subdirectories", async () => {
    await files.writeBytes('a/other', BYTES);

    expect((await files.list('a')).sort()).toEqual(['b', 'other']);
  });

  test('removes a directory with its contents', async () => {
    await files.remove('a');

    expect(await files.list('a/b')).toEqual([]);
  });

  test('accepts the removal of a missing path', async () => {
    await expect(files.remove('missing')).resolves.toBeUndefined();
  });
});

test('maps cache/ to the cache directory and all other paths to the document directory', () => {
  expect(['cache/tmp/file', 'cached/file'].map(createFiles().getUri)).toEqual([
    'file:///app/Caches/tmp/file',
    'file:///app/Documents/cached/file',
  ]);
});

test('reports a failed write as notEnoughStorage when the disk is full', async () => {
  fakeDisk.freeBytes = 0;

  await expect(createFiles().writeBytes('file', BYTES)).rejects.toMatchObject({
    code: 'notEnoughStorage',
  });
});

test('keeps the native error when a write fails with space left', async () => {
  await expect(createFiles().move('missing', 'file')).rejects.toMatchObject({
    code: 'ERR_FILE_SYSTEM',
  });
});

test('closes the handle of a failed write', async () => {
  fakeDisk.freeBytes = 0;

  await Promise.allSettled([createFiles().appendBytes('file', BYTES)]);

  expect(fakeDisk.openHandleCount).toBe(0);
});

test('returns to the event loop after a slow synchronous call', async () => {
  jest.spyOn(performance, 'now').mockReturnValueOnce(0).mockReturnValueOnce(20);
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await createFiles().getSize('file');

  expect(timerCallback).toHaveBeenCalled();
});
