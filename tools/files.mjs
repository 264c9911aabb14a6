import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Reads UTF-8 without a byte order mark and with LF line endings, however the file was saved. */
export function readText(file) {
  return new TextDecoder().decode(readFileSync(file)).replaceAll('\r\n', '\n');
}

export function readJson(file) {
  try {
    return JSON.parse(readText(file));
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${error.message}`, { cause: error });
  }
}

export function computeSha256(data) {
  return createHash('sha256').update(data).digest('hex');
}
