const { openPreview, pressControl } = require('./preview');

function getMessageInput(page) {
  return page.getByLabel('Message your coach');
}

/** Opens the Coach screen from Today, with two weeks of sample data. */
async function openCoach(page, options) {
  await openPreview(page, { sample: 'two-weeks', ...options });
  await pressControl(page, 'Open coach');
}

async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await pressControl(page, 'Send');
}

module.exports = { getMessageInput, openCoach, sendMessage };
