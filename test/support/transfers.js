/** Drives the backup and Daylio stores without their screens. Needs real timers. */
import { insertBadges } from '../../frontend/database/badgeRepository';
import { saveChatMessages } from '../../frontend/database/chatRepository';
import { insertFavorites } from '../../frontend/database/favoriteRepository';
import { createStores } from '../../frontend/stores/createStores';
import { seedDatabase } from './records';
import { createTestServices } from './services';

/** Stores records, which can include every collection of a backup. */
export async function seedHistory(connection, records = {}) {
  const { favorites = [], badges = [], chatMessages = [] } = records;
  await seedDatabase(connection, records);
  await insertFavorites(connection, favorites);
  await insertBadges(connection, badges);
  await saveChatMessages(connection, chatMessages);
}

/** Resolves to the test services of an onboarded phone, together with its stores. */
export async function createPhone(records, services = createTestServices()) {
  await seedHistory(services.connection, records);
  return { ...services, stores: await createStores(services) };
}

/** Resolves to the shared file. */
export async function createBackupFile({ stores, files }, passphrase = null) {
  await stores.backup.getState().createBackup(passphrase);
  return files.sharedFiles.at(-1);
}

export async function restoreFile({ stores, files }, file, passphrase = null) {
  const { pickBackup, unlockBackup, restoreBackup } = stores.backup.getState();
  files.fileToPick = file;
  await pickBackup();
  if (passphrase !== null) await unlockBackup(passphrase);
  await restoreBackup();
  return stores.backup.getState().restore;
}

/** Maps every unknown label to unknownLabelMood, and resolves to the plan that was imported. */
export async function importDaylioFile({ stores, files }, content, unknownLabelMood = 3) {
  const { pickExport, mapMoodLabel, importEntries } = stores.daylio.getState();
  files.fileToPick = { fileName: 'daylio_export.csv', content };
  await pickExport();
  for (const { key, mood } of stores.daylio.getState().moodLabels) {
    mapMoodLabel(key, mood ?? unknownLabelMood);
  }
  await importEntries();
  return stores.daylio.getState().plan;
}
