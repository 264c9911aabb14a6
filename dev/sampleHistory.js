import { SESSIONS } from '../frontend/content/catalog';
import { saveJournalEntries } from '../frontend/database/journalRepository';
import { saveMoodEntries } from '../frontend/database/moodRepository';
import { insertSessionLogs } from '../frontend/database/sessionLogRepository';
import { saveSettings } from '../frontend/database/settingsRepository';
import { saveTags } from '../frontend/database/tagRepository';
import { getStartOfDay, listDatesEndingOn, MINUTE_MS } from '../frontend/domain/localDay';
import { buildMoodEntry, orderEmotionsForMood } from '../frontend/domain/mood';
import { createSeededRandom } from '../frontend/domain/random';
import { createDefaultSettings } from '../frontend/domain/settings';
import { unlockBadges } from '../frontend/stores/progress';
import { SAMPLE_GRATITUDE, SAMPLE_SENTENCES, SAMPLE_TAGS, SAMPLE_TITLES } from './sampleText';

function createSampler(seed) {
  const getRandom = createSeededRandom(seed);
  const getInteger = (min, max) => Math.floor(getRandom(min, max + 1));
  const pickItem = (items) => items[getInteger(0, items.length - 1)];
  return {
    getRandom,
    getInteger,
    pickItem,
    pickItems: (items, count) => [...new Set(Array.from({ length: count }, () => pickItem(items)))],
    /** Has the length and random ordering of a UUID. */
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}

function createTimeFields(day, minuteOfDay) {
  return {
    createdAt: day.startInstant + minuteOfDay * MINUTE_MS,
    localDate: day.localDate,
    localTime: new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16),
  };
}

function createMoodEntry(sampler, tags, timeFields, baseMood) {
  const { getRandom, getInteger, pickItem, pickItems, createId } = sampler;
  const chosenTags = tags.filter((tag) => getRandom() < tag.probability);
  const exactMood = chosenTags.reduce(
    (sum, tag) => sum + tag.effect,
    baseMood + getRandom(-0.7, 0.7),
  );
  const mood = Math.min(5, Math.max(1, Math.round(exactMood)));
  return buildMoodEntry({
    id: createId(),
    ...timeFields,
    mood,
    emotions: pickItems(orderEmotionsForMood(mood).slice(0, 6), getInteger(0, 3)),
    tagIds: chosenTags.map((tag) => tag.id),
    note: getRandom() < 0.5 ? pickItem(SAMPLE_SENTENCES) : null,
    gratitude: pickItems(SAMPLE_GRATITUDE, getInteger(0, mood - 3)),
    healthSynced: true,
  });
}

function createJournalEntry(sampler, timeFields, moodEntry) {
  return {
    id: sampler.createId(),
    ...timeFields,
    updatedAt: timeFields.createdAt,
    title: sampler.pickItem(SAMPLE_TITLES),
    body: sampler.pickItems(SAMPLE_SENTENCES, sampler.getInteger(3, 18)).join(' '),
    promptId: null,
    tagIds: moodEntry.tagIds,
    moodEntryId: sampler.getRandom() < 0.7 ? moodEntry.id : null,
  };
}

function createSessionLog(sampler, { createdAt, localDate }) {
  const session = sampler.pickItem(SESSIONS.slice(0, 6));
  return {
    id: sampler.createId(),
    sessionId: session.id,
    startedAt: createdAt,
    endedAt: createdAt + session.durationSec * 1000,
    localDate,
    listenedSec: session.durationSec,
    completed: true,
    healthSynced: true,
  };
}

/** Each full day has two mood entries and a journal entry, and most days have a session. */
export function createSampleHistory({ dayCount, endMoment, seed = 'sample' }) {
  const sampler = createSampler(seed);
  const tags = SAMPLE_TAGS.map((tag) => ({
    ...tag,
    id: sampler.createId(),
    createdAt: endMoment.instant,
  }));
  const moodEntries = [];
  const journalEntries = [];
  const sessionLogs = [];

  for (const localDate of listDatesEndingOn(endMoment.localDate, dayCount)) {
    const day = { localDate, startInstant: getStartOfDay(localDate, endMoment.timeZone) };
    const firstMinute = sampler.getInteger(7 * 60, 20 * 60);
    const hasPractice = sampler.getRandom() < 0.8;
    const secondMinute = firstMinute + (hasPractice ? 45 : 150);
    const createTime = (minuteOfDay) => createTimeFields(day, minuteOfDay);

    if (hasPractice) sessionLogs.push(createSessionLog(sampler, createTime(firstMinute + 25)));
    const secondMood = createMoodEntry(
      sampler,
      tags,
      createTime(secondMinute),
      hasPractice ? 3.8 : 3,
    );
    moodEntries.push(createMoodEntry(sampler, tags, createTime(firstMinute), 3), secondMood);
    journalEntries.push(createJournalEntry(sampler, createTime(secondMinute + 2), secondMood));
  }

  const isPast = (record) => (record.createdAt ?? record.endedAt) <= endMoment.instant;
  return {
    endMoment,
    tags: tags.map(({ id, name, createdAt }) => ({ id, name, createdAt })),
    moodEntries: moodEntries.filter(isPast),
    journalEntries: journalEntries.filter(isPast),
    sessionLogs: sessionLogs.filter(isPast),
  };
}

/** Stores the history, the badges that it earns, and settings that skip onboarding. */
export async function saveSampleHistory(connection, history) {
  const { createId } = createSampler('settings');
  await saveSettings(connection, {
    ...createDefaultSettings(createId()),
    onboarded: true,
    focus: 'stress',
  });
  await saveTags(connection, history.tags);
  await saveMoodEntries(connection, history.moodEntries);
  await saveJournalEntries(connection, history.journalEntries);
  await insertSessionLogs(connection, history.sessionLogs);
  await unlockBadges(connection, { createId, clock: { getMoment: () => history.endMoment } });
}
