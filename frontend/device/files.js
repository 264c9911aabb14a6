import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { validateFileSize } from '../domain/fileSize';

const SHARE_DIRECTORY_NAME = 'SharedFiles';
// expo-document-picker copies the picked file here on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export function createFiles() {
  return {
    /**
     * Opens the share sheet for content, a string or Uint8Array. Resolves when the sheet closes,
     * also if it was canceled. The file stays in the cache until the next call, because on Android
     * the receiving app can read it later.
     */
    async shareFile({ fileName, mimeType, content }) {
      deleteCacheDirectory(SHARE_DIRECTORY_NAME);
      const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },

    /**
     * Resolves to {fileName, bytes}, or to null if the user cancels. Rejects a file above
     * maxByteCount without reading it. Any type can be picked, since storage providers report
     * MIME types inconsistently.
     */
    async pickFile(maxByteCount) {
      const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (canceled) return null;
      const file = new File(assets[0].uri);
      try {
        validateFileSize(file.size, maxByteCount);
        return { fileName: assets[0].name, bytes: await file.bytes() };
      } finally {
        file.delete();
      }
    },

    async deleteCachedFiles() {
      deleteCacheDirectory(SHARE_DIRECTORY_NAME);
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    },
  };
}
