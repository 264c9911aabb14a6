import { openDatabase } from '../database/database';
import { createBackupStore } from './backupStore';
import { createCoachStore } from './coachStore';
import { createDaylioStore } from './daylioStore';
import { createDeletionStore } from './deletionStore';
import { createDraftWriter } from './draftWriter';
import { createEvents } from './events';
import { createExportStore } from './exportStore';
import { createFavoriteStore } from './favoriteStore';
import { createHealthStore } from './healthStore';
import { createInsightsStore } from './insightsStore';
import { createJournalEditorStore } from './journalEditorStore';
import { createJournalStore } from './journalStore';
import { createLifecycleStore } from './lifecycleStore';
import { createLinkStore } from './linkStore';
import { createLockStore } from './lockStore';
import { createMoodStore } from './moodStore';
import { createPlayerStore } from './playerStore';
import { createReminderStore } from './reminderStore';
import { createSettingsStore } from './settingsStore';
import { createTagStore } from './tagStore';
import { createTodayStore } from './todayStore';
import { createWidgetStore } from './widgetStore';

/** In dependency order: a factory may subscribe to any store listed before its own. */
const STORE_FACTORIES = {
  lifecycle: createLifecycleStore,
  lock: createLockStore,
  tags: createTagStore,
  today: createTodayStore,
  favorites: createFavoriteStore,
  player: createPlayerStore,
  mood: createMoodStore,
  journal: createJournalStore,
  journalEditor: createJournalEditorStore,
  insights: createInsightsStore,
  coach: createCoachStore,
  health: createHealthStore,
  reminder: createReminderStore,
  widget: createWidgetStore,
  link: createLinkStore,
  export: createExportStore,
  backup: createBackupStore,
  daylio: createDaylioStore,
  deletion: createDeletionStore,
};

/** Opens the database and resolves to the stores once Today's data is loaded. */
export async function createStores(services) {
  const database = await openDatabase(await services.openConnection());
  const events = createEvents();
  const stores = {};
  const draftWriter = createDraftWriter({ database, events });
  const context = { database, services, events, stores, draftWriter };

  stores.settings = createSettingsStore(context);
  await stores.settings.getState().loadSettings();
  for (const [name, createNamedStore] of Object.entries(STORE_FACTORIES)) {
    stores[name] = createNamedStore(context);
  }
  await stores.tags.getState().loadTags();
  await events.emit('appOpened');
  return stores;
}
