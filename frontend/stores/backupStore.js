import { createStore } from 'zustand';
import { detachOutdatedDrafts } from '../database/draftRepository';
import {
  decodeBackupFile,
  decryptPayload,
  encodeBackupFile,
  MAX_BACKUP_BYTE_COUNT,
} from '../domain/backupFile';
import { COLLECTIONS } from '../domain/backupSchema';
import { validateFileSize } from '../domain/fileSize';
import { mergeBackupRecords } from './backupMerge';
import { decodePayload, encodePayload } from './backupPayload';
import { trackProgress } from './batches';
import { createStoreHook } from './context';
import { unlockBadges } from './progress';

export const useBackupStore = createStoreHook('backup');

const INITIAL_RESTORE = { step: 'pick' };

function createPreviewStep(fileName, { manifest, records }) {
  const counts = Object.fromEntries(COLLECTIONS.map((name) => [name, records[name].length]));
  return { step: 'preview', fileName, manifest, records, counts };
}

export function createBackupStore({ database, services, events, stores }) {
  const { cipher, clock, files } = services;
  const getSettingsState = () => stores.settings.getState();

  function completeOnboarding({ focus, createdAt }) {
    return getSettingsState().updateSettings({ focus, onboarded: true, lastBackupAt: createdAt });
  }

  const store = createStore((set, get) => {
    /** Moves to the step that task(restore, onProgress) resolves to. */
    async function advanceRestore(task) {
      await trackProgress(set, async (onProgress) => {
        set({ restore: await task(get().restore, onProgress) });
      });
    }

    return {
      /** The finished fraction of the running operation, or null. */
      progress: null,
      /** step is "pick", "passphrase", "preview" or "done". */
      restore: INITIAL_RESTORE,

      /**
       * Opens the share sheet with a new backup and resolves to {fileName, counts}. A null
       * passphrase leaves it unencrypted.
       */
      async createBackup(passphrase) {
        const { instant, localDate } = clock.getMoment();
        const manifest = {
          createdAt: instant,
          localDate,
          focus: getSettingsState().settings.focus,
        };
        const { content, counts } = await trackProgress(set, async (onProgress) => {
          const snapshot = await database.read((connection) =>
            encodePayload(connection, manifest, onProgress),
          );
          return {
            content: await encodeBackupFile(snapshot.payload, passphrase, cipher),
            counts: snapshot.counts,
          };
        });
        validateFileSize(content.length, MAX_BACKUP_BYTE_COUNT);
        const fileName = `Stillmere-${localDate}.stillmere`;
        await files.shareFile({ fileName, mimeType: 'application/octet-stream', content });
        await getSettingsState().updateSettings({ lastBackupAt: instant });
        return { fileName, counts };
      },

      async pickBackup() {
        const pickedFile = await files.pickFile(MAX_BACKUP_BYTE_COUNT);
        if (!pickedFile) return;
        const { fileName, bytes } = pickedFile;
        await advanceRestore(async (_, onProgress) => {
          const backupFile = await decodeBackupFile(bytes, cipher);
          if (backupFile.encryption) return { step: 'passphrase', fileName, backupFile };
          return createPreviewStep(fileName, await decodePayload(backupFile.payload, onProgress));
        });
      },

      unlockBackup: (passphrase) =>
        advanceRestore(async ({ fileName, backupFile }, onProgress) => {
          const payload = await decryptPayload(backupFile, passphrase, cipher);
          return createPreviewStep(fileName, await decodePayload(payload, onProgress));
        }),

      restoreBackup: () =>
        advanceRestore(async ({ manifest, records }, onProgress) => {
          const result = await database.write(async (connection) => {
            const mergeResult = await mergeBackupRecords(connection, records, onProgress);
            await detachOutdatedDrafts(connection, services.createId);
            await unlockBadges(connection, services);
            return mergeResult;
          });
          await events.emit('recordsChanged');
          if (getSettingsState().settings.onboarded) return { step: 'done', ...result };
          await completeOnboarding(manifest);
          return INITIAL_RESTORE;
        }),

      /** Releases the picked file and its decrypted records. */
      resetRestore: () => set({ restore: INITIAL_RESTORE }),
    };
  });

  events.subscribe('dataDeleting', store.getState().resetRestore);
  return store;
}
