import { createHash } from 'node:crypto';
import {
  concatBytes,
  encodeBackupFile,
  encodeJsonLine,
  MAX_BACKUP_BYTE_COUNT,
} from '../../frontend/domain/backupFile';
import { createFakeCipher } from '../fakes/cipher';
import { readHistory } from '../support/history';
import { createJournalEntry, createMoodEntry } from '../support/records';
import { createBackupFile, createPhone, restoreFile } from '../support/transfers';

const PASSPHRASE = 'café by the lake';
const ENTRY = createJournalEntry({ body: 'A private thought' });
const CHECKSUM_BYTE_COUNT = 32;

let phone;
let encryptedBytes;

beforeAll(async () => {
  const source = await createPhone({ journalEntries: [ENTRY] });
  encryptedBytes = Buffer.from((await createBackupFile(source, PASSPHRASE)).content);
});

beforeEach(async () => {
  jest.useRealTimers();
  phone = await createPhone();
});

function restoreBytes(content, passphrase = PASSPHRASE) {
  return restoreFile(phone, { fileName: 'backup.stillmere', content }, passphrase);
}

/** Edits the header and recomputes the checksum, as someone who tampers with a file would. */
function replaceInHeader(oldText, newText) {
  const text = encryptedBytes.subarray(0, -CHECKSUM_BYTE_COUNT).toString('latin1');
  const bytes = Buffer.from(text.replace(oldText, newText), 'latin1');
  return Buffer.concat([bytes, createHash('sha256').update(bytes).digest()]);
}

function flipBit(index) {
  const bytes = Buffer.from(encryptedBytes);
  bytes[index < 0 ? bytes.length + index : index] ^= 1;
  return bytes;
}

test('an encrypted backup does not contain the journal text', () => {
  expect(encryptedBytes.includes(ENTRY.body)).toBe(false);
});

test('each backup has its own salt and nonce', async () => {
  const readEncryption = (bytes) => JSON.parse(bytes.toString().split('\n')[0]).encryption;
  const first = readEncryption(encryptedBytes);
  const second = readEncryption(Buffer.from((await createBackupFile(phone, PASSPHRASE)).content));
  expect(second.salt).not.toEqual(first.salt);
  expect(second.iv).not.toEqual(first.iv);
});

test('a backup holds neither the installId nor device settings', async () => {
  const text = Buffer.from((await createBackupFile(phone)).content).toString();
  expect(text).not.toContain(phone.stores.settings.getState().settings.installId);
  expect(text).not.toMatch(/healthSync|reminderTime|appLock/);
});

test.each([
  ['a decomposed accent', PASSPHRASE.normalize('NFD')],
  ['a trailing space', `${PASSPHRASE} `],
])('a passphrase typed with %s opens the backup', async (_, passphrase) => {
  await restoreBytes(encryptedBytes, passphrase);
  expect((await readHistory(phone.connection)).journalEntries).toEqual([ENTRY]);
});

test('a wrong passphrase is named as the cause', async () => {
  await expect(restoreBytes(encryptedBytes, 'wrong')).rejects.toThrow('not the passphrase');
});

test.each([
  ['an empty file', 'incomplete', () => new Uint8Array()],
  ['a file cut in its header', 'incomplete', () => encryptedBytes.subarray(0, 40)],
  ['a file cut in its payload', 'incomplete', () => encryptedBytes.subarray(0, -60)],
  ['a file without its last byte', 'incomplete', () => encryptedBytes.subarray(0, -1)],
  ['a flipped bit in the payload', 'damaged', () => flipBit(-60)],
  ['a flipped bit in the header', 'damaged', () => flipBit(120)],
  ['a text export', 'isn’t a Stillmere backup', () => 'My journal\n\nMonday'],
  ['a picture', 'isn’t a Stillmere backup', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['a newer format', 'newer version', () => '{"format":"stillmere-backup","version":2}\n'],
  ['an oversized file', 'limit is 200 MB', () => new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1)],
  ['an excessive iteration count', 'damaged', () => replaceInHeader(':600000,', ':2000000000,')],
  ['a tampered header', 'not the passphrase', () => replaceInHeader('"version":', '"version": ')],
])('%s is rejected with "%s"', async (_, message, createContent) => {
  await expect(restoreBytes(createContent())).rejects.toThrow(message);
});

test.each([
  ['a mood of 6', { mood: 6 }],
  ['an impossible date', { localDate: '2027-02-30' }],
  ['an impossible time', { localTime: '24:00' }],
])('a record with %s is rejected before anything is written', async (_, fields) => {
  const payload = concatBytes(
    [
      { createdAt: 0, localDate: '2027-01-11', focus: 'sleep' },
      { collection: 'journalEntries', records: [ENTRY] },
      { collection: 'moodEntries', records: [{ ...createMoodEntry(), ...fields }] },
    ].map(encodeJsonLine),
  );
  const content = await encodeBackupFile(payload, null, createFakeCipher());
  await expect(restoreBytes(content, null)).rejects.toThrow('damaged');
  expect((await readHistory(phone.connection)).journalEntries).toEqual([]);
});
