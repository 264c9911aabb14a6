const { expect, test } = require('@playwright/test');
const {
  checkScreen,
  completeOnboarding,
  getControl,
  openPreview,
  pressControl,
} = require('../support/preview');

async function openProfile(page) {
  await openPreview(page, { sample: 'two-weeks' });
  await pressControl(page, 'Profile', 'tab');
}

test('Profile and its sheets', async ({ page }) => {
  await openProfile(page);
  await checkScreen(page, 'profile', { isDense: true });
  await pressControl(page, 'Your focus');
  await checkScreen(page, 'profile-focus');
  await pressControl(page, 'Sleep', 'radio');
  await getControl(page, 'Delete all my data').scrollIntoViewIfNeeded();
  await checkScreen(page, 'profile-end');
  await pressControl(page, 'Delete all my data');
  await checkScreen(page, 'profile-delete-first');
  await pressControl(page, 'Continue');
  await checkScreen(page, 'profile-delete-final');
  await pressControl(page, 'Delete everything');
  await completeOnboarding(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Tags');
  await expect(page.getByText('No tags yet')).toBeVisible();
  await checkScreen(page, 'tags-empty');
});

test('Tags', async ({ page }) => {
  await openProfile(page);
  await pressControl(page, 'Tags');
  await checkScreen(page, 'tags');
  await pressControl(page, 'Delete Walk');
  await expect(getControl(page, 'Delete tag')).toBeVisible();
  await checkScreen(page, 'tags-delete');
});

for (const name of ['Privacy', 'About']) {
  test(name, async ({ page }) => {
    await openProfile(page);
    await pressControl(page, name);
    await checkScreen(page, name.toLowerCase());
  });
}

test('app lock', async ({ page }) => {
  await openProfile(page);
  page.once('dialog', (dialog) => dialog.accept());
  await pressControl(page, 'App lock', 'switch');
  await expect(getControl(page, 'App lock', 'switch')).toBeChecked();
  await page.reload();
  await expect(getControl(page, 'Unlock')).toBeVisible();
  await checkScreen(page, 'lock');
});
