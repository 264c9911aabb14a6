const { expect, test } = require('@playwright/test');
const { checkScreen, getControl, openPreview, pressControl } = require('../support/preview');

test('Library', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks' });
  await pressControl(page, 'Library', 'tab');
  await pressControl(page, 'Favorite Five-Minute Reset', 'checkbox');
  await expect(getControl(page, 'Favorite Five-Minute Reset', 'checkbox')).toBeChecked();
  await checkScreen(page, 'library', { isDense: true });

  await pressControl(page, 'Prompts', 'tab');
  await checkScreen(page, 'library-prompts');

  await pressControl(page, 'Hypnosis', 'tab');
  await pressControl(page, 'Favorites', 'checkbox');
  await checkScreen(page, 'library-empty', { isDense: true });

  await pressControl(page, 'Timer');
  await checkScreen(page, 'library-timer', { isDense: true });
});
