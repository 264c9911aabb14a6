import fs from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { parseDaylioCsv } from '../../frontend/domain/daylio';
import { createDaylioCsv, DAYLIO_HEADER, formatDaylioRow } from '../support/daylioCsv';

const EXPORT_TEXT = fs.readFileSync(path.join(__dirname, '../fixtures/daylio/export.csv'), 'utf8');
const RAW_ROW_START = '2024-05-14,May 14,Tuesday,21:05';

const parseRows = (...rows) => parseDaylioCsv(createDaylioCsv(...rows));
const parseEntry = (row) => parseRows(row).entries[0];
const parseDates = (...dates) =>
  parseRows(...dates.map((date) => ({ date }))).entries.map((entry) => entry.localDate);

describe('headers', () => {
  test('reads every field of a nine-column export', () => {
    expect(parseDaylioCsv(EXPORT_TEXT).entries[0]).toEqual({
      localDate: '2026-04-19',
      localTime: '21:42',
      moodLabel: 'rad',
      tagNames: ['hiking', 'family', 'early night'],
      title: 'Top of the ridge',
      note: 'We made it up before the rain.\nMia said "again next week".\n\nEnergy: 8/10 points',
    });
  });

  test('reads a seven-column export', () => {
    const text = `full_date,date,weekday,time,mood,activities,note\n${RAW_ROW_START},super,"vélo","Été"`;
    expect(parseDaylioCsv(text).entries).toMatchObject([
      { moodLabel: 'super', tagNames: ['vélo'], title: '', note: 'Été' },
    ]);
  });

  test('asks for a new export when the file has no full dates', () => {
    const text = 'year,date,weekday,time,mood,activities,note\n2018,May 14,Monday,21:05,good,"",""';
    expect(() => parseDaylioCsv(text)).toThrow('old version of Daylio');
  });

  test.each(['', 'name,amount\nRent,900', '{"format":"json"}'])('rejects the file %j', (text) => {
    expect(() => parseDaylioCsv(text)).toThrow('isn’t a Daylio CSV export');
  });
});

describe('a file saved again by a spreadsheet', () => {
  const table = Papa.parse(EXPORT_TEXT.trim()).data;
  const [header, ...rows] = table;

  test.each([
    ['semicolons', Papa.unparse(table, { delimiter: ';' })],
    ['tabs', Papa.unparse(table, { delimiter: '\t' })],
    ['quotes around every field', Papa.unparse(table, { quotes: true })],
    ['CRLF line endings', EXPORT_TEXT.replaceAll('\n', '\r\n')],
    ['blank rows', EXPORT_TEXT.replaceAll('\n', '\n\n,,,,,,,,\n')],
    ['an uppercase header', Papa.unparse([header.map((name) => name.toUpperCase()), ...rows])],
    ['a title row', Papa.unparse([['My moods'], [], ...table])],
    ['reordered columns', Papa.unparse(table.map((fields) => [...fields].reverse()))],
    ['a delimiter after each row', EXPORT_TEXT.replaceAll('"\n', '",\n')],
    ['empty trailing columns', Papa.unparse(table.map((fields) => [...fields, '', '']))],
  ])('gives the same entries with %s', (_, text) => {
    expect(parseDaylioCsv(text).entries).toEqual(parseDaylioCsv(EXPORT_TEXT).entries);
  });

  test.each([
    [['04/05/2024', '14/05/2024']],
    [['5/4/2024', '5/14/2024']],
    [['5/4/24', '5/14/24']],
    [['4 May 2024', '"May 14, 2024"']],
    [['04.05.2024', '14.05.2024']],
    [['2024/5/4', '2024-05-14 00:00:00']],
  ])('reads the dates %j', (dates) => {
    expect(parseDates(...dates)).toEqual(['2024-05-04', '2024-05-14']);
  });

  test.each([
    [['04/05/2024']],
    [['14/05/2024', '05/14/2024']],
    [['14/05/24']],
    [['45426', '45427', '2024-02-30']],
  ])('rejects the ambiguous dates %j', (dates) => {
    expect(() => parseDates(...dates)).toThrow(`ambiguous: “${dates[0]}”`);
  });
});

describe('times', () => {
  test.each([
    ['7:05', '07:05'],
    ['00:00', '00:00'],
    ['21:05:59', '21:05'],
    ['21.05', '21:05'],
    ['21 h 05', '21:05'],
    ['12:05 am', '00:05'],
    ['12:05 PM', '12:05'],
    ['9:05\u202fPM', '21:05'],
    ['9:05\u00a0p.\u00a0m.', '21:05'],
    ['9:05:00 a.m.', '09:05'],
    ['9:05 nachm.', '21:05'],
    ['ÖS 9:05', '21:05'],
    ['오후 9:05', '21:05'],
    ['午後0:05', '12:05'],
    ['\u200f٩:٠٥ م', '21:05'],
    ['۲۱:۰۵', '21:05'],
  ])('reads %j as %s', (time, expectedTime) => {
    expect(parseEntry({ time }).localTime).toBe(expectedTime);
  });
});

