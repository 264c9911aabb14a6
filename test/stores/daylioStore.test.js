import { deleteMoodEntry, saveMoodEntries } from '../../frontend/database/moodRepository';
import { BATCH_SIZE } from '../../frontend/stores/batches';
import { MAX_EXPORT_BYTE_COUNT } from '../../frontend/stores/daylioStore';
import { createDaylioCsv } from '../support/daylioCsv';
import { readHistory } from '../support/history';
import { createTag, failStatements } from '../support/records';
import { createBackupFile, createPhone, importDaylioFile, restoreFile } from '../support/transfers';

const LONG_NOTE = Array.from({ length: 6000 }, (_, index) => `w😀rd${index}`).join(' ');

let phone;

beforeEach(async () => {
  jest.useRealTimers();
  phone = await createPhone();
});

async function importRows(...rows) {
  await importDaylioFile(phone, createDaylioCsv(...rows));
  return readHistory(phone.connection);
}

test('a row keeps its wall-clock time and gets the instant of the current time zone', async () => {
  const { moodEntries } = await importRows({ date: '2024-07-01', time: '00:30' });
  expect(moodEntries).toMatchObject([
    { localDate: '2024-07-01', localTime: '00:30', createdAt: Date.parse('2024-06-30T23:30:00Z') },
  ]);
});

