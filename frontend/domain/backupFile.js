/** The container of a backup: header line, payload, checksum. See docs/data-formats.md. */
import { z } from 'zod';
import { UserFacingError } from './errors';
import { MEGABYTE } from './fileSize';

export const MAX_BACKUP_BYTE_COUNT = 200 * MEGABYTE;
const DAMAGED_BACKUP_MESSAGE =
  'This backup is damaged, so it can’t be restored. Try another copy of it.';
const TRUNCATED_BACKUP_MESSAGE =
  'This backup is incomplete: the end of the file is missing. Download or copy it again.';

const FORMAT_NAME = 'stillmere-backup';
const FORMAT_VERSION = 1;
const SIGNATURE = `{"format":"${FORMAT_NAME}"`;
const MAX_HEADER_BYTE_COUNT = 4096;
const CHECKSUM_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
// OWASP's recommendation for PBKDF2-HMAC-SHA-256.
const ITERATION_COUNT = 600_000;
// Limits how long a file can make the phone compute.
const MAX_ITERATION_COUNT = 5_000_000;

const createBytesSchema = (byteCount) => z.array(z.int().min(0).max(255)).length(byteCount);

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  payloadByteCount: z.int().positive(),
  encryption: z
    .object({
      iterations: z.int().min(ITERATION_COUNT).max(MAX_ITERATION_COUNT),
      salt: createBytesSchema(SALT_BYTE_COUNT),
      iv: createBytesSchema(IV_BYTE_COUNT),
    })
    .nullable(),
});

export function encodeJsonLine(value) {
  return new TextEncoder().encode(`${JSON.stringify(value)}\n`);
}

/** Returns the index after the next line feed, or 0 if there is none. */
export function findLineEnd(bytes, startIndex = 0) {
  return bytes.indexOf(0x0a, startIndex) + 1;
}

export function decodeJsonLine(bytes, schema) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new UserFacingError(DAMAGED_BACKUP_MESSAGE);
  }
}

export function concatBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function createEncryption(cipher) {
  return {
    iterations: ITERATION_COUNT,
    salt: [...cipher.getRandomBytes(SALT_BYTE_COUNT)],
    iv: [...cipher.getRandomBytes(IV_BYTE_COUNT)],
  };
}

function getCipherParameters({ encryption, headerBytes }, passphrase) {
  return {
    // Keyboards append a space to a suggested word.
    passphrase: passphrase.trim(),
    iterations: encryption.iterations,
    salt: Uint8Array.from(encryption.salt),
    iv: Uint8Array.from(encryption.iv),
    additionalData: headerBytes,
  };
}

/** Resolves to the bytes of a backup file. A null passphrase leaves it unencrypted. */
export async function encodeBackupFile(plaintext, passphrase, cipher) {
  const encryption = passphrase === null ? null : createEncryption(cipher);
  const headerBytes = encodeJsonLine({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    payloadByteCount: plaintext.length + (encryption ? TAG_BYTE_COUNT : 0),
    encryption,
  });
  const payload = encryption
    ? await cipher.encrypt(plaintext, getCipherParameters({ encryption, headerBytes }, passphrase))
    : plaintext;
  const bytes = concatBytes([headerBytes, payload, new Uint8Array(CHECKSUM_BYTE_COUNT)]);
  const checksumIndex = bytes.length - CHECKSUM_BYTE_COUNT;
  bytes.set(await cipher.computeSha256(bytes.subarray(0, checksumIndex)), checksumIndex);
  return bytes;
}

function readHeader(bytes) {
  const leadingText = new TextDecoder().decode(bytes.subarray(0, SIGNATURE.length));
  if (!SIGNATURE.startsWith(leadingText)) {
    throw new UserFacingError(
      'This isn’t a Stillmere backup. Look for a file whose name ends in “.stillmere”.',
    );
  }
  const headerBytes = bytes.slice(0, findLineEnd(bytes.subarray(0, MAX_HEADER_BYTE_COUNT)));
  if (headerBytes.length === 0 && bytes.length < MAX_HEADER_BYTE_COUNT) {
    throw new UserFacingError(TRUNCATED_BACKUP_MESSAGE);
  }
  if (decodeJsonLine(headerBytes, z.object({ version: z.int() })).version > FORMAT_VERSION) {
    throw new UserFacingError(
      'This backup was made by a newer version of Stillmere. Update the app to restore it.',
    );
  }
  return { ...decodeJsonLine(headerBytes, headerSchema), headerBytes };
}

/**
 * Checks everything that needs no passphrase, so that a later authentication failure can only
 * mean a wrong passphrase or deliberate tampering. Resolves to {headerBytes, encryption, payload}.
 */
export async function decodeBackupFile(bytes, cipher) {
  const { headerBytes, encryption, payloadByteCount } = readHeader(bytes);
  const checksumIndex = headerBytes.length + payloadByteCount;
  if (bytes.length < checksumIndex + CHECKSUM_BYTE_COUNT) {
    throw new UserFacingError(TRUNCATED_BACKUP_MESSAGE);
  }
  const checksum = await cipher.computeSha256(bytes.subarray(0, checksumIndex));
  if (checksum.some((byte, index) => byte !== bytes[checksumIndex + index])) {
    throw new UserFacingError(DAMAGED_BACKUP_MESSAGE);
  }
  return { headerBytes, encryption, payload: bytes.subarray(headerBytes.length, checksumIndex) };
}

export async function decryptPayload(backupFile, passphrase, cipher) {
  const parameters = getCipherParameters(backupFile, passphrase);
  const plaintext = await cipher.decrypt(backupFile.payload, parameters);
  if (!plaintext) {
    throw new UserFacingError('That’s not the passphrase for this backup. Check it and try again.');
  }
  return plaintext;
}
