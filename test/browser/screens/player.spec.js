const { expect, test } = require('@playwright/test');
const SESSIONS = require('../../../frontend/content/sessions.json');
const {
  checkScreen,
  completeOnboarding,
  getControl,
  openPreview,
  pressControl,
} = require('../support/preview');

async function openLibrary(page) {
  await openPreview(page, { sample: 'two-weeks' });
  await pressControl(page, 'Library', 'tab');
}

async function skipForward(page, stepCount) {
  for (let step = 0; step < stepCount; step += 1) await pressControl(page, 'Forward 15 seconds');
}

test('Player, transcript and a session too short to count', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks' });
  await pressControl(page, 'Reset');
  await skipForward(page, 7);
  await checkScreen(page, 'player', { isDense: true });

  await pressControl(page, 'Pause');
  await pressControl(page, 'Transcript');
  await checkScreen(page, 'player-transcript');
  await pressControl(page, 'Back to the session');

  await skipForward(page, 13);
  await pressControl(page, 'Play');
  await expect(getControl(page, 'Done')).toBeVisible();
  await checkScreen(page, 'player-short');
});

test('completion with a new badge', async ({ page }) => {
  await openPreview(page);
  await completeOnboarding(page);
  await pressControl(page, 'Reset');
  await expect(page.getByText(/^3:5[0-8]$/)).toBeVisible({ timeout: 90_000 });
  await pressControl(page, 'Close player');
  await expect(getControl(page, 'Done')).toBeVisible();
  await checkScreen(page, 'player-completion', { isDense: true });
});

for (const [kind, segmentLabel, focus] of [
  ['hypnosis', 'Hypnosis', 'sleep'],
  ['subliminal', 'Subliminal', 'confidence'],
]) {
  test(`${kind} Player`, async ({ page }) => {
    await openLibrary(page);
    await pressControl(page, segmentLabel, 'tab');
    await pressControl(
      page,
      SESSIONS.find((item) => item.kind === kind && item.focus === focus).title,
    );
    await skipForward(page, 4);
    await checkScreen(page, `player-${kind}`, { isDense: true });
  });
}

test('unguided timer', async ({ page }) => {
  await openLibrary(page);
  await pressControl(page, 'Timer');
  await pressControl(page, 'Begin');
  await skipForward(page, 4);
  await checkScreen(page, 'player-timer');
});

test('playback error', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks', audio: 'error' });
  await pressControl(page, 'Reset');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'player-error');
});
