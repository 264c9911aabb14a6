const { expect, test } = require('@playwright/test');
const { checkScreen, getControl, openPreview, pressControl } = require('../support/preview');

async function openProfile(page, options) {
  await openPreview(page, { sample: 'two-weeks', ...options });
  await pressControl(page, 'Profile', 'tab');
}

test('widget help', async ({ page }) => {
  await openProfile(page);
  await pressControl(page, 'Widgets');
  await expect(page.getByText('Add a widget')).toBeVisible();
  await checkScreen(page, 'widget-help', { isDense: true });
});

test('Health and the reminder turned on', async ({ page }) => {
  await openProfile(page);
  await pressControl(page, 'Sync with Apple Health', 'switch');
  await pressControl(page, 'Daily reminder', 'switch');
  await expect(getControl(page, 'Reminder time')).toBeVisible();
  await checkScreen(page, 'profile-permissions-granted');
  await pressControl(page, 'Reminder time');
  await expect(getControl(page, 'Set time')).toBeVisible();
  await checkScreen(page, 'reminder-time');
});

test('Health and notifications denied', async ({ page }) => {
  await openProfile(page, { health: 'denied', notifications: 'denied' });
  await pressControl(page, 'Daily reminder', 'switch');
  await pressControl(page, 'Sync with Apple Health', 'switch');
  await expect(page.getByText('Allow access in Settings → Health')).toBeVisible();
  await checkScreen(page, 'profile-permissions-denied', { isDense: true });
});
