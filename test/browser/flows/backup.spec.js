const { expect, test } = require('@playwright/test');
const { downloadBackup, fillPassphrase, pickFile } = require('../support/files');
const { getControl, openPreview, pressControl } = require('../support/preview');

const PASSPHRASE = 'still water runs deep';

async function backUpFromProfile(page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Back up');
  const file = await downloadBackup(page, PASSPHRASE);
  await expect(page.getByText('In this backup')).toBeVisible();
  const counts = await page.getByRole('group', { name: /: [\d,]+$/ }).allInnerTexts();
  await pressControl(page, 'Done');
  return { file, counts };
}

test('three months survive backup, delete all and a restore from onboarding', async ({ page }) => {
  await openPreview(page, { sample: 'three-months' });
  const { file, counts } = await backUpFromProfile(page);
  expect(counts).toHaveLength(7);

  await pressControl(page, 'Delete all my data');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Delete everything');
  await expect(page.getByText('What would help most?')).toBeVisible();

  await pressControl(page, 'Restore from a backup');
  await pickFile(page, 'Choose backup', file);
  await fillPassphrase(page, PASSPHRASE);
  await pressControl(page, 'Open backup');
  await pressControl(page, 'Restore backup');
  await expect(getControl(page, 'Reset')).toBeVisible();

  expect((await backUpFromProfile(page)).counts).toEqual(counts);
});
