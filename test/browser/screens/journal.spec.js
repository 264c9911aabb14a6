const { expect, test } = require('@playwright/test');
const {
  checkScreen,
  completeOnboarding,
  getControl,
  openPreview,
  pressControl,
} = require('../support/preview');

async function openJournal(page, sample) {
  await openPreview(page, { sample });
  await pressControl(page, 'Journal', 'tab');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeAttached();
}

test('empty Journal', async ({ page }) => {
  await openPreview(page);
  await completeOnboarding(page);
  await pressControl(page, 'Journal', 'tab');
  await expect(getControl(page, 'Start writing')).toBeVisible();
  await checkScreen(page, 'journal-empty', { isDense: true });
});

test('timeline and search', async ({ page }) => {
  await openJournal(page, 'two-weeks');
  await checkScreen(page, 'journal', { isDense: true });
  await page.getByLabel('Search text and tags').fill('cafe');
  await expect(page.getByText('café', { exact: true }).first()).toBeVisible();
  await checkScreen(page, 'journal-search');
  await page.getByLabel('Search text and tags').fill('zebra');
  await expect(page.getByText('No matches')).toBeVisible();
  await checkScreen(page, 'journal-no-match');
});

test('a new entry and its draft', async ({ page }) => {
  await openJournal(page, 'two-weeks');
  await pressControl(page, 'Write');
  await expect(page.getByLabel('Entry text')).toBeVisible();
  await checkScreen(page, 'editor-new', { isDense: true });

  await pressControl(page, 'Gratitude prompt');
  await page.getByLabel('Entry text').fill('Pancakes, a slow morning, and a call from my sister.');
  await pressControl(page, 'Great', 'radio');
  await checkScreen(page, 'editor-prompt');

  await pressControl(page, 'Link a logged mood');
  await expect(getControl(page, 'Cancel')).toBeVisible();
  await checkScreen(page, 'editor-link-mood', { isDense: true });
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Close');
  await checkScreen(page, 'editor-leave');
  await pressControl(page, 'Keep draft');
  await expect(page.getByText('Continue draft')).toBeVisible();
  await checkScreen(page, 'journal-draft');
});

test('a saved entry', async ({ page }) => {
  await openJournal(page, 'two-weeks');
  await page
    .getByRole('button', { name: /^(?!Mood check-in|Edit mood).*score/ })
    .first()
    .click();
  await expect(getControl(page, 'Unlink mood')).toBeVisible();
  await checkScreen(page, 'editor-saved', { isDense: true });

  await page
    .getByLabel('Entry text')
    .fill('I keep replaying what I should have said. '.repeat(480));
  await checkScreen(page, 'editor-too-long');

  await pressControl(page, 'Delete entry');
  await checkScreen(page, 'editor-delete');
});

test('the entries of a day and of a tag', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks' });
  await pressControl(page, 'Insights', 'tab');
  await page.getByRole('button', { name: /^Saturday,? 9 January/ }).click();
  await expect(page.getByText('Mood check-in').first()).toBeVisible();
  await checkScreen(page, 'entries-day', { isDense: true });

  await pressControl(page, 'Back');
  await page.getByRole('button', { name: /^Walk[,:]/ }).click();
  await expect(page.getByText('Mood check-in').first()).toBeVisible();
  await checkScreen(page, 'entries-tag');
});

test('the badge for the tenth entry', async ({ page }) => {
  await openPreview(page);
  await completeOnboarding(page);
  await pressControl(page, 'Journal', 'tab');
  for (let entryNumber = 1; entryNumber <= 10; entryNumber += 1) {
    await pressControl(page, 'Write');
    await page.getByLabel('Entry text').fill(`Day ${entryNumber} of keeping it simple.`);
    await pressControl(page, 'Save');
  }
  await expect(page.getByText('New badge')).toBeVisible();
  await checkScreen(page, 'editor-badge');
});