test.each([
  ['RAD', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
])('the default label %s is mood %i', async (label, mood) => {
  await importDaylioFile(phone, createDaylioCsv({ mood: label }), null);
  expect((await readHistory(phone.connection)).moodEntries).toMatchObject([{ mood }]);
});

test('the title is the first paragraph of the note', async () => {
  const { moodEntries } = await importRows({ title: 'Picnic', note: 'By the lake' });
  expect(moodEntries[0].note).toBe('Picnic\n\nBy the lake');
});

test('rule 24: imported moods are not written to Health', async () => {
  expect((await importRows({})).moodEntries[0].healthSynced).toBe(true);
});

test('an activity joins the tag of the same name', async () => {
  const tag = createTag('Été');
  phone = await createPhone({ tags: [tag] });
  const history = await importRows({ activities: 'été' });
  expect(history).toMatchObject({ tags: [tag], moodEntries: [{ tagIds: [tag.id] }] });
});

test('long activities get distinct tags', async () => {
  const { tags } = await importRows({
    activities: 'volunteering at the animal shelter | volunteering at the animal clinic',
  });
  expect(tags.map((tag) => tag.name).sort()).toEqual([
    'volunteering at the ani…',
    'volunteering at the a… 2',
  ]);
});

test('a long activity is kept in full in the note', async () => {
  const { moodEntries } = await importRows({ activities: 'volunteering at the animal shelter' });
  expect(moodEntries[0].note).toBe('Activities: volunteering at the animal shelter');
});

test('a long note continues in journal entries without losing a word', async () => {
  const { moodEntries, journalEntries } = await importRows({ note: LONG_NOTE });
  const continuation = journalEntries.map((entry) => entry.body).join('');
  expect(`${moodEntries[0].note} ${continuation}`).toBe(LONG_NOTE);
});

test('identical rows in one minute are all imported', async () => {
  expect((await importRows({}, {})).moodEntries).toHaveLength(2);
});

test('imported, duplicate and skipped rows add up to the rows of the file', async () => {
  await importRows({ time: '08:00' });
  const csv = createDaylioCsv({ time: '09:00' }, { time: '08:00' }, { time: 'never' });
  const plan = await importDaylioFile(phone, csv);
  expect([plan.newEntries.length, plan.duplicateCount, plan.skippedRows.length]).toEqual([1, 1, 1]);
});

describe('importing again adds nothing', () => {
  const csv = createDaylioCsv({ mood: 'cozy', activities: 'tea', note: 'a\nb' }, {}, {});

  let importedHistory;

  async function importAgain(content, unknownLabelMood) {
    await importDaylioFile(phone, content, unknownLabelMood);
    return readHistory(phone.connection);
  }

  beforeEach(async () => {
    importedHistory = await importAgain(csv);
  });

  test('after a time-zone change', async () => {
    phone.clock.setTimeZone('Pacific/Auckland');
    expect(await importAgain(csv)).toEqual(importedHistory);
  });

  test('with other faces for the labels', async () => {
    expect(await importAgain(csv, 5)).toEqual(importedHistory);
  });

  test('after the entries were edited', async () => {
    const edit = { note: 'Edited', mood: 1, localDate: '2020-01-01' };
    const editedEntries = importedHistory.moodEntries.map((entry) => ({ ...entry, ...edit }));
    await saveMoodEntries(phone.connection, editedEntries);
    expect((await importAgain(csv)).moodEntries).toEqual(editedEntries);
  });

  test('after a spreadsheet saved the file', async () => {
    const savedCsv = csv
      .replaceAll(',', ';')
      .replaceAll('\n', '\r\n')
      .replaceAll('2024-05-14', '14.05.2024')
      .replaceAll('21:05', '9:05:00 PM');
    expect(await importAgain(savedCsv)).toEqual(importedHistory);
  });

  test('after a mood and an activity were renamed in Daylio', async () => {
    const renamedCsv = csv.replace('cozy', 'snug').replace('tea', 'green tea');
    expect(await importAgain(renamedCsv)).toEqual(importedHistory);
  });

  test('through the backup of another phone that imported the file', async () => {
    const otherPhone = await createPhone();
    await importDaylioFile(otherPhone, csv);
    await restoreFile(phone, await createBackupFile(otherPhone));
    expect(await readHistory(phone.connection)).toEqual(importedHistory);
  });
});

test('a later export adds its new row in an already imported minute', async () => {
  await importRows({ mood: 'rad' });
  const { moodEntries } = await importRows({ mood: 'awful' }, { mood: 'rad' });
  expect(moodEntries.map((entry) => entry.mood).sort()).toEqual([1, 5]);
});

test('a note that was rewritten in Daylio is not dropped', async () => {
  await importRows({ note: 'Draft' });
  const { moodEntries } = await importRows({ note: 'Final' });
  expect(moodEntries.map((entry) => entry.note).sort()).toEqual(['Draft', 'Final']);
});

test('importing a deleted row again keeps the edits to its continuation', async () => {
  const { moodEntries } = await importRows({ note: LONG_NOTE });
  await deleteMoodEntry(phone.connection, moodEntries[0].id);
  await phone.connection.runAsync("UPDATE journal_entries SET body = 'Edited'");
  const { journalEntries } = await importRows({ note: LONG_NOTE });
  expect(journalEntries.map((entry) => entry.body)).toEqual(['Edited', 'Edited']);
});

test('a failed write imports nothing', async () => {
  failStatements(phone.connection, /INTO mood_entry_tags/);
  await expect(importRows({ activities: 'tea' })).rejects.toThrow('disk I/O error');
  expect(await readHistory(phone.connection)).toMatchObject({ tags: [], moodEntries: [] });
});

test('progress advances once per batch, for reading and then for writing', async () => {
  const values = [];
  phone.stores.daylio.subscribe(({ progress }, previous) => {
    if (progress !== previous.progress) values.push(progress);
  });
  await importRows(...Array(2 * BATCH_SIZE).fill({}));
  expect(values).toEqual([0, 0.5, 1, null, 0, 0.5, 1, null]);
});

test.each([
  ['isn’t UTF-8', Buffer.from(createDaylioCsv({ note: 'café' }), 'latin1')],
  ['too large', new Uint8Array(MAX_EXPORT_BYTE_COUNT + 1)],
  ['no entries', createDaylioCsv()],
])('rejects a file with the message "%s"', async (message, content) => {
  await expect(importDaylioFile(phone, content)).rejects.toThrow(message);
});
