import { upsertRows } from './batchWrite';

/** Returns null before the first launch has saved any settings. */
export async function findSettings(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM settings');
  return (
    row && {
      installId: row.install_id,
      onboarded: Boolean(row.onboarded),
      focus: row.focus,
      healthSync: Boolean(row.health_sync),
      reminderTime: row.reminder_time,
      appLock: Boolean(row.app_lock),
      lastBackupAt: row.last_backup_at,
    }
  );
}

export function saveSettings(connection, settings) {
  return upsertRows(connection, 'settings', [
    {
      id: 1,
      install_id: settings.installId,
      onboarded: Number(settings.onboarded),
      focus: settings.focus,
      health_sync: Number(settings.healthSync),
      reminder_time: settings.reminderTime,
      app_lock: Number(settings.appLock),
      last_backup_at: settings.lastBackupAt,
    },
  ]);
}
