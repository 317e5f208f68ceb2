import * as fs from '@dr.pogodin/react-native-fs';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { createFileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const fileStore = createFileStore();
let files;

beforeEach(() => {
  jest.resetAllMocks();
  files = { '/source': 'content' };
  fs.getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  fs.exists.mockImplementation(async (path) => path in files);
  fs.stat.mockImplementation(async (path) => ({ size: files[path].length, isFile: () => true }));
  fs.readFile.mockImplementation(async (path, encoding) =>
    Buffer.from(files[path]).toString(encoding),
  );
  fs.read.mockImplementation(async (path, length, position, encoding) => {
    if (files[path] === '') throw new Error('length=-1');
    return Buffer.from(files[path].slice(position, position + length)).toString(encoding);
  });
  fs.writeFile.mockImplementation(async (path, text) => {
    files[path] = text;
  });
  fs.copyFile.mockImplementation(async (source, destination) => {
    files[destination] = files[source];
  });
  fs.moveFile.mockImplementation(async (source, destination) => {
    if (destination in files) throw new Error('An item with the same name already exists.');
    files[destination] = files[source];
    delete files[source];
  });
  fs.unlink.mockImplementation(async (path) => {
    if (!(path in files)) throw new Error('File does not exist');
    delete files[path];
  });
});

test.each([
  [undefined, 'content'],
  [3, 'con'],
  [100, 'content'],
])('reads bytes with maxByteCount=%s', async (maxByteCount, expectedText) => {
  const bytes = await fileStore.readBytes('/source', maxByteCount);

  expect(Buffer.from(bytes).toString()).toBe(expectedText);
});

test('reads the first bytes of an empty file', async () => {
  files['/empty'] = '';

  expect(await fileStore.readBytes('/empty', 16)).toHaveLength(0);
});

test('replaces a text file', async () => {
  await fileStore.writeText('/source', 'replacement');

  expect(files).toEqual({ '/source': 'replacement' });
});

test('keeps the previous text when a write fails', async () => {
  fs.writeFile.mockImplementation(async (path) => {
    files[path] = 'repl';
    throw new Error('write failed: EIO');
  });

  await expect(fileStore.writeText('/source', 'replacement')).rejects.toThrow('EIO');

  expect(files).toEqual({ '/source': 'content' });
});

test('detects a full disk behind the ENOENT that an iOS write reports', async () => {
  fs.writeFile.mockRejectedValue({ code: 'ENOENT', message: 'no such file or directory' });
  fs.getFSInfo.mockResolvedValue({ freeSpace: 4096 });

  await expect(fileStore.writeText('/file', 'text')).rejects.toThrow(DiskFullError);
});

test.each([
  { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' },
  { code: 'NSCocoaErrorDomain:640', message: 'Nicht genügend Speicherplatz' },
])('deletes the partial copy and reports a full disk for $code', async (error) => {
  fs.copyFile.mockImplementation(async (_source, destination) => {
    files[destination] = 'con';
    throw error;
  });

  await expect(fileStore.copyFile('/source', '/copy')).rejects.toThrow(DiskFullError);

  expect(files).toEqual({ '/source': 'content' });
});

test.each(['copyFile', 'moveFile'])('%s keeps an existing destination', async (method) => {
  files['/existing'] = 'original';

  await expect(fileStore[method]('/source', '/existing')).rejects.toThrow('destination exists');

  expect(files).toEqual({ '/source': 'content', '/existing': 'original' });
});

test('reports a full disk when a directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue(new Error('Directory could not be created'));
  fs.getFSInfo.mockResolvedValue({ freeSpace: 0 });

  await expect(fileStore.createDirectory('/directory')).rejects.toThrow(DiskFullError);
});

test('resolves the deletion of a missing path', async () => {
  await expect(fileStore.deletePath('/missing')).resolves.toBeUndefined();
});

test('lists no files for a missing directory', async () => {
  expect(await fileStore.listFileNames('/missing')).toEqual([]);
});

test('lists files without directories', async () => {
  fs.exists.mockResolvedValue(true);
  fs.readDir.mockResolvedValue([
    { name: 'file', isFile: () => true },
    { name: 'directory', isFile: () => false },
  ]);

  expect(await fileStore.listFileNames('/documents')).toEqual(['file']);
});

test('hashes natively with SHA-256', async () => {
  await fileStore.computeSha256('/source');

  expect(fs.hash).toHaveBeenCalledWith('/source', 'sha256');
});

test('percent-encodes an image URI', () => {
  expect(fileStore.getImageUri('/My Files/#1.jpg')).toBe('file:///My%20Files/%231.jpg');
});
