import QuickCrypto from 'react-native-quick-crypto';
import { createWebCipher } from './webCipher';

/** Runs on OpenSSL, and derives keys off the JavaScript thread. */
export function createCipher() {
  return createWebCipher(QuickCrypto);
}
