import { openDatabase } from '../frontend/database/database';
import { findSettings } from '../frontend/database/settingsRepository';
import { openConnection } from '../frontend/device/sqlite';
import { createSampleHistory, saveSampleHistory } from './sampleHistory';

const SAMPLE_DAY_COUNTS = { 'two-weeks': 14, 'three-months': 92, 'ten-years': 3653 };

/** Statements that contain the text of "?failSql=" reject, and those with "?stallSql=" never end. */
function injectFaults(connection, options) {
  const faultyConnection = { isInTransactionAsync: () => connection.isInTransactionAsync() };
  for (const method of ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync']) {
    faultyConnection[method] = async (sql, ...parameters) => {
      const isSelectedBy = (option) => options.has(option) && sql.includes(options.get(option));
      if (isSelectedBy('failSql')) throw new Error('Simulated storage error');
      if (isSelectedBy('stallSql')) await new Promise(() => {});
      return connection[method](sql, ...parameters);
    };
  }
  return faultyConnection;
}

/** Opens the real database. "?sample=" fills an unused one. */
export async function openPreviewConnection(options, clock) {
  const connection = await openConnection();
  const dayCount = SAMPLE_DAY_COUNTS[options.get('sample')];
  if (dayCount) {
    const database = await openDatabase(connection);
    if (!(await database.read(findSettings))) {
      const history = createSampleHistory({ dayCount, endMoment: clock.getMoment() });
      await database.write(() => saveSampleHistory(connection, history));
    }
  }
  return injectFaults(connection, options);
}
