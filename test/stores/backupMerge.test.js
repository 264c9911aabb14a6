import { listJournalDrafts } from '../../frontend/database/draftRepository';
import { deleteMoodEntry } from '../../frontend/database/moodRepository';
import { deleteTag } from '../../frontend/database/tagRepository';
import { readHistory } from '../support/history';
import {
  createJournalEntry,
  createMoodEntry,
  createSessionLog,
  createTag,
  failStatements,
  readTable,
} from '../support/records';
import { createBackupFile, createPhone, restoreFile } from '../support/transfers';

beforeEach(() => jest.useRealTimers());

const editEntry = (entry, changes) => ({ ...entry, ...changes, updatedAt: entry.updatedAt + 1 });

/** Restores a backup of backupRecords onto a phone that holds phoneRecords. */
async function mergeRecords(backupRecords, phoneRecords) {
  const phone = await createPhone(phoneRecords);
  const result = await restoreFile(phone, await createBackupFile(await createPhone(backupRecords)));
  return { phone, result, ...(await readHistory(phone.connection)) };
}

/** Backs up records, lets deleteRecord change the phone, and restores the backup. */
async function restoreAfterDeletion(records, deleteRecord) {
  const phone = await createPhone(records);
  const file = await createBackupFile(phone);
  await deleteRecord(phone.connection);
  await restoreFile(phone, file);
  return { phone, ...(await readHistory(phone.connection)) };
}

describe.each([
  ['moodEntries', createMoodEntry({ note: 'Old', healthSynced: true }), { note: 'New' }],
  ['journalEntries', createJournalEntry({ body: 'Old' }), { body: 'New' }],
])('%s', (collection, entry, changes) => {
  const oldRecords = { [collection]: [entry] };
  const newRecords = { [collection]: [editEntry(entry, changes)] };

  test('a newer edit in the backup wins', async () => {
    expect(await mergeRecords(newRecords, oldRecords)).toMatchObject(newRecords);
  });

  test('a newer edit on the phone wins', async () => {
    expect(await mergeRecords(oldRecords, newRecords)).toMatchObject(newRecords);
  });

  test('an entry that is only on the phone stays', async () => {
    expect(await mergeRecords({}, oldRecords)).toMatchObject(oldRecords);
  });

  test('the result counts a replaced entry as updated, not added', async () => {
    const { result } = await mergeRecords(newRecords, oldRecords);
    expect(result).toMatchObject({ addedCounts: { [collection]: 0 }, updatedEntryCount: 1 });
  });
});

describe('tags', () => {
  const tag = createTag('Été');
  const records = { tags: [tag], moodEntries: [createMoodEntry({ tagIds: [tag.id] })] };

  test('equal names merge', async () => {
    const phoneTag = createTag('été');
    expect(await mergeRecords(records, { tags: [phoneTag] })).toMatchObject({
      tags: [phoneTag],
      moodEntries: [{ tagIds: [phoneTag.id] }],
    });
  });

  test('a tag that was renamed on the phone keeps its new name', async () => {
    const tags = [{ ...tag, name: 'Summer' }];
    expect((await mergeRecords(records, { tags })).tags).toEqual(tags);
  });

  test('a deleted tag returns to its entries', async () => {
    const history = await restoreAfterDeletion(records, (connection) =>
      deleteTag(connection, tag.id),
    );
    expect(history.moodEntries[0].tagIds).toEqual([tag.id]);
  });
});

describe('links between journal and mood entries', () => {
  const mood = createMoodEntry();
  const moodEntries = [mood];
  const first = createJournalEntry({ id: 'a', moodEntryId: mood.id });
  const second = createJournalEntry({ id: 'b', moodEntryId: mood.id });
  const listLinks = ({ journalEntries }) => journalEntries.map((entry) => entry.moodEntryId);
  const deleteMood = (connection) => deleteMoodEntry(connection, mood.id);

  test('a mood that is linked on the phone keeps its link', async () => {
    const history = await mergeRecords(
      { moodEntries, journalEntries: [first] },
      { moodEntries, journalEntries: [second] },
    );
    expect(listLinks(history)).toEqual([null, mood.id]);
  });

  test('a link moves when a newer edit released it', async () => {
    const history = await mergeRecords(
      { moodEntries, journalEntries: [first, editEntry(second, { moodEntryId: null })] },
      { moodEntries, journalEntries: [second] },
    );
    expect(listLinks(history)).toEqual([mood.id, null]);
  });

  test('a link that a newer edit on the phone removed stays removed', async () => {
    const history = await mergeRecords(
      { moodEntries, journalEntries: [first] },
      { moodEntries, journalEntries: [editEntry(first, { moodEntryId: null })] },
    );
    expect(listLinks(history)).toEqual([null]);
  });

  test('a deleted mood returns to its journal entry', async () => {
    const history = await restoreAfterDeletion(
      { moodEntries, journalEntries: [first] },
      deleteMood,
    );
    expect(listLinks(history)).toEqual([mood.id]);
  });

  test('a deleted mood that returns keeps its Health sample', async () => {
    const { phone } = await restoreAfterDeletion({ moodEntries }, deleteMood);
    expect(await readTable(phone.connection, 'health_deletions')).toEqual([]);
  });
});

