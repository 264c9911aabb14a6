import { openDatabase } from '../frontend/database/database';
import { findSettings } from '../frontend/database/settingsRepository';
import { openConnection } from '../frontend/device/sqlite';
import { createSampleHistory, saveSampleHistory } from './sampleHistory';

const SAMPLE_DAY_COUNTS = { 'two-weeks': 14, 'three-months': 92, 'ten-years': 3653 };

/** Opens the real database. "?sample=" fills an unused one; "?storage=error" fails to open. */
export async function openPreviewConnection(options, clock) {
  if (options.get('storage') === 'error') throw new Error('Simulated storage error');
  const connection = await openConnection();
  const dayCount = SAMPLE_DAY_COUNTS[options.get('sample')];
  if (dayCount) {
    const database = await openDatabase(connection);
    if (!(await database.read(findSettings))) {
      const history = createSampleHistory({ dayCount, endMoment: clock.getMoment() });
      await database.write(() => saveSampleHistory(connection, history));
    }
  }
  return connection;
}
