/** Reads the full_date and time columns, which follow the phone's or a spreadsheet's locale. */
import { UserFacingError } from './errors';
import { parseAsUtc } from './localDay';

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e]/g;
// Arabic, Persian, Devanagari, Bengali, Thai and Myanmar digits.
const NATIVE_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙၀-၉]/g;
const ZERO_CODE_POINTS = [...'٠۰०০๐၀'].map((zero) => zero.codePointAt(0));

// A spreadsheet can append midnight to a date.
const YEAR_FIRST_DATE = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?(?:[ T]0?0:00\S*)?$/;
const YEAR_LAST_DATE = /^(\d\d?)([-/.]) ?(\d\d?)[-/.] ?(\d{4}|\d\d)\.?(?: 0?0:00\S*)?$/;
const NAMED_MONTH_DATE = /^(?:(\d\d?)[ -])?([a-z]{3})[a-z]*\.?(?: (\d\d?),)?[ -](\d{4})$/i;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
// A count of days since 1900 or 1904, depending on the spreadsheet.
const SERIAL_DATE = /^\d{5}$/;
const MIN_YEAR = 1900;
const MAX_YEAR = 2100;

const TIME = /^(\D*)(\d\d?)(?:[:.]| ?h ?)([0-5]\d)(?:[:.][0-5]\d(?:[.,]\d+)?)?(\D*)$/;
// Unicode CLDR day periods as [before noon, after noon], in lowercase without dots or spaces.
const DAY_PERIOD_MARKERS = [
  ['am', 'pm'],
  ['vorm', 'nachm'],
  ['vm', 'nm'],
  ['fm', 'em'],
  ['fh', 'eh'],
  ['ap', 'ip'],
  ['de', 'du'],
  ['dop', 'odp'],
  ['dop', 'pop'],
  ['pd', 'md'],
  ['damanhã', 'datarde'],
  ['priešpiet', 'popiet'],
  ['priekšp', 'pēcp'],
  ['öö', 'ös'],
  ['sa', 'ch'],
  ['pg', 'ptg'],
  ['дп', 'пп'],
  ['проб', 'слоб'],
  ['πμ', 'μμ'],
  ['ص', 'م'],
  ['قظ', 'بظ'],
  ['לפנה״צ', 'אחה״צ'],
  ['पूर्वाह्न', 'अपराह्न'],
  ['ก่อนเที่ยง', 'หลังเที่ยง'],
  ['上午', '下午'],
  ['午前', '午後'],
  ['오전', '오후'],
];
const HOUR_OFFSETS_BY_MARKER = new Map(
  DAY_PERIOD_MARKERS.flatMap(([morningMarker, afternoonMarker]) => [
    [morningMarker, 0],
    [afternoonMarker, 12],
  ]),
);

function convertDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint);
}

function normalizeText(text) {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(NATIVE_DIGITS, convertDigit)
    .replace(/\s+/g, ' ');
}

const padNumber = (number) => String(number).padStart(2, '0');

/** Returns "HH:MM", or null if text is not a time. */
export function parseTime(text) {
  const match = TIME.exec(normalizeText(text).toLowerCase());
  if (!match) return null;
  const [, prefix, hourText, minuteText, suffix] = match;
  const hour = Number(hourText);
  const marker = `${prefix}${suffix}`.replace(/[. ]/g, '');
  if (hour > 23) return null;
  if (marker === '') return `${padNumber(hour)}:${minuteText}`;
  const hourOffset = HOUR_OFFSETS_BY_MARKER.get(marker);
  if (hourOffset === undefined || (hour > 12 && hourOffset === 0)) return null;
  return `${padNumber((hour % 12) + hourOffset)}:${minuteText}`;
}

function createLocalDate(yearText, month, day) {
  const year = Number(yearText.padStart(4, '20'));
  const localDate = `${year}-${padNumber(month)}-${padNumber(day)}`;
  const isCalendarDate = new Date(parseAsUtc(localDate)).getUTCDate() === Number(day);
  return isCalendarDate && year >= MIN_YEAR && year <= MAX_YEAR ? localDate : null;
}

function createAmbiguousDateError(dateText) {
  return new UserFacingError(
    `The dates in this file are ambiguous: “${dateText}” can be read in more than one way. A spreadsheet probably changed them. Please choose the original export from Daylio.`,
  );
}

/** Only a dotted date or a number above 12 shows the order, and all dates must agree on it. */
function detectDayFirst(dateTexts) {
  const matches = dateTexts.map((text) => YEAR_LAST_DATE.exec(normalizeText(text))).filter(Boolean);
  if (matches.length === 0) return false;
  const isDayFirst = matches.some(([, first, separator]) => first > 12 || separator === '.');
  const isMonthFirst = matches.some(([, , , second]) => second > 12);
  // In 21/09/20, the year could also come first.
  const canBeYearFirst = isDayFirst && matches.some(([, , , , year]) => year.length === 2);
  if (isDayFirst === isMonthFirst || canBeYearFirst) throw createAmbiguousDateError(matches[0][0]);
  return isDayFirst;
}

const getMonthNumber = (name) => MONTH_NAMES.indexOf(name.toLowerCase()) + 1;

/** Returns [year, month, day], or null if text has no known form. */
function splitDate(text, isDayFirst) {
  const yearFirstMatch = YEAR_FIRST_DATE.exec(text);
  if (yearFirstMatch) return yearFirstMatch.slice(1);
  const yearLastMatch = YEAR_LAST_DATE.exec(text);
  if (yearLastMatch) {
    const [, first, , second, year] = yearLastMatch;
    return isDayFirst ? [year, second, first] : [year, first, second];
  }
  const namedMonthMatch = NAMED_MONTH_DATE.exec(text);
  if (!namedMonthMatch) return null;
  const [, dayBefore, monthName, dayAfter, year] = namedMonthMatch;
  return [year, getMonthNumber(monthName), dayBefore ?? dayAfter];
}

/**
 * Takes all the dates of a file and returns parseDate(text), which returns "YYYY-MM-DD" or null.
 * Throws a UserFacingError if the dates are ambiguous.
 */
export function createDateParser(dateTexts) {
  const serialDates = dateTexts.filter((text) => SERIAL_DATE.test(text));
  if (serialDates.length > dateTexts.length / 2) throw createAmbiguousDateError(serialDates[0]);
  const isDayFirst = detectDayFirst(dateTexts);
  return function parseDate(text) {
    const parts = splitDate(normalizeText(text), isDayFirst);
    return parts && createLocalDate(...parts);
  };
}
