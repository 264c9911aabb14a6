const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

async function emulatePhone(page, { viewport, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** Opens the preview on a Monday evening. options become its query string. */
async function openPreview(page, options = {}) {
  await emulatePhone(page, REGULAR_PHONE);
  await page.goto(`/?${new URLSearchParams({ now: '2027-01-11T19:40:00Z', ...options })}`);
}

function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

function pressControl(page, name, role) {
  return getControl(page, name, role).click();
}

async function completeOnboarding(page, focusLabel = 'Stress relief') {
  await pressControl(page, focusLabel, 'radio');
  await pressControl(page, 'Continue');
  await expect(getControl(page, 'Reset')).toBeVisible();
}

/** Layout-dependent components render a second time after they are measured. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 8; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshot(page, fileName) {
  await waitForLayout(page);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/**
 * Approximates the system's 200% text size, which a browser lacks, with AppText's limits for large
 * headings and tab labels. Resolves to a function that restores the text.
 */
async function enlargeText(page) {
  const rules = await page.evaluate(() => {
    const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')];
    return texts.flatMap((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!/Figtree|Montserrat/.test(fontFamily)) return [];
      const size = parseFloat(fontSize);
      const titleScale = size >= 20 ? 1.6 : 2;
      const scale = size >= 24 || size <= 12 ? 1.3 : titleScale;
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
        font-size: ${size * scale}px !important;
        line-height: ${parseFloat(lineHeight) * scale}px !important;
      }`;
    });
  });
  const styleTag = await page.addStyleTag({ content: rules.join('\n') });
  return () => styleTag.evaluate((element) => element.remove());
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/**
 * Saves screenshots/<name>-dark.png and -light.png, and asserts that axe-core finds no serious
 * violation in either theme. isDense adds -large-text.png, and -small.png at 320×568.
 */
async function checkScreen(page, name, { isDense = false } = {}) {
  // Chromium drops the theme's change event if a render reads the media query before it fires.
  await waitForLayout(page);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    expect.soft(await listSeriousViolations(page), `${name}-${colorScheme}`).toEqual([]);
  }
  if (isDense) {
    const restoreText = await enlargeText(page);
    await saveScreenshot(page, `${name}-large-text`);
    await restoreText();
    await emulatePhone(page, SMALL_PHONE);
    await saveScreenshot(page, `${name}-small`);
    await emulatePhone(page, REGULAR_PHONE);
  }
}

module.exports = { checkScreen, completeOnboarding, getControl, openPreview, pressControl };
