const { spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { createServer } = require('node:net');
const path = require('node:path');
const { expect } = require('@playwright/test');

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the relay's development entry point, with its stub model, on real PostgreSQL. */
async function startRelay() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const relayProcess = spawn(path.join(BACKEND_DIRECTORY, '.venv/bin/python'), ['-m', 'dev'], {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      RELAY_HOST: '127.0.0.1',
      RELAY_PORT: String(port),
      MODEL_BASE_URL: '',
      // Quotas are stored under keyed hashes, so a new key starts every run with unused quotas.
      QUOTA_HASH_KEY: randomUUID(),
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  relayProcess.stderr.on('data', (chunk) => (errorOutput += chunk));
  await once(relayProcess, 'spawn');
  const closed = once(relayProcess, 'close');

  async function stopRelay() {
    relayProcess.kill();
    await closed;
  }

  try {
    await expect(async () => {
      const response = await fetch(`${url}/health`);
      expect(response.status).toBe(200);
    }).toPass({ timeout: 60_000 });
  } catch (cause) {
    await stopRelay();
    throw new Error(`The relay at ${url} did not become healthy:\n${errorOutput}`, { cause });
  }
  return { url, stopRelay };
}

module.exports = { startRelay };
