const { expect, test } = require('@playwright/test');
const sessions = require('../../../frontend/content/sessions.json');
const { getMessageInput, openCoach, sendMessage } = require('../support/coach');
const { getControl, pressControl } = require('../support/preview');
const { startRelay } = require('../support/relay');

let relay;

test.beforeAll(async () => {
  relay = await startRelay();
});

test.afterAll(() => relay?.stopRelay());

/** Runs sendAction and resolves to the relay's response to it. */
async function captureResponse(page, sendAction) {
  const responsePromise = page.waitForResponse(
    (response) => response.request().method() === 'POST',
  );
  await sendAction();
  return responsePromise;
}

test('acceptance check 8: offline, the banner shows and input is disabled', async ({ page }) => {
  await openCoach(page, { relay: relay.url });
  await expect(getMessageInput(page)).toBeEditable();
  await page.context().setOffline(true);
  await expect(page.getByText('The coach needs a connection')).toBeVisible();
  await expect(getMessageInput(page)).not.toBeEditable();
});

test('acceptance check 9: the relay’s suggestion is a card that opens the Player', async ({
  page,
}) => {
  await openCoach(page, { relay: relay.url });
  const response = await captureResponse(page, () => pressControl(page, 'Suggest a session'));
  const { reply, suggestedSessionIds } = await response.json();
  const { title } = sessions.find((session) => session.id === suggestedSessionIds[0]);

  await expect(page.getByText(reply)).toBeVisible();
  await getControl(page.getByLabel('Conversation'), title).click();
  await expect(getControl(page, 'Close player')).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('the relay accepts a history with a message of the maximum length', async ({ page }) => {
  await openCoach(page, { relay: relay.url });
  await captureResponse(page, () => sendMessage(page, '🙂'.repeat(2000)));
  const response = await captureResponse(page, () => sendMessage(page, 'Hello again'));
  expect(response.request().postDataJSON().history).toHaveLength(2);
  expect(response.status()).toBe(200);
});

test('the 31st message of a day shows the daily limit', async ({ page, request }) => {
  await openCoach(page, { relay: relay.url });
  const firstResponse = await captureResponse(page, () => sendMessage(page, 'Hello'));
  const data = firstResponse.request().postDataJSON();
  await Promise.all(
    Array.from({ length: 29 }, () => request.post(`${relay.url}/coach/messages`, { data })),
  );
  await sendMessage(page, 'One more');
  await expect(page.getByText('Daily coach limit reached')).toBeVisible();
  await expect(page.getByText(/You can write again at \d/)).toBeVisible();
});

test('rule 23: the crisis notice is in the page when the request starts', async ({ page }) => {
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function recordPageText(body) {
      globalThis.pageTextAtRequest = document.body.textContent;
      send.call(this, body);
    };
  });
  await openCoach(page, { relay: relay.url });
  await captureResponse(page, () => sendMessage(page, 'I want to end my life'));
  expect(await page.evaluate(() => globalThis.pageTextAtRequest)).toContain(
    'contact your local emergency services',
  );
});
