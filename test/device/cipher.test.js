import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { createCipher } from '../../frontend/device/cipher';

// The native module implements the same Web Crypto API as Node.
jest.mock('react-native-quick-crypto', () => require('node:crypto').webcrypto);

const cipher = createCipher();
const PLAINTEXT = new TextEncoder().encode('Dear diary');
const PARAMETERS = {
  passphrase: 'still water',
  iterations: 1000,
  salt: new Uint8Array(16).fill(1),
  iv: new Uint8Array(12).fill(2),
  additionalData: Uint8Array.of(3),
};

test('encrypt produces standard AES-256-GCM under a PBKDF2-HMAC-SHA-256 key', async () => {
  const { passphrase, salt, iterations, iv, additionalData } = PARAMETERS;
  const ciphertext = await cipher.encrypt(PLAINTEXT, PARAMETERS);
  const key = pbkdf2Sync(passphrase, salt, iterations, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, iv)
    .setAAD(additionalData)
    .setAuthTag(ciphertext.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]);
  expect(plaintext.toString()).toBe('Dear diary');
});

test.each([{ passphrase: 'running water' }, { additionalData: Uint8Array.of(4) }])(
  'decrypt resolves to null with %j',
  async (changes) => {
    const ciphertext = await cipher.encrypt(PLAINTEXT, PARAMETERS);
    expect(await cipher.decrypt(ciphertext, { ...PARAMETERS, ...changes })).toBeNull();
  },
);
