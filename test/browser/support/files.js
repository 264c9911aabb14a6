const path = require('node:path');
const { pressControl } = require('./preview');

function getFixturePath(relativePath) {
  return path.join(__dirname, '../../fixtures', relativePath);
}

/** file is a path or {name, mimeType, buffer}. */
async function pickFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

function fillPassphrase(page, passphrase, label = 'Passphrase') {
  return page.getByLabel(label, { exact: true }).fill(passphrase);
}

/** Submits the Backup screen and resolves to the downloaded file, in the form pickFile takes. */
async function downloadBackup(page, passphrase) {
  await fillPassphrase(page, passphrase);
  await fillPassphrase(page, passphrase, 'Repeat passphrase');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Create backup'),
  ]);
  const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

module.exports = { downloadBackup, fillPassphrase, getFixturePath, pickFile };
