const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { DEMO_ACCOUNTS } = require('./demo/core/accounts');
const { isDemoShopLoaded, loadDemoShop } = require('./demo/core/loadDemoShop');
const { dropDatabase } = require('./stack/database');
const { startMailCatcher } = require('./stack/mailCatcher');
const { BUILD_DIRECTORY, REACT_NATIVE_CLI } = require('./stack/paths');
const { checkPrerequisites } = require('./stack/prerequisites');
const { findFreePort, startProcess, stopProcess, waitForUrl } = require('./stack/processes');
const { startServer } = require('./stack/server');

const {
  DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/sizerun_development',
  REDIS_URL = 'redis://127.0.0.1:6379/0',
  LISTEN_HOST = '127.0.0.1',
  API_PORT = 8080,
  METRO_PORT = 8081,
  PREVIEW_PORT = 8082,
} = process.env;
const DATA_DIRECTORY = path.join(BUILD_DIRECTORY, 'development');
const SERVER_LOG_FILE = path.join(DATA_DIRECTORY, 'server.log');

const children = [];

/** The secret is kept on disk, so that a restart does not sign the developer out. */
function getJwtSecret() {
  const secretFile = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(secretFile)) {
    fs.writeFileSync(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(secretFile, 'utf8');
}

async function checkPorts(portsByVariable) {
  for (const [variableName, port] of Object.entries(portsByVariable)) {
    await findFreePort(Number(port)).catch(() => {
      throw new Error(`Port ${port} is in use. Stop what listens on it, or set ${variableName}.`);
    });
  }
}

async function startMetro(port, configFile) {
  const child = startProcess(process.execPath, [
    REACT_NATIVE_CLI,
    'start',
    '--no-interactive',
    `--config=${configFile}`,
    `--host=${LISTEN_HOST}`,
    `--port=${port}`,
  ]);
  children.push(child);
  await waitForUrl(`http://127.0.0.1:${port}/status`, child);
}

async function startDevelopmentServer() {
  const mailCatcher = await startMailCatcher(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`),
  );
  const server = await startServer({
    host: LISTEN_HOST,
    port: API_PORT,
    output: fs.openSync(SERVER_LOG_FILE, 'w'),
    environment: {
      DATABASE_URL,
      REDIS_URL,
      SMTP_URL: mailCatcher.url,
      JWT_SECRET: getJwtSecret(),
      PHOTO_DIRECTORY: path.join(DATA_DIRECTORY, 'photos'),
      ALLOWED_ORIGINS: `http://127.0.0.1:${PREVIEW_PORT},http://localhost:${PREVIEW_PORT}`,
    },
  }).catch(error => {
    throw new Error(`${error.message}\n${fs.readFileSync(SERVER_LOG_FILE, 'utf8')}`);
  });
  children.push(server.child);
  return server.url;
}

function printAddresses(serverUrl, hasPhoneMetro) {
  console.log(`\nSizerun is running. Ctrl-C stops it.`);
  console.log(`  Preview  http://127.0.0.1:${PREVIEW_PORT}/dev/index.html?server=${serverUrl}`);
  console.log(`  API      ${serverUrl} (log: ${path.relative('.', SERVER_LOG_FILE)})`);
  if (hasPhoneMetro) {
    console.log(`  Metro    http://127.0.0.1:${METRO_PORT} (npm run android, npm run ios)`);
  }
  console.log('Demo logins:');
  Object.entries(DEMO_ACCOUNTS).forEach(([role, { login, password }]) =>
    console.log(`  ${role.padEnd(8)} ${login} / ${password}`),
  );
}

async function runDevelopmentStack() {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' }, 'preview-only': { type: 'boolean' } },
  });
  const hasPhoneMetro = !flags['preview-only'];

  await checkPrerequisites({ databaseUrl: DATABASE_URL, redisUrl: REDIS_URL });
  await checkPorts({ API_PORT, PREVIEW_PORT, ...(hasPhoneMetro && { METRO_PORT }) });
  if (flags.reset) {
    await dropDatabase(DATABASE_URL);
    fs.rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  }
  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });

  console.log('Building and starting the server...');
  const serverUrl = await startDevelopmentServer();
  if (!(await isDemoShopLoaded(serverUrl))) {
    console.log('Loading the demo shop (if this is interrupted, run `npm run dev -- --reset`)...');
    await loadDemoShop(serverUrl);
  }
  await startMetro(PREVIEW_PORT, 'dev/metro.config.js');
  if (hasPhoneMetro) {
    await startMetro(METRO_PORT, 'metro.config.js');
  }
  printAddresses(serverUrl, hasPhoneMetro);

  await Promise.race(children.map(child => once(child, 'exit')));
}

async function stopAndExit(exitCode) {
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

['SIGINT', 'SIGTERM'].forEach(signal => process.once(signal, () => stopAndExit(0)));

runDevelopmentStack().then(
  () => stopAndExit(1),
  error => {
    console.error(error.message);
    return stopAndExit(1);
  },
);
