/**
 * Parses a CSV export from Daylio. See docs/data-formats.md.
 *
 * @typedef {object} DaylioEntry
 * @property {string} localDate
 * @property {string} localTime
 * @property {string} moodLabel
 * @property {string[]} tagNames Activities at their full length, without repeats.
 * @property {string} title
 * @property {string} note Plain text, followed by the row's scales.
 *
 * @typedef {{rowNumber: number, reason: string}} SkippedRow reason is written for the user.
 */
import { createDateParser, parseTime } from './daylioDateTime';
import { convertNoteToText } from './daylioNote';
import { readDaylioTable } from './daylioTable';
import { cleanTagName, getTagKey } from './tag';

const ACTIVITY_SEPARATOR = /(?:^|\s)\|(?=\s|$)/;
const MAX_QUOTED_LENGTH = 40;

export function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n');
}

function parseActivities(text) {
  const namesByKey = new Map();
  for (const name of text.split(ACTIVITY_SEPARATOR).map(cleanTagName).filter(Boolean)) {
    const key = getTagKey(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

function describeInvalidValue(fieldName, value) {
  if (value === '') return `It has no ${fieldName}.`;
  const excerpt =
    value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
  return `“${excerpt}” isn’t a valid ${fieldName}.`;
}

function parseRow({ rowNumber, values }, parseDate) {
  const skipRow = (reason) => ({ skippedRow: { rowNumber, reason } });
  if (!values) return skipRow('It’s cut off, or its quotes and columns don’t line up.');
  const localDate = parseDate(values.full_date);
  if (!localDate) return skipRow(describeInvalidValue('date', values.full_date));
  const localTime = parseTime(values.time);
  if (!localTime) return skipRow(describeInvalidValue('time', values.time));
  if (values.mood === '') return skipRow('It has no mood.');
  return {
    entry: {
      localDate,
      localTime,
      moodLabel: values.mood,
      tagNames: parseActivities(values.activities ?? ''),
      title: values.note_title ?? '',
      note: joinParagraphs([convertNoteToText(values.note ?? ''), values.scales]),
    },
  };
}

/**
 * Returns the file's rows, and parseRows, which takes any slice of them. A caller can so parse a
 * large file in batches. Throws a UserFacingError if the file as a whole cannot be imported.
 */
export function openDaylioCsv(text) {
  const rows = readDaylioTable(text);
  const parseDate = createDateParser(rows.map((row) => row.values?.full_date ?? ''));

  function parseRows(selectedRows) {
    const results = selectedRows.map((row) => parseRow(row, parseDate));
    return {
      entries: results.flatMap((result) => result.entry ?? []),
      skippedRows: results.flatMap((result) => result.skippedRow ?? []),
    };
  }

  return { rows, parseRows };
}

/**
 * Every non-blank row below the header becomes either an entry or a skipped row, in file order.
 * @returns {{entries: DaylioEntry[], skippedRows: SkippedRow[]}}
 */
export function parseDaylioCsv(text) {
  const { rows, parseRows } = openDaylioCsv(text);
  return parseRows(rows);
}
