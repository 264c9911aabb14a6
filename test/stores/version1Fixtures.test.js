/** Every later version must open these files. Never regenerate them; add a directory instead. */
import fs from 'node:fs';
import path from 'node:path';
import { createStores } from '../../frontend/stores/createStores';
import expectedHistory from '../fixtures/version1/records.json';
import { readHistory } from '../support/history';
import { createTestServices } from '../support/services';
import { createSqliteConnection } from '../support/sqliteConnection';
import { createDatabasePath } from '../support/temporaryDatabase';
import { createPhone, importDaylioFile, restoreFile } from '../support/transfers';

const readFixture = (name) => fs.readFileSync(path.join(__dirname, '../fixtures', name));

async function openDatabaseFixture() {
  const databasePath = createDatabasePath();
  fs.writeFileSync(databasePath, readFixture('version1/database.sqlite'));
  const services = createTestServices({ connection: createSqliteConnection(databasePath) });
  return { ...services, stores: await createStores(services) };
}

beforeEach(() => jest.useRealTimers());

test.each([
  ['encrypted.stillmere', 'still water runs deep'],
  ['unencrypted.stillmere', null],
])('the version 1 backup %s restores every record', async (fileName, passphrase) => {
  const phone = await createPhone();
  await restoreFile(phone, { fileName, content: readFixture(`version1/${fileName}`) }, passphrase);
  expect(await readHistory(phone.connection)).toMatchObject(expectedHistory);
});

test('the version 1 database opens with every record', async () => {
  const { connection } = await openDatabaseFixture();
  expect(await readHistory(connection)).toMatchObject(expectedHistory);
});

test('the version 1 database opens with its settings', async () => {
  const { stores } = await openDatabaseFixture();
  expect(stores.settings.getState().settings).toMatchObject({ onboarded: true, focus: 'sleep' });
});

test('Daylio rows that version 1 imported are still recognized', async () => {
  const plan = await importDaylioFile(
    await openDatabaseFixture(),
    readFixture('daylio/export.csv'),
  );
  expect(plan).toMatchObject({ newEntries: [], duplicateCount: 5 });
});

test('a new database has the same schema as the migrated version 1 database', async () => {
  const readSchema = ({ connection }) =>
    connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');
  expect(await readSchema(await createPhone())).toEqual(
    await readSchema(await openDatabaseFixture()),
  );
});
