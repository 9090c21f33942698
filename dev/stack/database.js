const { Client, escapeIdentifier } = require('pg');

const DUPLICATE_DATABASE_CODE = '42P04';

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

const getQuotedName = databaseUrl => escapeIdentifier(new URL(databaseUrl).pathname.slice(1));

async function runAdminStatement(databaseUrl, statement) {
  const client = new Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
async function createDatabase(databaseUrl) {
  try {
    await runAdminStatement(databaseUrl, `CREATE DATABASE ${getQuotedName(databaseUrl)}`);
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE_CODE) {
      throw error;
    }
  }
}

function dropDatabase(databaseUrl) {
  const statement = `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`;
  return runAdminStatement(databaseUrl, statement);
}

module.exports = { createDatabase, dropDatabase, replaceDatabaseName, runAdminStatement };
