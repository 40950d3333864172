import { Directory, File, Paths } from 'expo-file-system';

import { deviceFiles } from './files';

// The preset backs expo-file-system with the library's own in-memory mock of its native module.

function createCacheFile(fileName: string, text: string): File {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file;
}

afterEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

test('photos and recovery copies are in the documents directory, and exports in the cache', () => {
  expect(deviceFiles.getUri('photos', 'a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
  expect(deviceFiles.getUri('recovery', 'sites')).toBe(`${Paths.document.uri}recovery/sites`);
  expect(deviceFiles.getUri('exports', 'a.pdf')).toBe(`${Paths.cache.uri}exports/a.pdf`);
});

test('writeText creates the directory and readText returns the text', async () => {
  await deviceFiles.writeText('recovery', 'sites', 'Muñoz');

  expect(await deviceFiles.readText('recovery', 'sites')).toBe('Muñoz');
});

test('writeText replaces the text of an existing file', async () => {
  await deviceFiles.writeText('recovery', 'sites', 'A longer text');

  await deviceFiles.writeText('recovery', 'sites', 'Short');

  expect(await deviceFiles.readText('recovery', 'sites')).toBe('Short');
});

test('readText rejects for a missing file', async () => {
  await expect(deviceFiles.readText('recovery', 'sites')).rejects.toThrow();
});

test('listFileNames returns no names before the directory exists', async () => {
  expect(await deviceFiles.listFileNames('photos')).toEqual([]);
});

test('listFileNames returns the names in one area, without their directory', async () => {
  await deviceFiles.writeText('exports', 'Evidence timeline.pdf', '');
  await deviceFiles.writeText('photos', 'a.jpg', '');

  expect(await deviceFiles.listFileNames('exports')).toEqual(['Evidence timeline.pdf']);
});

test('moveFile creates the directory and removes the source', async () => {
  const source = createCacheFile('picked.jpg', 'jpeg');

  await deviceFiles.moveFile(source.uri, 'photos', 'a.jpg');

  expect(deviceFiles.hasFile('photos', 'a.jpg')).toBe(true);
  expect(source.exists).toBe(false);
});

test('moveFile replaces an existing destination', async () => {
  await deviceFiles.writeText('recovery', 'sites', 'old');

  await deviceFiles.moveFile(createCacheFile('staged', 'new').uri, 'recovery', 'sites');

  expect(await deviceFiles.readText('recovery', 'sites')).toBe('new');
});

test('deleteFile deletes only the named file', async () => {
  await deviceFiles.writeText('photos', 'a.jpg', '');
  await deviceFiles.writeText('photos', 'b.jpg', '');

  await deviceFiles.deleteFile('photos', 'a.jpg');

  expect(await deviceFiles.listFileNames('photos')).toEqual(['b.jpg']);
});

test('deleteFile and deleteArea accept a missing target', async () => {
  await expect(deviceFiles.deleteFile('photos', 'a.jpg')).resolves.toBeUndefined();
  await expect(deviceFiles.deleteArea('photos')).resolves.toBeUndefined();
});

test('deleteArea keeps the other areas', async () => {
  await deviceFiles.writeText('photos', 'a.jpg', '');
  await deviceFiles.writeText('recovery', 'sites', '');

  await deviceFiles.deleteArea('photos');

  expect(Paths.document.list().map(({ name }) => name)).toEqual(['recovery']);
});

test("clearCache deletes other libraries' files and keeps the documents", async () => {
  createCacheFile('picked.jpg', '');
  new Directory(Paths.cache, 'Print').create();
  await deviceFiles.writeText('photos', 'a.jpg', '');

  await deviceFiles.clearCache();

  expect(Paths.cache.list()).toEqual([]);
  expect(deviceFiles.hasFile('photos', 'a.jpg')).toBe(true);
});
