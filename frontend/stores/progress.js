/** Streak and badge operations that stores run inside their own database tasks. */
import { countBadgeEntries, insertBadges, listBadges } from '../database/badgeRepository';
import { listLatestSessionLogs, listPracticeDates } from '../database/sessionLogRepository';
import { BADGES, findNewBadgeCodes } from '../domain/badges';
import { computeStreak, sumMindfulMinutes } from '../domain/practice';

const INITIAL_DATE_LIMIT = 32;
const LARGEST_BADGE_TARGET = Math.max(...BADGES.map((badge) => badge.target));

/** Reads further back only while the streak covers every date read so far. */
export async function loadStreak(connection, todayDate) {
  for (let limit = INITIAL_DATE_LIMIT; ; limit *= 8) {
    const streak = computeStreak(await listPracticeDates(connection, todayDate, limit), todayDate);
    if (streak < limit) return streak;
  }
}

/** Returns every badge metric. Each is exact up to the largest badge target. */
export async function loadBadgeProgress(connection, streakDate) {
  const sessionLogs = await listLatestSessionLogs(connection, LARGEST_BADGE_TARGET);
  return {
    sessionCount: sessionLogs.length,
    mindfulMinutes: sumMindfulMinutes(sessionLogs),
    streak: await loadStreak(connection, streakDate),
    ...(await countBadgeEntries(connection, LARGEST_BADGE_TARGET)),
  };
}

/**
 * Stores each newly earned badge and returns their codes. After a session, pass its localDate as
 * streakDate: a session recovered days later still completes the streak it belonged to.
 */
export async function unlockBadges(connection, services, streakDate) {
  const unlockedCodes = (await listBadges(connection)).map((badge) => badge.code);
  if (unlockedCodes.length === BADGES.length) return [];
  const { instant, localDate } = services.clock.getMoment();
  const progress = await loadBadgeProgress(connection, streakDate ?? localDate);
  const newCodes = findNewBadgeCodes(progress, unlockedCodes);
  await insertBadges(
    connection,
    newCodes.map((code) => ({ id: services.createId(), code, unlockedAt: instant })),
  );
  return newCodes;
}
