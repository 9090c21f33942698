const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { dropDatabase, replaceDatabaseName } = require('./database');
const { startMailCatcher } = require('./mailCatcher');
const { BUILD_DIRECTORY } = require('./paths');
const { checkPrerequisites } = require('./prerequisites');
const { findFreePort } = require('./processes');
const { startServer } = require('./server');
const { buildPreviewBundle, startStaticPreview } = require('./staticPreview');

const {
  TEST_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/postgres',
  TEST_REDIS_URL = 'redis://127.0.0.1:6379/2',
  PREVIEW_URL,
} = process.env;
const SERVER_LOG_FILE = path.join(BUILD_DIRECTORY, 'test-server.log');

async function startServices(cleanups) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sizerun-'));
  cleanups.push(() => fs.rmSync(directory, { recursive: true }));

  let previewUrl = PREVIEW_URL;
  if (!previewUrl) {
    await buildPreviewBundle();
    const preview = await startStaticPreview();
    cleanups.push(preview.stop);
    previewUrl = preview.url;
  }

  const mailFile = path.join(directory, 'mail.jsonl');
  fs.writeFileSync(mailFile, '');
  const mailCatcher = await startMailCatcher(mail =>
    fs.appendFileSync(mailFile, `${JSON.stringify(mail)}\n`),
  );
  cleanups.push(mailCatcher.stop);

  const databaseName = `sizerun_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(TEST_DATABASE_URL, databaseName);
  cleanups.push(() => dropDatabase(databaseUrl));

  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
  const server = await startServer({
    port: await findFreePort(),
    output: fs.openSync(SERVER_LOG_FILE, 'w'),
    environment: {
      DATABASE_URL: databaseUrl,
      REDIS_URL: TEST_REDIS_URL,
      SMTP_URL: mailCatcher.url,
      JWT_SECRET: randomBytes(32).toString('hex'),
      PHOTO_DIRECTORY: path.join(directory, 'photos'),
      ALLOWED_ORIGINS: previewUrl,
      TRUSTED_PROXIES: '127.0.0.1',
    },
  });
  cleanups.push(server.stop);

  return { serverUrl: server.url, previewUrl, databaseUrl, mailFile };
}

/** Starts the preview, a mail catcher and the server on free ports and a new database. */
async function startTemporaryStack() {
  await checkPrerequisites({
    databaseUrl: TEST_DATABASE_URL,
    redisUrl: TEST_REDIS_URL,
    variablePrefix: 'TEST_',
  });

  const cleanups = [];
  async function stop() {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }

  try {
    return { ...(await startServices(cleanups)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

module.exports = { startTemporaryStack };
