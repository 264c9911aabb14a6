const { expect, test } = require('@playwright/test');
const SESSIONS = require('../../../frontend/content/sessions.json');
const { getControl, openPreview, pressControl } = require('../support/preview');

const SESSION = SESSIONS.find((session) => session.kind === 'subliminal');

/** Returns the state of the media elements that have been started: the music, then the voice. */
function readLayers(page) {
  return page.evaluate(() =>
    [...globalThis.startedElements].map(({ paused, volume, currentTime }) => ({
      paused,
      volume,
      currentTime,
    })),
  );
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    const { prototype } = globalThis.HTMLMediaElement;
    const { play } = prototype;
    globalThis.startedElements = new Set();
    prototype.play = function recordAndPlay() {
      globalThis.startedElements.add(this);
      return play.call(this);
    };
  });
  await openPreview(page, { sample: 'two-weeks' });
  await pressControl(page, 'Library', 'tab');
  await pressControl(page, 'Subliminal', 'tab');
  await pressControl(page, SESSION.title);
  await expect.poll(() => readLayers(page)).toMatchObject([{ paused: false }, { paused: false }]);
});

test('acceptance check 11: dragging the voice slider past its end stops at 15%', async ({
  page,
}) => {
  await getControl(page, 'Voice level', 'slider').hover();
  const { y, height } = await getControl(page, 'Voice level', 'slider').boundingBox();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('15%', { exact: true })).toBeVisible();
  expect(await readLayers(page)).toMatchObject([{ volume: 1 }, { volume: 0.15 }]);
});

test('the voice follows a seek', async ({ page }) => {
  await pressControl(page, 'Forward 15 seconds');
  await expect
    .poll(async () => {
      const [music, voice] = await readLayers(page);
      return Math.abs(music.currentTime - voice.currentTime);
    })
    .toBeLessThan(1);
});

test('rule 9: an interruption of the music pauses both layers', async ({ page }) => {
  await page.evaluate(() => [...globalThis.startedElements][0].pause());
  await expect(getControl(page, 'Play')).toBeVisible();
  expect(await readLayers(page)).toMatchObject([{ paused: true }, { paused: true }]);
});
