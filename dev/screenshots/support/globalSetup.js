const startTestStack = require('../../../e2e/support/globalSetup');
const { loadDemoShop } = require('../../demo/core/loadDemoShop');

const AFTERNOON_HOUR = 16;

/** A zone in which it is late afternoon now, so that "today" shows a day of trade. */
function getAfternoonTimeZone() {
  const offsetHours = ((AFTERNOON_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The Etc/GMT zones have the opposite sign of their UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** With SERVER_URL and PREVIEW_URL set, scenes use the stack that `npm run dev` runs. */
module.exports = async function startDemoStack() {
  if (process.env.SERVER_URL) {
    return undefined;
  }
  const stopStack = await startTestStack();
  try {
    await loadDemoShop(process.env.SERVER_URL, getAfternoonTimeZone());
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
};