test('rule 24: restored history is not written to Health', async () => {
  const records = { moodEntries: [createMoodEntry()], sessionLogs: [createSessionLog()] };
  expect(await mergeRecords(records)).toMatchObject({
    moodEntries: [{ healthSynced: true }],
    sessionLogs: [{ healthSynced: true }],
  });
});

test('a pending Health update stays pending when the backup has a newer edit', async () => {
  const entry = createMoodEntry({ healthSynced: false });
  const { moodEntries } = await mergeRecords(
    { moodEntries: [editEntry(entry, { note: 'New' })] },
    { moodEntries: [entry] },
  );
  expect(moodEntries).toMatchObject([{ note: 'New', healthSynced: false }]);
});

test('rule 22: a message that was pending in the backup becomes failed', async () => {
  const message = { id: 'm', role: 'user', text: 'Hi', createdAt: 1, suggestedSessionIds: [] };
  const source = await createPhone({ chatMessages: [{ ...message, status: 'sent' }] });
  await source.connection.runAsync("UPDATE chat_messages SET status = 'pending'");
  const phone = await createPhone();
  await restoreFile(phone, await createBackupFile(source));
  expect((await readHistory(phone.connection)).chatMessages).toEqual([
    { ...message, status: 'failed' },
  ]);
});

test('a favorite that is on both phones is stored once', async () => {
  const favorite = { id: 'a', targetType: 'session', targetId: 'five-minute-reset', createdAt: 1 };
  const history = await mergeRecords(
    { favorites: [{ ...favorite, id: 'b' }] },
    { favorites: [favorite] },
  );
  expect(history.favorites).toEqual([favorite]);
});

test('the merged history unlocks the badges that it earns', async () => {
  const createRecords = () => ({
    journalEntries: Array.from({ length: 5 }, () => createJournalEntry()),
  });
  const { badges } = await mergeRecords(createRecords(), createRecords());
  expect(badges).toMatchObject([{ code: 'journal_10' }]);
});

test('the settings of an onboarded phone do not change', async () => {
  const settings = { focus: 'sleep', healthSync: true, reminderTime: '08:00', appLock: true };
  const file = await createBackupFile(await createPhone({ settings }));
  const phone = await createPhone();
  const expectedSettings = await readTable(phone.connection, 'settings');
  await restoreFile(phone, file);
  expect(await readTable(phone.connection, 'settings')).toEqual(expectedSettings);
});

test('a failed write changes nothing', async () => {
  const records = { tags: [createTag('Walk')], journalEntries: [createJournalEntry()] };
  const file = await createBackupFile(await createPhone(records));
  const phone = await createPhone();
  failStatements(phone.connection, /INTO journal_entries/);
  await expect(restoreFile(phone, file)).rejects.toThrow('disk I/O error');
  expect((await readHistory(phone.connection)).tags).toEqual([]);
});

test('a renamed tag stays distinct from the tag that took its old name', async () => {
  const tag = createTag('Work');
  const { tags } = await mergeRecords(
    { tags: [createTag('Work'), { ...tag, name: 'Old job' }] },
    { tags: [tag] },
  );
  expect(tags.map(({ name }) => name).sort()).toEqual(['Old job', 'Work']);
});

async function typeInEditor({ stores }, journalEntryId, body) {
  const formStore = await stores.journalEditor.getState().openEditor({ journalEntryId });
  formStore.getState().updateForm({ body });
  return formStore.getState();
}

test('an edit made after the clock was set back wins over the backup', async () => {
  const entry = createJournalEntry({ localTime: '19:30' });
  const phone = await createPhone({ journalEntries: [entry] });
  const file = await createBackupFile(phone);
  phone.clock.setTime('2027-01-11T18:00:00Z');
  await (await typeInEditor(phone, entry.id, 'Newer')).saveEntry();
  await restoreFile(phone, file);
  expect(await readTable(phone.connection, 'journal_entries')).toMatchObject([{ body: 'Newer' }]);
});

test('a draft of an entry that the backup updates becomes a draft of a new entry', async () => {
  const entry = createJournalEntry();
  const phone = await createPhone({ journalEntries: [entry] });
  await (await typeInEditor(phone, entry.id, 'Unsaved')).keepDraft();
  const otherPhone = await createPhone({ journalEntries: [editEntry(entry, { body: 'Newer' })] });
  await restoreFile(phone, await createBackupFile(otherPhone));
  expect(await listJournalDrafts(phone.connection)).toMatchObject([
    { preview: 'Unsaved', isEdit: false },
  ]);
});
