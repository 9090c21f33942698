const fs = require('node:fs');
const { expect } = require('@playwright/test');

function findLatestMail(recipient) {
  return fs
    .readFileSync(process.env.MAIL_FILE, 'utf8')
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line))
    .findLast(mail => mail.to === recipient);
}

/** Waits for mail to `recipient` and returns the latest `{to, replyTo, subject, text}`. */
async function readMail(recipient) {
  await expect.poll(() => findLatestMail(recipient)).toBeDefined();
  return findLatestMail(recipient);
}

module.exports = { readMail };
