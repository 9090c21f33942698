const path = require('node:path');
const { createDatabase } = require('./database');
const { BUILD_DIRECTORY, SERVER_DIRECTORY } = require('./paths');
const { runCommand, startProcess, stopProcess, waitForUrl } = require('./processes');

const SERVER_BINARY = path.join(BUILD_DIRECTORY, 'sizerun');

/**
 * Builds the server, creates and migrates its database, and starts it.
 * `environment` holds the server's settings and must include DATABASE_URL.
 */
async function startServer({ host = '127.0.0.1', port, environment, output = 'inherit' }) {
  const env = {
    MAIL_FROM: 'sizerun@example.com',
    SUPPORT_EMAIL: 'support@example.com',
    ...process.env,
    ...environment,
    HTTP_ADDRESS: `${host}:${port}`,
  };
  await runCommand('go', ['build', '-o', SERVER_BINARY, './cmd/sizerun'], {
    cwd: SERVER_DIRECTORY,
  });
  await createDatabase(env.DATABASE_URL);
  await runCommand(SERVER_BINARY, ['migrate'], { env });

  const child = startProcess(SERVER_BINARY, ['serve'], { env, stdio: ['ignore', output, output] });
  const url = `http://127.0.0.1:${port}`;
  await waitForUrl(`${url}/readyz`, child);
  return { url, child, stop: () => stopProcess(child) };
}

module.exports = { SERVER_BINARY, startServer };
