/**
 * The timeline merges journal entries and mood entries, newest first. A linked pair is one row,
 * positioned at its journal entry. When only its mood entry satisfies the filter's first condition,
 * it is positioned at the mood entry, so a backdated mood is listed on its own day too.
 */
import { addDays } from '../domain/localDay';
import { formatEmotions, selectPreview } from '../domain/timeline';
import { buildTagIdsSql } from './entryTags';
import { buildConditions, joinPredicates, JOURNAL, MOOD } from './timelineFilters';

export const PREVIEW_LENGTH = 160;
const MATCH_CONTEXT_LENGTH = 28;
const MAX_CUT_WORD_LENGTH = 12;

// Merging needs the next row of both tables, so a table without one would be scanned to its end.
// Reading in growing date windows bounds that scan.
const WINDOW_DAY_COUNTS = [32, 256, 2048];
const FIRST_PAGE_CURSOR = { localDate: '9999-12-31', createdAt: 0, sortId: '' };

/**
 * Selects the start of a text column, or the part around the match of a term parameter. search_text
 * starts with that column, so the match has nearly the same offset in both.
 */
function buildExcerptSql(alias, column) {
  const text = `${alias}.${column}`;
  const wordStart = `start + instr(substr(${text}, start, ${MAX_CUT_WORD_LENGTH}), ' ')`;
  return `(
    SELECT iif(start > 1 AND start + ${MATCH_CONTEXT_LENGTH} <= length(${text}),
      '…' || substr(${text}, ${wordStart}, ${PREVIEW_LENGTH}),
      substr(${text}, 1, ${PREVIEW_LENGTH}))
    FROM (SELECT instr(${alias}.search_text, ?) - ${MATCH_CONTEXT_LENGTH} AS start))`;
}

const ROW_COLUMNS = `
  journal.id AS journal_id, journal.local_date AS journal_date, journal.title, journal.prompt_id,
  mood.id AS mood_id, mood.local_date AS mood_date, mood.mood, mood.score, mood.emotions,
  mood.gratitude,
  ${buildExcerptSql('journal', 'body')} AS body_excerpt,
  ${buildExcerptSql('mood', 'note')} AS note_excerpt,
  ${buildTagIdsSql(JOURNAL.links, 'journal.id')} AS journal_tag_ids,
  ${buildTagIdsSql(MOOD.links, 'mood.id')} AS mood_tag_ids`;

/** Describes the index that yields the entries of source in timeline order. */
function buildScan({ alias, table, links }, tagId) {
  if (!tagId) {
    return {
      from: `${table} AS ${alias}`,
      key: [`${alias}.local_date`, `${alias}.created_at`, `${alias}.id`],
      parameters: [],
    };
  }
  return {
    from: `${links} AS link
      CROSS JOIN ${table} AS ${alias} ON ${alias}.id = link.entry_id AND link.tag_id = ?`,
    key: ['link.entry_date', 'link.entry_instant', 'link.entry_id'],
    parameters: [tagId],
  };
}

/** Returns the predicates that select the rows positioned at source. */
function buildFilterPredicates(source, [firstCondition, ...otherConditions], dateRange) {
  const predicates = [firstCondition(source, dateRange)];
  if (source === MOOD) {
    const { sql, parameters } = firstCondition(JOURNAL);
    predicates.push({ sql: `(journal.id IS NULL OR NOT ${sql})`, parameters });
  }
  return predicates.concat(
    otherConditions.map((condition) => joinPredicates('OR', [condition(JOURNAL), condition(MOOD)])),
  );
}

function buildSourceQuery(source, { filter, conditions, cursor, startDate }) {
  const linkedSource = source === JOURNAL ? MOOD : JOURNAL;
  const scan = buildScan(source, filter.tagId);
  const [date, instant, id] = scan.key;
  const excerptTerm = filter.searchTerms?.[0] ?? '';
  const where = joinPredicates('AND', [
    {
      sql: `${date} >= ? AND (${date}, ${instant}, ${id}) < (?, ?, ?)`,
      parameters: [startDate, cursor.localDate, cursor.createdAt, cursor.sortId],
    },
    ...buildFilterPredicates(source, conditions, { startDate, endDate: cursor.localDate }),
  ]);
  return {
    sql: `
      SELECT ${date} AS sort_date, ${instant} AS sort_instant, ${id} AS sort_id,
        ${source.alias}.local_time, ${ROW_COLUMNS}
      FROM ${scan.from}
      LEFT JOIN ${linkedSource.table} AS ${linkedSource.alias} ON journal.mood_entry_id = mood.id
      WHERE ${where.sql}`,
    parameters: [excerptTerm, excerptTerm, ...scan.parameters, ...where.parameters],
  };
}

function parseTimelineRow(row, searchTerms = []) {
  const previewTexts = [
    row.body_excerpt,
    row.note_excerpt,
    formatEmotions(JSON.parse(row.emotions) ?? []),
    ...(JSON.parse(row.gratitude) ?? []),
  ];
  return {
    id: row.journal_id ?? row.mood_id,
    sortId: row.sort_id,
    createdAt: row.sort_instant,
    localDate: row.sort_date,
    localTime: row.local_time,
    journalEntryId: row.journal_id,
    journalDate: row.journal_date,
    title: row.title,
    promptId: row.prompt_id,
    moodEntryId: row.mood_id,
    moodDate: row.mood_date,
    mood: row.mood,
    score: row.score,
    preview: selectPreview(previewTexts, searchTerms),
    tagIds: [...new Set([...JSON.parse(row.journal_tag_ids), ...JSON.parse(row.mood_tag_ids)])],
  };
}

async function listWindowRows(connection, options, limit) {
  const queries = [JOURNAL, MOOD].map((source) => buildSourceQuery(source, options));
  const rows = await connection.getAllAsync(
    `${queries.map((query) => query.sql).join(' UNION ALL ')}
     ORDER BY sort_date DESC, sort_instant DESC, sort_id DESC LIMIT ?`,
    [...queries.flatMap((query) => query.parameters), limit],
  );
  return rows.map((row) => parseTimelineRow(row, options.filter.searchTerms));
}

/**
 * Lists up to limit rows that follow afterRow, or the newest rows without it. filter is {},
 * {localDate}, {tagId} or {searchTerms}. todayDate affects only the speed of the first page.
 */
export async function listTimelineRows(connection, { filter, afterRow, todayDate, limit }) {
  const conditions = await buildConditions(connection, filter);
  const newestDate = afterRow?.localDate ?? todayDate;
  const startDates = filter.localDate
    ? [filter.localDate]
    : [...WINDOW_DAY_COUNTS.map((dayCount) => addDays(newestDate, -dayCount)), ''];

  let rows = [];
  let cursor = afterRow ?? FIRST_PAGE_CURSOR;
  for (const startDate of startDates) {
    const options = { filter, conditions, cursor, startDate };
    rows = rows.concat(await listWindowRows(connection, options, limit - rows.length));
    if (rows.length === limit) break;
    cursor = { localDate: startDate, createdAt: Number.MIN_SAFE_INTEGER, sortId: '' };
  }
  return rows;
}
