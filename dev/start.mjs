/** Starts the coach relay, Metro for the phone and the browser preview. One Ctrl-C stops all. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import concurrently from 'concurrently';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const rootDirectory = path.resolve(import.meta.dirname, '..');
const relayPort = process.env.RELAY_PORT ?? 8000;
const localRelayUrl = `http://localhost:${relayPort}`;

/** A phone reaches the relay at this machine's LAN address, once the relay listens on it. */
function getPhoneRelayUrl() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const isListeningOnLan = process.env.RELAY_HOST === '0.0.0.0' && lanInterface;
  return isListeningOnLan ? `http://${lanInterface.address}:${relayPort}` : localRelayUrl;
}

function createExpoCommand({ name, directory, port, relayUrl }) {
  return {
    name,
    command: `npm run --silent start -- --port ${port}`,
    cwd: path.join(rootDirectory, directory),
    env: { EXPO_PUBLIC_RELAY_URL: process.env.EXPO_PUBLIC_RELAY_URL ?? relayUrl, BROWSER: 'none' },
  };
}

const commands = [
  createExpoCommand({
    name: 'phone',
    directory: 'frontend',
    port: PHONE_PORT,
    relayUrl: getPhoneRelayUrl(),
  }),
  createExpoCommand({
    name: 'preview',
    directory: 'dev',
    port: PREVIEW_PORT,
    relayUrl: localRelayUrl,
  }),
];
const hasServerPackages = fs.existsSync(path.join(rootDirectory, 'backend/.venv'));
if (hasServerPackages) {
  commands.push({
    name: 'relay',
    command: '.venv/bin/python -m dev',
    cwd: path.join(rootDirectory, 'backend'),
  });
}

console.log(`
Stillmere
  Browser preview      http://localhost:${PREVIEW_PORT}
  Metro for the phone  http://localhost:${PHONE_PORT}
  Coach relay          ${hasServerPackages ? localRelayUrl : 'not started: install the server’s packages (see README.md)'}
`);

// A command that fails prints its own error, and the others keep running.
concurrently(commands, { prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
