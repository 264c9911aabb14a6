import { createWebCipher } from '../../frontend/device/webCipher';

export function createPreviewCipher() {
  return createWebCipher(window.crypto);
}
