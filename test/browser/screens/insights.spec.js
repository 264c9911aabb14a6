const { expect, test } = require('@playwright/test');
const {
  checkScreen,
  completeOnboarding,
  getControl,
  openPreview,
  pressControl,
} = require('../support/preview');

const TOPICS_BY_SCREENSHOT_NAME = {
  insights: 'Mood',
  'insights-tags': 'Tags',
  'insights-sessions': 'What helps you',
  'insights-minutes': 'Mindful minutes',
  'insights-patterns': 'Practice days',
  'insights-calendar': 'Mood calendar',
  'insights-badges': 'Badges',
};

async function openInsights(page) {
  await pressControl(page, 'Insights', 'tab');
  await expect(page.getByText('Badges', { exact: true })).toBeVisible();
}

async function scrollToCard(page, topic) {
  await page.getByText(topic, { exact: true }).evaluate((element) => {
    element.style.scrollMarginTop = '20px';
    element.scrollIntoView();
  });
}

async function logMood(page, moodLabel) {
  await pressControl(page, moodLabel);
  await pressControl(page, 'Save');
  await pressControl(page, 'Done');
}

test('Insights without entries', async ({ page }) => {
  await openPreview(page);
  await completeOnboarding(page);
  await openInsights(page);
  await checkScreen(page, 'insights-empty', { isDense: true });
});

test('Insights with one mood', async ({ page }) => {
  await openPreview(page);
  await completeOnboarding(page);
  await logMood(page, 'Good');
  await openInsights(page);
  await checkScreen(page, 'insights-first-mood');
  await scrollToCard(page, 'Still to come');
  await checkScreen(page, 'insights-pending');
});

for (const [name, topic] of Object.entries(TOPICS_BY_SCREENSHOT_NAME)) {
  test(`Insights with a history: ${topic}`, async ({ page }) => {
    await openPreview(page, { sample: 'three-months' });
    await openInsights(page);
    await scrollToCard(page, topic);
    await checkScreen(page, name, { isDense: true });
  });
}

test('the sheet of a badge', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks' });
  await openInsights(page);
  await pressControl(page, 'First session, Earned');
  await checkScreen(page, 'insights-badge-sheet');
});

test('a tap on the mood chart shows the value of that day', async ({ page }) => {
  await openPreview(page, { sample: 'two-weeks' });
  await openInsights(page);
  await pressControl(page, '7 days', 'tab');
  const chart = page.getByRole('img', { name: /^Mood by day\. Tuesday/ });
  await chart.tap({ position: { x: 60, y: 80 } });
  await expect(page.getByText(/^Wednesday,? 6 January$/)).toBeVisible();
  await checkScreen(page, 'insights-tooltip', { isDense: true });
});

test('the calendar reaches back ten years', async ({ page }) => {
  await openPreview(page, { sample: 'ten-years' });
  await openInsights(page);
  await pressControl(page, 'January 2027, choose a year');
  await checkScreen(page, 'insights-year-sheet');
  await pressControl(page, '2017', 'radio');
  await expect(getControl(page, 'Previous month')).toBeDisabled();
});
