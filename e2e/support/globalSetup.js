const { startTemporaryStack } = require('../../dev/stack/temporaryStack');

/** Test workers inherit these variables. The returned function is the teardown. */
module.exports = async function startTestStack() {
  const { serverUrl, previewUrl, databaseUrl, mailFile, stop } = await startTemporaryStack();
  Object.assign(process.env, {
    SERVER_URL: serverUrl,
    PREVIEW_URL: previewUrl,
    DATABASE_URL: databaseUrl,
    MAIL_FILE: mailFile,
  });
  return stop;
};
