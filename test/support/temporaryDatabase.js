import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => directories.forEach((directory) => fs.rmSync(directory, { recursive: true })));

/** Returns a database path in a new directory, which is removed after the file's tests. */
export function createDatabasePath() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillmere-'));
  directories.push(directory);
  return path.join(directory, 'stillmere.db');
}

/** Concatenates the database file, its write-ahead log and its shared-memory file. */
export function readDatabaseBytes(databasePath) {
  const directory = path.dirname(databasePath);
  return Buffer.concat(
    fs.readdirSync(directory).map((name) => fs.readFileSync(path.join(directory, name))),
  );
}
