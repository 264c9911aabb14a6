/**
 * Translates a timeline filter to conditions. A condition is a function that receives JOURNAL or
 * MOOD and returns a {sql, parameters} predicate on that table. If the entry is known to lie in a
 * {startDate, endDate} range, the second argument says so.
 */

export const JOURNAL = { alias: 'journal', table: 'journal_entries', links: 'journal_entry_tags' };
export const MOOD = { alias: 'mood', table: 'mood_entries', links: 'mood_entry_tags' };

export function joinPredicates(operator, predicates) {
  return {
    sql: `(${predicates.map((predicate) => predicate.sql).join(` ${operator} `)})`,
    parameters: predicates.flatMap((predicate) => predicate.parameters),
  };
}

function buildTagPredicate({ alias, links }, tagIds, dateRange) {
  const tagIdsSql = '(SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(tagIds)];
  if (dateRange) {
    // Reads the links of the range once, instead of one lookup for each scanned entry.
    return {
      sql: `+${alias}.id IN (SELECT entry_id FROM ${links}
        WHERE tag_id IN ${tagIdsSql} AND entry_date BETWEEN ? AND ?)`,
      parameters: [...parameters, dateRange.startDate, dateRange.endDate],
    };
  }
  return {
    sql: `EXISTS (SELECT 1 FROM ${links} WHERE entry_id = ${alias}.id AND tag_id IN ${tagIdsSql})`,
    parameters,
  };
}

function createSearchCondition(term, tags) {
  // GLOB scans faster than instr(). Brackets make its wildcards literal.
  const pattern = `*${term.replace(/[*?[]/g, '[$&]')}*`;
  const tagIds = tags.filter((tag) => tag.search_text.includes(term)).map((tag) => tag.id);
  return (source, dateRange) => {
    const textPredicate = { sql: `${source.alias}.search_text GLOB ?`, parameters: [pattern] };
    if (tagIds.length === 0) return textPredicate;
    return joinPredicates('OR', [textPredicate, buildTagPredicate(source, tagIds, dateRange)]);
  };
}

/** Returns at least one condition. Each must hold for one side or the other of a linked pair. */
export async function buildConditions(connection, { localDate, tagId, searchTerms = [] }) {
  if (localDate)
    return [({ alias }) => ({ sql: `${alias}.local_date = ?`, parameters: [localDate] })];
  if (tagId) return [(source) => buildTagPredicate(source, [tagId])];
  if (searchTerms.length === 0) return [() => ({ sql: 'TRUE', parameters: [] })];
  const tags = await connection.getAllAsync('SELECT id, search_text FROM tags');
  return searchTerms.map((term) => createSearchCondition(term, tags));
}
