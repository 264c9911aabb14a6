const { expect, test } = require('@playwright/test');
const { downloadBackup, fillPassphrase, getFixturePath, pickFile } = require('../support/files');
const { checkScreen, getControl, openPreview, pressControl } = require('../support/preview');

const PASSPHRASE = 'still water runs deep';

async function openFromProfile(page, label) {
  await openPreview(page, { sample: 'three-months' });
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, label);
}

function chooseFace(page, moodLabel, faceName) {
  return pressControl(page.getByLabel(`Face for ${moodLabel}`), faceName, 'radio');
}

test('Back up', async ({ page }) => {
  await openFromProfile(page, 'Back up');
  await checkScreen(page, 'backup', { isDense: true });
  await pressControl(page, 'Create backup');
  await checkScreen(page, 'backup-invalid', { isDense: true });
  await pressControl(page, 'Protect with a passphrase', 'switch');
  await checkScreen(page, 'backup-unencrypted');
  await pressControl(page, 'Protect with a passphrase', 'switch');
  await downloadBackup(page, PASSPHRASE);
  await expect(page.getByText('Your backup is ready')).toBeVisible();
  await checkScreen(page, 'backup-done');
});

test('Restore', async ({ page }) => {
  await openFromProfile(page, 'Restore from a backup');
  await checkScreen(page, 'restore');
  await pickFile(page, 'Choose backup', getFixturePath('daylio/export.csv'));
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'restore-foreign-file');
  await pickFile(page, 'Choose backup', getFixturePath('version1/encrypted.stillmere'));
  await fillPassphrase(page, 'wrong');
  await pressControl(page, 'Open backup');
  await expect(page.getByText(/not the passphrase/)).toBeVisible();
  await checkScreen(page, 'restore-passphrase');
  await fillPassphrase(page, PASSPHRASE);
  await pressControl(page, 'Open backup');
  await expect(getControl(page, 'Restore backup')).toBeVisible();
  await checkScreen(page, 'restore-preview', { isDense: true });
  await pressControl(page, 'Restore backup');
  await expect(getControl(page, 'Done')).toBeVisible();
  await checkScreen(page, 'restore-done');
});

test('Daylio import', async ({ page }) => {
  await openFromProfile(page, 'Import from Daylio');
  await checkScreen(page, 'daylio');
  await pickFile(page, 'Choose CSV file', getFixturePath('daylio/export.csv'));
  await chooseFace(page, 'cozy', 'Good');
  await checkScreen(page, 'daylio-mapping', { isDense: true });
  await chooseFace(page, 'frazzled', 'Low');
  await pressControl(page, 'Continue');
  await checkScreen(page, 'daylio-preview', { isDense: true });
  await pressControl(page, 'Import 5 entries');
  await expect(getControl(page, 'Open Journal')).toBeVisible();
  await checkScreen(page, 'daylio-done');
});

test('progress', async ({ page }) => {
  await openFromProfile(page, 'Back up');
  // Encryption that never settles keeps the progress screen open.
  await page.evaluate(() => {
    crypto.subtle.encrypt = () => new Promise(() => {});
  });
  await fillPassphrase(page, PASSPHRASE);
  await fillPassphrase(page, PASSPHRASE, 'Repeat passphrase');
  await pressControl(page, 'Create backup');
  await expect(page.getByRole('progressbar', { name: 'Making your backup' })).toBeVisible();
  await checkScreen(page, 'backup-progress');
});
