import { File, mockDisk } from '../../../test/support/mockExpoFileSystem';
import { createFileStorage } from './fileStorage';

jest.mock('expo-file-system', () => require('../../../test/support/mockExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('../../../test/support/mockExpoFileSystem').legacy);

const ROOT_URI = 'file:///documents/meandros';
const fileStorage = createFileStorage();

function startSegment({ onProgress = () => {} } = {}) {
  const controller = new AbortController();
  const headers = { Range: 'bytes=0-3' };
  const request = { url: 'https://content.example/a', headers, destination: 'segments/1', onProgress };
  const result = fileStorage.downloadSegment({ ...request, signal: controller.signal });
  return { result, controller, task: File.createDownloadTask.mock.results.at(-1).value };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => mockDisk.reset());

test('resolves a path under the root directory', () => {
  expect(fileStorage.getUri('sites/delphi/a.m4a')).toBe(`${ROOT_URI}/sites/delphi/a.m4a`);
});

test('creates the parent directories of a write', async () => {
  await fileStorage.writeText('sites/delphi/a.json', '{}');

  expect(await fileStorage.readText('sites/delphi/a.json')).toBe('{}');
});

test('reports no size for a missing file', async () => {
  expect(await fileStorage.getSize('missing')).toBeNull();
});

test('lists nothing in a missing directory', async () => {
  expect(await fileStorage.listNames('missing')).toEqual([]);
});

test('removes a directory with its files, and accepts that it is then missing', async () => {
  await fileStorage.writeText('sites/delphi/a', '1');
  await fileStorage.writeText('sites/olympia/a', '2');

  await fileStorage.remove('sites/delphi');
  await fileStorage.remove('sites/delphi');

  expect(await fileStorage.listNames('sites')).toEqual(['olympia']);
});

test('moves a file over an existing one', async () => {
  await fileStorage.writeText('a', 'new');
  await fileStorage.writeText('b', 'old');

  await fileStorage.move('a', 'b');

  expect([await fileStorage.getSize('a'), await fileStorage.readText('b')]).toEqual([null, 'new']);
});

test('appends one file to another', async () => {
  await fileStorage.writeText('a.part', 'ab');
  await fileStorage.writeText('segment', 'cd');

  await fileStorage.append('segment', 'a.part');

  expect(await fileStorage.readText('a.part')).toBe('abcd');
});

test('imports a file from outside the root', async () => {
  new File('file:///cache/photo.jpg').write('pixels');

  await fileStorage.importFile('file:///cache/photo.jpg', 'postcards/1.jpg');

  expect(await fileStorage.readText('postcards/1.jpg')).toBe('pixels');
});

test('hashes with the asynchronous call', async () => {
  await fileStorage.writeText('a', 'abc');

  expect(await fileStorage.getMd5('a')).toBe('900150983cd24fb0d6963f7d28e17f72');
});

test('counts purgeable space as free', async () => {
  expect(await fileStorage.getFreeSpaceBytes()).toBe(mockDisk.freeBytesWithPurgeable);
});

describe('downloadSegment', () => {
  test('uses a foreground session with the given headers', () => {
    const { task } = startSegment();

    expect(task.options).toMatchObject({ sessionType: 'foreground', headers: { Range: 'bytes=0-3' } });
  });

  test('reports the bytes received', () => {
    const onProgress = jest.fn();
    const { task } = startSegment({ onProgress });

    task.options.onProgress({ bytesWritten: 2, totalBytes: 4 });

    expect(onProgress).toHaveBeenCalledWith(2);
  });

  test('leaves the body at the destination', async () => {
    const { result, task } = startSegment();

    task.finish('abcd');
    await result;
    await flushPromises();

    expect(await fileStorage.readText('segments/1')).toBe('abcd');
  });

  test('takes error.status from the message of a non-2xx reply', async () => {
    const { result, task } = startSegment();

    task.fail(new Error('Unable to download a file: HTTP 404'));

    await expect(result).rejects.toMatchObject({ status: 404 });
  });

  test('rejects on abort although the task stays pending', async () => {
    const { result, controller } = startSegment();

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
  });

  test('releases an aborted task only when it settles, and deletes what it wrote late', async () => {
    const { result, controller, task } = startSegment();
    controller.abort();
    await result.catch(() => {});
    expect(task.release).not.toHaveBeenCalled();

    task.finish('abcd');
    await flushPromises();

    expect(task.release).toHaveBeenCalledTimes(1);
    expect(await fileStorage.getSize('segments/1')).toBeNull();
  });
});
