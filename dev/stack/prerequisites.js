const { once } = require('node:events');
const net = require('node:net');
const { runAdminStatement } = require('./database');
const { runCommand } = require('./processes');

const DEFAULT_REDIS_PORT = 6379;

async function checkGo() {
  try {
    await runCommand('go', ['version']);
  } catch {
    throw new Error('Go is not on PATH. Install the version that server/go.mod names.');
  }
}

async function checkPostgres(databaseUrl, variableName) {
  try {
    await runAdminStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot use PostgreSQL at ${host} (${error.message}). Start it, or set ${variableName}.`,
    );
  }
}

async function checkRedis(redisUrl, variableName) {
  const { host, hostname, port } = new URL(redisUrl);
  const socket = net.connect(Number(port) || DEFAULT_REDIS_PORT, hostname);
  try {
    await once(socket, 'connect');
  } catch {
    throw new Error(`Cannot reach Redis at ${host}. Start it, or set ${variableName}.`);
  } finally {
    socket.destroy();
  }
}

/** Throws a one-line error that says what to start, or which variable to set. */
async function checkPrerequisites({ databaseUrl, redisUrl, variablePrefix = '' }) {
  await checkGo();
  await checkPostgres(databaseUrl, `${variablePrefix}DATABASE_URL`);
  await checkRedis(redisUrl, `${variablePrefix}REDIS_URL`);
}

module.exports = { checkPrerequisites };
