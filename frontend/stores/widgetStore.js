import { createStore } from 'zustand';
import { AFFIRMATIONS } from '../content/catalog';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { createStoreHook } from './context';
import { createSerialTask } from './serialTask';

export const useWidgetStore = createStoreHook('widget');

export function createWidgetStore({ services, events, stores }) {
  /** snapshot is null before onboarding and after all data is deleted. */
  const store = createStore(() => ({ snapshot: null }));

  function publishSnapshot(snapshot) {
    store.setState({ snapshot });
    return services.widgets.writeSnapshot(snapshot);
  }

  const updateTask = createSerialTask(() => {
    const { summary, moment } = stores.today.getState();
    return publishSnapshot(
      summary &&
        buildWidgetSnapshot({ summary, affirmations: AFFIRMATIONS, timeZone: moment.timeZone }),
    );
  });

  // Today refreshes on each open and each log, which also repeats a write that failed.
  stores.today.subscribe(() => void updateTask.run());
  events.subscribe('dataDeleting', async () => {
    await updateTask.abort();
    await publishSnapshot(null);
  });
  return store;
}