describe('skipped rows', () => {
  test.each([
    [{ date: '2023-02-29' }, '“2023-02-29” isn’t a valid date.'],
    [{ date: '2024-13-01' }, '“2024-13-01” isn’t a valid date.'],
    [{ date: 'May 2024' }, '“May 2024” isn’t a valid date.'],
    [{ date: '' }, 'It has no date.'],
    [{ time: '25:00' }, '“25:00” isn’t a valid time.'],
    [{ time: '9:60' }, '“9:60” isn’t a valid time.'],
    [{ time: '13:05 am' }, '“13:05 am” isn’t a valid time.'],
    [{ time: '9:05 later' }, '“9:05 later” isn’t a valid time.'],
    [{ mood: ' ' }, 'It has no mood.'],
  ])('reports %j', (row, reason) => {
    expect(parseRows({}, '', row).skippedRows).toEqual([{ rowNumber: 4, reason }]);
  });

  test('reports a last row that is cut off', () => {
    const text = createDaylioCsv({}, { note: 'It went on and on' }).slice(0, -5);
    expect(parseDaylioCsv(text).skippedRows).toEqual([
      { rowNumber: 3, reason: expect.stringContaining('cut off') },
    ]);
  });
});

describe('activities', () => {
  test.each([
    ['run  | Run | 🎨 art ', ['run', '🎨 art']],
    ['salt, pepper | a|b', ['salt, pepper', 'a|b']],
    [' | nap |', ['nap']],
    ['a very long name for one activity', ['a very long name for one activity']],
  ])('splits %j', (activities, expectedNames) => {
    expect(parseEntry({ activities }).tagNames).toEqual(expectedNames);
  });
});

describe('notes', () => {
  test.each([
    ['one<br>two<BR/><br />three', 'one\ntwo\n\nthree'],
    ['one\ntwo', 'one\ntwo'],
    ['<b>a</b> <i>b</i> <span style="color: red">c</span>', 'a b c'],
    ['<p>one</p><p>two</p>', 'one\ntwo'],
    ['To do<ul><li>a</li><li>b</li></ul>Later', 'To do\n• a\n• b\nLater'],
    ['<ol><li>a</li><li>b</li></ol>', '1. a\n2. b'],
    ['<a href="https://example.com">this</a>', 'this (https://example.com)'],
    ['a&nbsp;&amp; b &#128512; &lt;b&gt;', 'a & b 😀 <b>'],
    ['I <3 R&D <sigh> a <b and c> d &notes', 'I <3 R&D <sigh> a <b and c> d &notes'],
  ])('converts %j', (note, expectedNote) => {
    expect(parseEntry({ note }).note).toBe(expectedNote);
  });

  test('keeps a quoted line that looks like a row inside its note', () => {
    const note = `Copied:\n${formatDaylioRow()}`;
    expect(parseRows({ note }).entries).toMatchObject([{ note }]);
  });

  test.each(['She said "hi" to me', 'She said "hi"', '"Hi", she said', 'He is 6\' 2"', 'a "b"\nc'])(
    'keeps the unescaped quotes of %j and the next row',
    (note) => {
      const { entries } = parseRows(`${RAW_ROW_START},meh,"","","${note}"`, { note: 'Next' });
      expect(entries.map((entry) => entry.note)).toEqual([note, 'Next']);
    },
  );
});

test('keeps an unquoted comma in a mood label', () => {
  expect(parseEntry(`${RAW_ROW_START},tired, but fine,"nap","",""`)).toMatchObject({
    moodLabel: 'tired, but fine',
    tagNames: ['nap'],
  });
});

test('a header without rows gives no entries', () => {
  expect(parseDaylioCsv(DAYLIO_HEADER)).toEqual({ entries: [], skippedRows: [] });
});

test('every row becomes an entry or a skipped row', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a "\n,;|<>&é😀') });
  const row = fc.record({
    date: fc.constantFrom('2024-05-14', '2024-02-30', 'yesterday'),
    time: fc.constantFrom('21:05', '9:05 pm', 'noon'),
    activities: text,
    title: text,
    note: text,
  });
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const { entries, skippedRows } = parseRows(...rows);
      expect(entries.length + skippedRows.length).toBe(rows.length);
    }),
    { seed: 7 },
  );
});
