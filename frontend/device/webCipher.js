/**
 * Backup cryptography on a Web Crypto implementation: PBKDF2-HMAC-SHA-256, AES-256-GCM and
 * SHA-256. All binary arguments and results are Uint8Arrays.
 */
export function createWebCipher(crypto) {
  async function deriveKey({ passphrase, salt, iterations }, usage) {
    // Keyboards differ in whether they compose accented characters.
    const passphraseBytes = new TextEncoder().encode(passphrase.normalize('NFKC'));
    const baseKey = await crypto.subtle.importKey('raw', passphraseBytes, 'PBKDF2', false, [
      'deriveKey',
    ]);
    return crypto.subtle.deriveKey(
      { name: 'PBKDF2', hash: 'SHA-256', salt, iterations },
      baseKey,
      { name: 'AES-GCM', length: 256 },
      false,
      [usage],
    );
  }

  return {
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

    computeSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),

    /** Resolves to the ciphertext followed by its 16-byte authentication tag. */
    async encrypt(plaintext, { iv, additionalData, ...keyParameters }) {
      const key = await deriveKey(keyParameters, 'encrypt');
      const algorithm = { name: 'AES-GCM', iv, additionalData };
      return new Uint8Array(await crypto.subtle.encrypt(algorithm, key, plaintext));
    },

    /** Resolves to null if authentication fails. */
    async decrypt(ciphertext, { iv, additionalData, ...keyParameters }) {
      const key = await deriveKey(keyParameters, 'decrypt');
      const algorithm = { name: 'AES-GCM', iv, additionalData };
      try {
        return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, ciphertext));
      } catch {
        // Implementations report a tag mismatch with different error types.
        return null;
      }
    },
  };
}
