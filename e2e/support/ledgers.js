const { runCommand } = require('../../dev/stack/processes');
const { SERVER_BINARY } = require('../../dev/stack/server');

/** Rejects if a balance in the test database (DATABASE_URL) differs from its ledger. */
function verifyLedgers() {
  return runCommand(SERVER_BINARY, ['verify-ledgers']);
}

module.exports = { verifyLedgers };
