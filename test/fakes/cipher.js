import { webcrypto } from 'node:crypto';
import { createWebCipher } from '../../frontend/device/webCipher';

/** The app's own cipher, on Node's Web Crypto. */
export function createFakeCipher() {
  return createWebCipher(webcrypto);
}
