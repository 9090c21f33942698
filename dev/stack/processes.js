const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');
const { PROJECT_DIRECTORY } = require('./paths');

const POLL_INTERVAL_MS = 100;

function startProcess(command, args, options) {
  return spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
}

const isRunning = child => child.exitCode === null && child.signalCode === null;

async function stopProcess(child) {
  if (isRunning(child)) {
    child.kill();
    await once(child, 'exit');
  }
}

/** Runs a command to its end. Its output is shown only in the error of a failed run. */
async function runCommand(command, args, options) {
  const child = startProcess(command, args, { stdio: 'pipe', ...options });
  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (output += chunk)));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}:\n${output}`);
  }
}

/** Waits until `url`, which `child` serves, answers with a success status. */
async function waitForUrl(url, child) {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The process that serves ${url} exited with code ${child.exitCode}.`);
}

/** Returns `port` if nothing listens on it, or any free port when `port` is 0. */
async function findFreePort(port = 0) {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

module.exports = { findFreePort, runCommand, startProcess, stopProcess, waitForUrl };
