/**
 * Apple Health in memory. Like HealthKit, it keeps one sample per id and replaces it only with a
 * higher version. Assign isPermitted to grant or revoke access.
 */
export function createFakeHealthSink({
  isAvailable = true,
  supportsMoods = true,
  isPermitted = true,
} = {}) {
  const sessionsById = new Map();
  const moodsById = new Map();

  const healthSink = {
    isPermitted,
    listSessions: () => [...sessionsById.values()],
    listMoods: () => [...moodsById.values()],

    isAvailable: () => isAvailable,
    supportsMoods: () => supportsMoods,
    async requestAccess() {},
    getAccess: () => ({
      canWriteSessions: healthSink.isPermitted,
      canWriteMoods: healthSink.isPermitted && supportsMoods,
    }),
    async saveSession(sample) {
      if (!sessionsById.has(sample.id)) sessionsById.set(sample.id, sample);
    },
    async saveMood(sample) {
      const storedSample = moodsById.get(sample.id);
      if (!storedSample || sample.version > storedSample.version) moodsById.set(sample.id, sample);
    },
    async deleteMood(id) {
      moodsById.delete(id);
    },
  };
  return healthSink;
}
