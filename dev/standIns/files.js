import { getDocumentAsync } from 'expo-document-picker';
import { validateFileSize } from '../../frontend/domain/fileSize';

/** Sharing downloads the file, and picking opens the browser's file dialog. */
export function createPreviewFiles() {
  let objectUrl = null;

  function revokeObjectUrl() {
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrl = null;
  }

  return {
    async shareFile({ fileName, mimeType, content }) {
      revokeObjectUrl();
      objectUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
      const link = document.createElement('a');
      link.href = objectUrl;
      link.download = fileName;
      link.click();
    },

    async pickFile(maxByteCount) {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return null;
      const { file } = assets[0];
      validateFileSize(file.size, maxByteCount);
      return { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },

    deleteCachedFiles: async () => revokeObjectUrl(),
  };
}
