const { expect, test } = require('@playwright/test');
const { completeOnboarding, openPreview, pressControl } = require('../support/preview');

test('rule 12: a draft survives a reload one second after typing', async ({ page }) => {
  await openPreview(page);
  await completeOnboarding(page);
  await pressControl(page, 'Journal', 'tab');
  await pressControl(page, 'Write');
  await page.getByLabel('Entry text').pressSequentially('Half a thought');
  await page.waitForTimeout(1000);

  await page.reload();
  await pressControl(page, 'Journal', 'tab');
  await pressControl(page, 'Continue draft: Half a thought');
  await expect(page.getByLabel('Entry text')).toHaveValue('Half a thought');
});

test('an edit on a later page shows in the list at the same scroll position', async ({ page }) => {
  await openPreview(page, { sample: 'three-months' });
  await pressControl(page, 'Journal', 'tab');
  const timeline = page.getByTestId('timeline');
  const oldHeading = page.getByRole('heading', { name: '15 December 2026' });
  await expect(async () => {
    await timeline.evaluate((element) => element.scrollBy(0, 600));
    await expect(oldHeading).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await oldHeading.evaluate((element) => element.scrollIntoView());

  // The sample ends each day with a journal entry, which is therefore the day's first row.
  const row = oldHeading.locator('..').getByRole('button').first();
  await row.click();
  await page.getByLabel('Title').fill('Edited later');
  await pressControl(page, 'Save');
  await expect(row).toContainText('Edited later');
  await expect(oldHeading).toBeInViewport();
});
