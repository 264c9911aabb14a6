/** A badge unlocks when progress[metric] reaches its target, and never locks again. */
export const BADGES = [
  {
    code: 'first_session',
    title: 'First session',
    description: 'Practice for a minute or more',
    metric: 'sessionCount',
    target: 1,
  },
  {
    code: 'streak_3',
    title: '3-day streak',
    description: 'Practice three days in a row',
    metric: 'streak',
    target: 3,
  },
  {
    code: 'streak_7',
    title: '7-day streak',
    description: 'Practice seven days in a row',
    metric: 'streak',
    target: 7,
  },
  {
    code: 'streak_30',
    title: '30-day streak',
    description: 'Practice thirty days in a row',
    metric: 'streak',
    target: 30,
  },
  {
    code: 'minutes_100',
    title: '100 mindful minutes',
    description: 'Reach 100 minutes of practice',
    metric: 'mindfulMinutes',
    target: 100,
  },
  {
    code: 'journal_10',
    title: '10 journal entries',
    description: 'Write ten journal entries',
    metric: 'journalEntryCount',
    target: 10,
  },
  {
    code: 'first_gratitude',
    title: 'First gratitude',
    description: 'Add gratitude to a mood',
    metric: 'gratitudeEntryCount',
    target: 1,
  },
];

export function getBadge(code) {
  return BADGES.find((badge) => badge.code === code);
}

export function findNewBadgeCodes(progress, unlockedCodes) {
  return BADGES.filter(
    ({ code, metric, target }) => progress[metric] >= target && !unlockedCodes.includes(code),
  ).map((badge) => badge.code);
}
