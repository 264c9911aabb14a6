const fs = require('node:fs');
const path = require('node:path');

/** Returns CHROMIUM_PATH, or else the first Chromium or Chrome executable on PATH. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('No Chromium executable on PATH. Set CHROMIUM_PATH to its location.');
  }
  return executablePath;
}

module.exports = { findChromium };
