const { expect, test } = require('@playwright/test');
const {
  checkScreen,
  completeOnboarding,
  getControl,
  openPreview,
  pressControl,
} = require('../support/preview');

test('Mood Entry and its sheets', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks' });
  await pressControl(page, 'Good');
  await pressControl(page, 'Calm', 'checkbox');
  await pressControl(page, 'Grateful', 'checkbox');
  await pressControl(page, 'Walk', 'checkbox');
  await checkScreen(page, 'mood-entry', { isDense: true });

  await pressControl(page, 'New tag');
  await page.getByLabel('Tag name').fill('work');
  await pressControl(page, 'Add tag');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'mood-entry-duplicate-tag');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Close');
  await checkScreen(page, 'mood-entry-discard');
});

test('Score card with a new badge', async ({ page }) => {
  await openPreview(page);
  await completeOnboarding(page);
  await pressControl(page, 'Good');
  await page.getByLabel('Gratitude 1').fill('Sun on the way home');
  await page.getByLabel('Gratitude 2').fill('Soup');
  await pressControl(page, 'Save');
  await expect(getControl(page, 'Done')).toBeVisible();
  await checkScreen(page, 'score-card', { isDense: true });
});
