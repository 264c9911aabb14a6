const { expect, test } = require('@playwright/test');
const { getMessageInput, openCoach, sendMessage } = require('../support/coach');
const { checkScreen, getControl, pressControl } = require('../support/preview');

const MESSAGE = 'I keep replaying today’s meeting and can’t switch off.';

test('the first visit, a conversation and offline', async ({ page }) => {
  await openCoach(page, { coach: 'reply' });
  await expect(page.getByText('What each message sends')).toBeVisible();
  await checkScreen(page, 'coach-new', { isDense: true });

  await sendMessage(page, MESSAGE);
  await expect(page.getByText(/That sounds tiring/)).toBeVisible();
  await getMessageInput(page).blur();
  await checkScreen(page, 'coach', { isDense: true });

  await pressControl(page, 'Your journal is never sent to the coach.');
  await checkScreen(page, 'coach-privacy');
  await pressControl(page, 'Done');

  await page.context().setOffline(true);
  await expect(page.getByText(/The coach needs a connection/)).toBeVisible();
  await checkScreen(page, 'coach-offline');
});

test('waiting for a reply', async ({ page }) => {
  await openCoach(page, { coach: 'slow' });
  await sendMessage(page, MESSAGE);
  await expect(page.getByLabel('Coach is typing')).toBeVisible();
  await checkScreen(page, 'coach-typing');
});

test('a failed message and a draft that is too long', async ({ page }) => {
  await openCoach(page, { coach: 'fail' });
  await sendMessage(page, MESSAGE);
  await expect(getControl(page, 'Retry')).toBeEnabled();
  await getMessageInput(page).fill(`${MESSAGE} `.repeat(38));
  await checkScreen(page, 'coach-failed');
});

test('the crisis notice at the daily limit, and the help sheet', async ({ page }) => {
  await openCoach(page, { coach: 'limit' });
  await sendMessage(page, 'I don’t want to be here anymore.');
  await expect(page.getByText('Daily coach limit reached')).toBeVisible();
  await checkScreen(page, 'coach-crisis', { isDense: true });
  await pressControl(page, 'Get help now');
  await checkScreen(page, 'coach-help', { isDense: true });
});

test('a build without a relay address', async ({ page }) => {
  await openCoach(page, { relay: '' });
  await expect(page.getByText(/isn’t available in this version/)).toBeVisible();
  await checkScreen(page, 'coach-unavailable');
});
