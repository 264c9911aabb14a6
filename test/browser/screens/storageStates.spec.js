const { expect, test } = require('@playwright/test');
const { checkScreen, getControl, openPreview, pressControl } = require('../support/preview');

/** sql matches a statement that the screen loads its data with. */
const LOADING_SCREENS = [
  { name: 'journal', sql: 'sort_date', control: ['Journal', 'tab'] },
  { name: 'insights', sql: 'AS firstDate', control: ['Insights', 'tab'] },
  { name: 'mood-entry', sql: 'FROM drafts', control: ['Log mood'] },
  { name: 'coach', sql: 'FROM chat_messages', control: ['Open coach'] },
];

for (const { name, sql, control } of LOADING_SCREENS) {
  test(`${name} while loading`, async ({ page }) => {
    await openPreview(page, { sample: 'two-weeks', stallSql: sql });
    await pressControl(page, ...control);
    await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
    await checkScreen(page, `${name}-loading`);
  });

  test(`${name} after a failed load`, async ({ page }) => {
    await openPreview(page, { sample: 'two-weeks', failSql: sql });
    await pressControl(page, ...control);
    await expect(getControl(page, 'Try again')).toBeVisible();
    await checkScreen(page, `${name}-error`);
  });
}

test('Today after a failed load', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks', failSql: 'SELECT DISTINCT local_date' });
  await expect(getControl(page, 'Try again')).toBeVisible();
  await checkScreen(page, 'today-error');
});

test('a mood that could not be saved', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks', failSql: 'INSERT INTO mood_entries' });
  await pressControl(page, 'Good');
  await pressControl(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'mood-entry-save-error');
});

test('a journal entry that could not be saved', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks', failSql: 'INSERT INTO journal_entries' });
  await pressControl(page, 'Journal', 'tab');
  await pressControl(page, 'Write');
  await page.getByLabel('Entry text').fill('Not much to report, and that is fine.');
  await pressControl(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'editor-save-error');
});

test('storage error at launch', async ({ page }) => {
  await openPreview(page, { failSql: 'user_version' });
  await expect(getControl(page, 'Try again')).toBeVisible();
  await checkScreen(page, 'storage-error');
});
