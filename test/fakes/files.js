import { validateFileSize } from '../../frontend/domain/fileSize';

/**
 * sharedFiles records each argument of shareFile. Set fileToPick to {fileName, content}, such as
 * an item of sharedFiles; null cancels the picker. Set shareError to make sharing fail.
 */
export function createFakeFiles() {
  const files = {
    sharedFiles: [],
    cachedFileNames: [],
    fileToPick: null,
    shareError: null,

    async shareFile(file) {
      if (files.shareError) throw files.shareError;
      files.sharedFiles.push(file);
      files.cachedFileNames = [file.fileName];
    },

    async pickFile(maxByteCount) {
      if (!files.fileToPick) return null;
      const { fileName, content } = files.fileToPick;
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      validateFileSize(bytes.length, maxByteCount);
      return { fileName, bytes };
    },

    async deleteCachedFiles() {
      files.cachedFileNames = [];
    },
  };
  return files;
}
