const { expect, test } = require('@playwright/test');
const { completeOnboarding, getControl, openPreview, pressControl } = require('../support/preview');

async function readElapsedSec(page) {
  const progressBar = getControl(page, 'Session progress', 'progressbar');
  return Number(await progressBar.getAttribute('aria-valuenow'));
}

test('the daily loop works offline with real audio and survives a restart', async ({
  page,
  context,
}) => {
  await openPreview(page);
  await expect(getControl(page, 'Continue')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await completeOnboarding(page);
  await pressControl(page, 'Reset');
  await expect.poll(() => readElapsedSec(page), { timeout: 90_000 }).toBeGreaterThan(62);

  // The skipped minutes must not be counted.
  await pressControl(page, 'Pause');
  while ((await readElapsedSec(page)) < 295) await pressControl(page, 'Forward 15 seconds');
  await pressControl(page, 'Play');

  const completionSheet = page.getByRole('dialog');
  await expect(completionSheet.getByLabel('1 mindful minute')).toBeVisible();
  await expect(completionSheet.getByText('First session')).toBeVisible();
  await completionSheet.getByRole('button', { name: 'Log mood' }).click();

  await pressControl(page, 'Good', 'radio');
  await page.getByLabel('Gratitude 1').fill('A quiet minute');
  await page.getByLabel('Gratitude 2').fill('Tea');
  await pressControl(page, 'Save');
  await expect(page.getByRole('dialog').getByText('80', { exact: true })).toBeVisible();
  await pressControl(page, 'Done');
  await expect(getControl(page, '1 minute today', 'group')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(getControl(page, '1 day streak', 'group')).toBeVisible();
  await expect(getControl(page, '1 minute today', 'group')).toBeVisible();
  await pressControl(page, 'Journal', 'tab');
  await expect(page.getByText('80', { exact: true })).toBeVisible();
});
