import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFiles } from '../../frontend/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFiles();

async function shareText(fileName) {
  await files.shareFile({ fileName, mimeType: 'text/plain', content: 'Dear diary' });
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickedCopy(content) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  file.create({ intermediates: true });
  file.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'export.csv', uri: file.uri }],
  });
  return file;
}

afterEach(() => files.deleteCachedFiles());

test('shareFile passes the written file to the share sheet', async () => {
  const file = await shareText('journal.txt');
  expect(await file.text()).toBe('Dear diary');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/plain' });
});

test('shareFile deletes the previously shared file', async () => {
  const firstFile = await shareText('first.txt');
  await shareText('second.txt');
  expect(firstFile.exists).toBe(false);
});

test('pickFile returns the name and bytes', async () => {
  createPickedCopy('abc');
  const { fileName, bytes } = await files.pickFile(3);
  expect([fileName, [...bytes]]).toEqual(['export.csv', [97, 98, 99]]);
});

test('pickFile deletes its cached copy', async () => {
  const file = createPickedCopy('abc');
  await files.pickFile(3);
  expect(file.exists).toBe(false);
});

test('pickFile rejects a file above the limit', async () => {
  createPickedCopy('abcd');
  await expect(files.pickFile(3)).rejects.toThrow('too large');
});

test('pickFile resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(3)).toBeNull();
});

test('rule 27: deleteCachedFiles removes shared files and picked copies', async () => {
  await shareText('journal.txt');
  createPickedCopy('abc');
  await files.deleteCachedFiles();
  expect(new Directory(Paths.cache).list()).toEqual([]);
});
