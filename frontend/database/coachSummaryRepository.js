import { SUMMARY_DAY_COUNT, TOP_TAG_COUNT } from '../domain/coach';
import { addDays } from '../domain/localDay';

/**
 * Summarizes the mood entries of the SUMMARY_DAY_COUNT days ending on endDate. The result leaves
 * the device, so these queries select no text other than tag names. Averages are null without data.
 */
export async function loadCoachSummary(connection, endDate) {
  const dateRange = [addDays(endDate, 1 - SUMMARY_DAY_COUNT), endDate];
  const averages = await connection.getFirstAsync(
    `SELECT round(avg(mood), 1) AS mood, round(avg(score)) AS score
     FROM mood_entries WHERE local_date BETWEEN ? AND ?`,
    dateRange,
  );
  const tags = await connection.getAllAsync(
    `SELECT tags.name
     FROM mood_entries
     CROSS JOIN mood_entry_tags ON mood_entry_tags.entry_id = mood_entries.id
     CROSS JOIN tags ON tags.id = mood_entry_tags.tag_id
     WHERE local_date BETWEEN ? AND ?
     GROUP BY tags.id ORDER BY count(*) DESC, tags.name_key LIMIT ?`,
    [...dateRange, TOP_TAG_COUNT],
  );
  return { moodAvg: averages.mood, scoreAvg: averages.score, topTags: tags.map((tag) => tag.name) };
}
