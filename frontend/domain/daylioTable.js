/** Splits the text of a Daylio export into rows keyed by column name. */
import Papa from 'papaparse';
import { UserFacingError } from './errors';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['full_date', 'time', 'mood'];
// A spreadsheet can add a title or a "sep=" line above the header.
const HEADER_SEARCH_LENGTH = 2000;

function parseCsv(text, delimiter) {
  return Papa.parse(text, { delimiter, newline: '\n' });
}

const isBlank = (field) => field.trim() === '';

function* listHeaderCandidates(text) {
  let endIndex = 0;
  for (const [index, line] of text.slice(0, HEADER_SEARCH_LENGTH).split('\n').entries()) {
    endIndex += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const fields = parseCsv(line, delimiter).data[0] ?? [];
      const columns = fields.map((field) => field.trim().toLowerCase().replace(/[ -]/g, '_'));
      yield { columns, delimiter, rowNumber: index + 1, endIndex };
    }
  }
}

function findHeader(text) {
  for (const header of listHeaderCandidates(text)) {
    const hasColumns = (columns) => columns.every((column) => header.columns.includes(column));
    if (hasColumns(REQUIRED_COLUMNS)) return header;
    if (hasColumns(['year', 'date', 'mood'])) {
      throw new UserFacingError(
        'This export is from an old version of Daylio. Update Daylio, then export your entries again.',
      );
    }
  }
  throw new UserFacingError(
    'This isn’t a Daylio CSV export: it has no “full_date”, “time” and “mood” columns.',
  );
}

function isWellFormed({ data, errors }, { columns }) {
  return errors.length === 0 && data.every((fields) => fields.length <= columns.length);
}

function hasOnlyBlankExtraFields({ data, errors }, { columns }) {
  return errors.length === 0 && data.every((fields) => fields.slice(columns.length).every(isBlank));
}

/**
 * Reads a row with an unescaped quote in its text, or an unquoted delimiter in its mood. Daylio
 * quotes no field up to the mood and every field after it. Returns null if that does not fit.
 */
function splitMalformedRow(rowText, { columns, delimiter }) {
  const moodIndex = columns.indexOf('mood');
  const quoteIndex = rowText.indexOf(`${delimiter}"`);
  const quotedText = rowText.slice(quoteIndex + 2).trimEnd();
  if (quoteIndex === -1 || !quotedText.endsWith('"')) return null;
  const plainFields = rowText.slice(0, quoteIndex).split(delimiter);
  const fields = [
    ...plainFields.slice(0, moodIndex),
    plainFields.slice(moodIndex).join(delimiter),
    ...quotedText.slice(0, -1).split(`"${delimiter}"`),
  ];
  return fields.length === columns.length ? fields : null;
}

/** Returns the fields of each row, or null for a row whose fields cannot be told apart. */
function splitRows(bodyText, header) {
  const result = parseCsv(bodyText, header.delimiter);
  if (isWellFormed(result, header)) return result.data;
  // A stray quote makes a CSV parser merge rows, so each line that starts with a date starts anew.
  const rowStart = new RegExp(`\\n(?="?\\d+[-/.]\\d+[-/.]\\d+"?[${header.delimiter}])`);
  return bodyText.split(rowStart).flatMap((rowText) => {
    const rowResult = parseCsv(rowText, header.delimiter);
    if (isWellFormed(rowResult, header)) return rowResult.data;
    const fields = splitMalformedRow(rowText, header);
    return !fields && hasOnlyBlankExtraFields(rowResult, header) ? rowResult.data : [fields];
  });
}

/**
 * Lists the non-blank rows below the header as {rowNumber, values}. rowNumber is the one that a
 * spreadsheet shows. values maps column names to trimmed text, or is null for a malformed row.
 */
export function readDaylioTable(text) {
  const normalizedText = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText);
  return splitRows(normalizedText.slice(header.endIndex), header).flatMap((fields, index) => {
    if (fields?.every(isBlank)) return [];
    const values =
      fields &&
      Object.fromEntries(
        header.columns.map((column, columnIndex) => [column, fields[columnIndex]?.trim() ?? '']),
      );
    return { rowNumber: header.rowNumber + index + 1, values };
  });
}
