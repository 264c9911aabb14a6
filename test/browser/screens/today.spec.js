const { expect, test } = require('@playwright/test');
const { checkScreen, completeOnboarding, getControl, openPreview } = require('../support/preview');

test('onboarding and the first Today', async ({ page }) => {
  await openPreview(page);
  await expect(getControl(page, 'Continue')).toBeVisible();
  await checkScreen(page, 'onboarding', { isDense: true });
  await completeOnboarding(page, 'Sleep');
  await checkScreen(page, 'today-new');
});

test('Today with a history', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks' });
  await expect(getControl(page, 'Reset')).toBeVisible();
  await checkScreen(page, 'today', { isDense: true });
});
