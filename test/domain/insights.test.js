import { computeInsights, createRange, summarizeMoodEntries } from '../../frontend/domain/insights';
import { getWeekday, listDatesEndingOn } from '../../frontend/domain/localDay';
import { computeMovingAverage } from '../../frontend/domain/statistics';
import { createMoodEntry, createSessionLog, createTag } from '../support/records';

const TODAY = '2027-01-11';
const TAG = createTag('Walk');

function computeForRecords({ firstWeekday = 1, ...records }) {
  return computeInsights({
    range: createRange(TODAY, 30, firstWeekday),
    moodEntries: [],
    previousSummary: summarizeMoodEntries([]),
    sessionLogs: [],
    tags: [TAG],
    ...records,
  });
}

function createMoodEntries(entryCount, fields) {
  return Array.from({ length: entryCount }, () => createMoodEntry(fields));
}

function createDailyEntries(dayCount, getMood) {
  return listDatesEndingOn(TODAY, dayCount).map((localDate) =>
    createMoodEntry({ localDate, mood: getMood(localDate) }),
  );
}

test('rule 20: a day without entries is null, and a score of 0 is not', () => {
  const { days } = computeForRecords({ moodEntries: [createMoodEntry({ mood: 1 })] });
  expect(days.slice(-2).map((day) => day.score)).toEqual([null, 0]);
});

test('rule 20: the trend line bridges a short gap and breaks at a long one', () => {
  expect(computeMovingAverage([2, null, 4, null, null, 5], 1)).toEqual([2, 3, 4, null, null, 5]);
});

test('rule 19: a tag with zero impact has no clear effect', () => {
  const moodEntries = [...createMoodEntries(3, { tagIds: [TAG.id] }), ...createMoodEntries(7)];
  expect(computeForRecords({ moodEntries }).tags).toMatchObject({
    lifting: [],
    lowering: [],
    neutral: [{ name: 'Walk', impact: 0 }],
  });
});

test('a tag used twice is not reported', () => {
  const taggedEntries = createMoodEntries(2, { mood: 5, tagIds: [TAG.id] });
  const { tags } = computeForRecords({ moodEntries: [...taggedEntries, ...createMoodEntries(8)] });
  expect(tags.hasResult).toBe(false);
});

test.each([
  [0, 5],
  [1, 0],
])(
  'with first weekday %i, a Sunday session adds %i minutes on Monday',
  (firstWeekday, expected) => {
    const sessionLogs = [createSessionLog({ localDate: '2027-01-10' })];
    expect(computeForRecords({ firstWeekday, sessionLogs }).weeks.at(-1).minutes).toBe(expected);
  },
);

test('the practice comparison counts days, not entries', () => {
  const { practice } = computeForRecords({
    moodEntries: createMoodEntries(5),
    sessionLogs: [createSessionLog()],
  });
  expect(practice).toMatchObject({ missingPracticeDayCount: 2, missingRestDayCount: 3 });
});

test('a planted weekday is the highest', () => {
  const moodEntries = createDailyEntries(14, (date) => (getWeekday(date) === 6 ? 5 : 3));
  const { weekdays } = computeForRecords({ moodEntries });
  expect(weekdays.highestGroups).toEqual([{ key: 6, sampleSize: 2, averageScore: 80 }]);
});

test('equal weekdays have no highest', () => {
  const { weekdays } = computeForRecords({ moodEntries: createDailyEntries(14, () => 3) });
  expect(weekdays).toMatchObject({ hasResult: true, highestGroups: [] });
});

test('a time of day below its minimum sample is not the highest', () => {
  const moodEntries = [
    ...createMoodEntries(3, { localTime: '08:00', mood: 2 }),
    ...createMoodEntries(3, { localTime: '18:00', mood: 4 }),
    ...createMoodEntries(2, { localTime: '23:00', mood: 5 }),
  ];
  const { dayPeriods } = computeForRecords({ moodEntries });
  expect(dayPeriods.highestGroups.map((group) => group.key)).toEqual(['evening']);
});

test('emotions are ranked by frequency', () => {
  const moodEntries = [
    ...createMoodEntries(2, { emotions: ['calm', 'tired'] }),
    ...createMoodEntries(3, { emotions: ['tired'] }),
  ];
  expect(computeForRecords({ moodEntries }).emotions.ranked).toMatchObject([
    { emotion: 'tired', entryCount: 5 },
    { emotion: 'calm', entryCount: 2 },
  ]);
});
