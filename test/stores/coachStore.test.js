import { createCoachFake } from '../../dev/coachFake';
import { createCoachStore } from '../../frontend/stores/coachStore';
import { createEvents } from '../../frontend/stores/events';
import { createSettingsStore } from '../../frontend/stores/settingsStore';
import { readTable, seedDatabase } from '../support/records';
import { createTestServices } from '../support/services';

test('a reply that is awaited while all data is deleted is never stored', async () => {
  const services = createTestServices({ coachClient: createCoachFake({ delayMs: 5000 }) });
  const database = await seedDatabase(services.connection);
  const events = createEvents();
  const settings = createSettingsStore({ database, services });
  await settings.getState().loadSettings();
  const store = createCoachStore({ database, services, events, stores: { settings } });
  await store.getState().loadThread();
  store.getState().sendQuickPrompt('Hello');
  await jest.advanceTimersByTimeAsync(1000);

  await events.emit('dataDeleting');
  await services.connection.execAsync('DELETE FROM chat_messages');
  await jest.advanceTimersByTimeAsync(5000);

  expect(await readTable(services.connection, 'chat_messages')).toEqual([]);
  expect(store.getState()).toMatchObject({ messages: null, isSending: false, saveError: null });
});
